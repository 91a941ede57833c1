import { useServices } from '../hooks/useServices';
import { Notice } from './Notice';

export function BluetoothOffNotice() {
  const { access } = useServices();
  return (
    <Notice
      tone="trouble"
      title="Bluetooth is off"
      actionLabel="Open Bluetooth settings"
      onAction={access.openBluetoothSettings}
    >
      Turn it on so that Dosewarden can reach your detector.
    </Notice>
  );
}
