import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on loopback that keeps what it receives in memory. */
export async function startInbox(serverOptions = {}) {
  const mails = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, done) {
      simpleParser(stream).then(mail => {
        mails.push(mail);
        done();
      }, done);
    },
    ...serverOptions,
  });
  // A sender that hangs up halfway is no fault of the inbox.
  smtp.on('error', () => {});
  await once(smtp.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `smtp://127.0.0.1:${smtp.server.address().port}`,
    mails,
    close: () => new Promise(resolve => smtp.close(resolve)),
  };
}
