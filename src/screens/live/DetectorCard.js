import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Fact } from '../../components/Spread';
import { formatAccuracy } from '../../domain/numberText';
import { useServices } from '../../hooks/useServices';
import { useStore, useStoreWhileFocused } from '../../hooks/useStore';

const STATUS_TEXT = {
  connecting: 'Not yet connected',
  connected: 'Connected',
  reconnecting: 'Reconnecting…',
};

function batteryText({ sample }) {
  if (sample === null || sample.batteryPct === null) {
    return 'Unknown';
  }
  return `${sample.batteryPct} %${sample.isCharging ? ', charging' : ''}`;
}

const locationText = ({ accuracyM }) =>
  accuracyM === null ? 'No location' : formatAccuracy(accuracyM);

export function DetectorCard() {
  const { connection, monitor, tracker } = useServices();
  const { status, device } = useStore(connection.state);
  const battery = useStore(monitor.live, batteryText);
  const location = useStoreWhileFocused(tracker.state, locationText);
  return (
    <Card title="Detector">
      <Fact label={device.name} value={STATUS_TEXT[status]} />
      <Fact label="Battery" value={battery} />
      <Fact label="Location" value={location} />
      <Button
        kind="secondary"
        label="Disconnect"
        onPress={connection.disconnect}
      />
    </Card>
  );
}
