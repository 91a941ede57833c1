import { BluetoothOffNotice } from '../../components/BluetoothOffNotice';
import { Notice } from '../../components/Notice';
import { Spinner } from '../../components/Pending';
import { Screen } from '../../components/Screen';
import { useServices } from '../../hooks/useServices';
import { useStore } from '../../hooks/useStore';
import { DetectorScan } from './DetectorScan';

function ScanOrObstacle({ onChoose }) {
  const { access } = useServices();
  const { bluetooth, radio } = useStore(access.state);

  if (!bluetooth) {
    return (
      <Notice
        tone="trouble"
        title="Bluetooth permission is denied"
        actionLabel="Open settings"
        onAction={access.openAppSettings}
      >
        Dosewarden cannot find your detector without it. Android calls it Nearby
        devices, or Location on Android 11 and older.
      </Notice>
    );
  }
  switch (radio) {
    case 'on':
      return <DetectorScan onChoose={onChoose} />;
    case 'off':
      return <BluetoothOffNotice />;
    case 'unsupported':
      return (
        <Notice tone="trouble" title="This phone has no Bluetooth LE">
          Use another phone to connect a detector.
        </Notice>
      );
    default:
      return <Spinner />;
  }
}

export function ConnectScreen({ navigation }) {
  const { connection } = useServices();

  function connect(device) {
    connection.connect(device);
    navigation.popTo('Monitor');
  }

  return (
    <Screen title="Connect a detector" onBack={navigation.goBack}>
      <ScanOrObstacle onChoose={connect} />
    </Screen>
  );
}
