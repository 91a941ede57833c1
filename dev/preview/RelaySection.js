import { useEffect, useState } from 'react';
import { DEV_RELAY_SECRET } from '../relaySecret.mjs';
import { Section } from './controls';

export const RELAY_ADDRESS = `${location.origin}/relay`;

const POLL_MS = 1000;

let usesFakeRelay = false;

export const routeToChosenRelay = request =>
  usesFakeRelay ? { ...request, url: '/relay-fake/reports' } : request;

function chooseRelay(answer) {
  usesFakeRelay = answer !== 'real';
  if (usesFakeRelay) {
    fetch(`/relay-fake/answer/${answer}`, { method: 'PUT' });
  }
}

function useMails() {
  const [mails, setMails] = useState([]);
  useEffect(() => {
    const timer = setInterval(
      async () => setMails(await (await fetch('/inbox')).json()),
      POLL_MS,
    );
    return () => clearInterval(timer);
  }, []);
  return mails;
}

const Mail = ({ mail, index }) => (
  <details>
    <summary>
      {mail.subject} (to {mail.to})
    </summary>
    <pre>{mail.text}</pre>
    {mail.files.map(name => (
      <a
        key={name}
        href={`/inbox/${index}/${name}`}
        target="_blank"
        rel="noreferrer"
      >
        {name}
      </a>
    ))}
  </details>
);

export function RelaySection() {
  const mails = useMails();
  return (
    <Section title="Relay and inbox">
      <div>
        The app is given <code>{RELAY_ADDRESS}</code> and the secret{' '}
        <code>{DEV_RELAY_SECRET}</code>.
      </div>
      <label>
        Who answers
        <select onChange={event => chooseRelay(event.target.value)}>
          <option value="real">The real relay</option>
          {['200', '500', '401', 'hang'].map(answer => (
            <option key={answer} value={answer}>
              The fake relay: {answer}
            </option>
          ))}
        </select>
      </label>
      {mails.length === 0 && <div>No mail yet.</div>}
      {mails
        .map((mail, index) => <Mail key={index} mail={mail} index={index} />)
        .reverse()}
    </Section>
  );
}
