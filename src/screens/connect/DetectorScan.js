import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching';
import { useEffect } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { LinkRow } from '../../components/LinkRow';
import { Message } from '../../components/Message';
import { formatClockTime } from '../../domain/periodText';
import { toSec } from '../../domain/time';
import { useIsShown } from '../../hooks/useIsShown';
import { useServices } from '../../hooks/useServices';
import { useStore } from '../../hooks/useStore';

const FAILURES = {
  done: {
    title: 'No detector found',
    text: 'Switch the detector on and hold it near the phone. It talks to one app at a time, so close the maker’s app, here and on any other phone.',
  },
  needsLocation: {
    title: 'Location is switched off',
    text: 'This version of Android only scans for Bluetooth devices while location is on.',
  },
  failed: {
    title: 'The scan could not start',
    text: 'Wait half a minute and try again.',
  },
};

function DetectorRow({ device, onPress }) {
  const { clock } = useServices();
  return (
    <LinkRow onPress={onPress}>
      <AppText variant="strong">{device.name}</AppText>
      <AppText variant="caption">
        Signal {device.rssiDbm} dBm · last seen{' '}
        {formatClockTime(toSec(device.lastSeenAtMs), clock.zone())}
      </AppText>
    </LinkRow>
  );
}

export function DetectorScan({ onChoose }) {
  const { scanner } = useServices();
  const { status, found } = useStore(scanner.state);
  const isShown = useIsShown();

  useEffect(() => {
    if (isShown) {
      scanner.start();
    }
    return scanner.stop;
  }, [isShown, scanner]);

  const hasEnded = status in FAILURES;
  const failure = found.length === 0 && FAILURES[status];
  return (
    <>
      {found.length > 0 && (
        <AppText>Tap your detector to start monitoring.</AppText>
      )}
      {found.map(device => (
        <DetectorRow
          key={device.id}
          device={device}
          onPress={() => onChoose(device)}
        />
      ))}
      {!hasEnded && (
        <Message icon={BluetoothSearching} title="Scanning…">
          Looking for an Atom Fast, Atom Swift or Atom Tag nearby.
        </Message>
      )}
      {failure && (
        <Message icon={BluetoothOff} title={failure.title}>
          {failure.text}
        </Message>
      )}
      {hasEnded && (
        <Button
          kind={failure ? 'primary' : 'secondary'}
          label={failure ? 'Retry' : 'Scan again'}
          onPress={scanner.start}
        />
      )}
    </>
  );
}
