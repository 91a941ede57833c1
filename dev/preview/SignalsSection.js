import { useStore } from '../../src/hooks/useStore';
import { Section } from './controls';

const KEPT_LINES = 100;

const DESCRIPTIONS = {
  sound: () => 'Sound: alarm tone',
  vibration: () => 'Vibration',
  notification: ({ title, body, withTone }) =>
    `Notification${withTone ? '' : ' (silent)'}: ${title}. ${body}`,
  permission: ({ title }) => `Asked for ${title}`,
  settings: ({ title }) => `Opened system settings: ${title}`,
  crash: () => 'Android would have crashed the app',
  log: ({ title }) => title,
};

export const recordIn = signals => event => {
  if (event.kind in DESCRIPTIONS) {
    const list = event.kind === 'log' ? 'logged' : 'made';
    const line = `${new Date().toLocaleTimeString('en-GB')} ${DESCRIPTIONS[event.kind](event)}`;
    signals.update({
      [list]: [line, ...signals.get()[list]].slice(0, KEPT_LINES),
    });
  }
};

const Lines = ({ label, lines }) => (
  <ul aria-label={label}>
    {lines.map((line, index) => (
      <li key={index}>{line}</li>
    ))}
  </ul>
);

export function SignalsSection({ phone, signals }) {
  const { made, logged } = useStore(signals);
  const { service, isGpsRunning, hasAlarmNotification } = useStore(phone.world);
  return (
    <>
      <Section title="Sounds, vibrations and notifications">
        <div>Ongoing notification: {service?.text ?? 'none'}</div>
        <div>GPS: {isGpsRunning ? 'running' : 'stopped'}</div>
        {hasAlarmNotification && (
          <button onClick={phone.pressAcknowledge}>
            Press the notification’s action
          </button>
        )}
        <Lines label="What the phone did" lines={made} />
      </Section>
      <Section title="App log">
        <Lines label="App log" lines={logged} />
      </Section>
    </>
  );
}
