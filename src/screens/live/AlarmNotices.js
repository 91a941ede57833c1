import { BluetoothOffNotice } from '../../components/BluetoothOffNotice';
import { Notice } from '../../components/Notice';
import { isBatteryLow } from '../../domain/packet';
import { formatMinute } from '../../domain/periodText';
import { toSec } from '../../domain/time';
import { useServices } from '../../hooks/useServices';
import { useStore } from '../../hooks/useStore';

/** Everything that could keep an alarm from reaching the wearer. */
export function AlarmNotices() {
  const { access, alarm, alerts, clock, connection, monitor, settings } =
    useServices();
  const { notifications, radio } = useStore(access.state);
  const { status, isRefusingPackets } = useStore(connection.state);
  const { hasToneFailed } = useStore(alerts.state);
  const isSoundOn = useStore(settings.state, ({ alarmSound }) => alarmSound);
  const quietUntilMs = useStore(alarm.state, state => state.quietUntilMs);
  const hasLowBattery = useStore(
    monitor.live,
    ({ sample }) => sample !== null && isBatteryLow(sample),
  );

  return (
    <>
      {radio === 'off' && status !== 'idle' && <BluetoothOffNotice />}
      {isRefusingPackets && (
        <Notice tone="trouble" title="The detector’s data cannot be read">
          Restart the detector. If that does not help, its firmware may be too
          old for this app.
        </Notice>
      )}
      {hasLowBattery && (
        <Notice title="Detector battery is low">
          Monitoring stops when it runs out.
        </Notice>
      )}
      {notifications === false && (
        <Notice
          title="Notifications are blocked"
          actionLabel="Open settings"
          onAction={access.openAppSettings}
        >
          You could miss an alarm, and will not be told if monitoring stops.
          Allow notifications, with sound.
        </Notice>
      )}
      {!isSoundOn && (
        <Notice title="Alarm sound is off">
          A rate alarm will vibrate, but you will not hear it.
        </Notice>
      )}
      {hasToneFailed && (
        <Notice tone="trouble" title="The alarm tone could not be played">
          Restart the app, then use Test alarm in Settings.
        </Notice>
      )}
      {quietUntilMs !== null && (
        <Notice
          tone="neutral"
          actionLabel="End quiet hour"
          onAction={alarm.endQuiet}
          title={`Quiet until ${formatMinute(toSec(quietUntilMs), clock.zone())}`}
        >
          A sharp rise or going over range still sounds.
        </Notice>
      )}
    </>
  );
}
