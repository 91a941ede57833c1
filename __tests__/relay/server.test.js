import { EventEmitter, once } from 'node:events';
import { request } from 'node:http';
import { startInbox } from '../../dev/inbox.mjs';
import { startLocalRelay } from '../../dev/localRelay.mjs';
import { DEV_RELAY_SECRET } from '../../dev/relaySecret.mjs';

const INSTALL_ID = '7d1f0c52-3a0e-4b1c-8f55-0a9d6c1b2e34';
const HEADERS = {
  Authorization: `Bearer ${DEV_RELAY_SECRET}`,
  'Content-Type': 'application/json',
  'X-Install-Id': INSTALL_ID,
};
const REPORT = {
  reportId: '5b3c2f0a-9e41-4c7d-a6b8-1d2e3f4a5b6c',
  to: 'records@example.org',
  userName: 'Sample Wearer',
  affiliation: null,
  period: {
    start: '2027-01-04T00:00:00+01:00',
    end: '2027-01-05T00:00:00+01:00',
  },
  totalDoseUSv: 0.6,
  measuredHours: 6,
  readingCount: 2160,
  peakRateUSvH: 0.11,
  alarmCount: 0,
  overRange: false,
  last365Days: { doseMSv: 0.18, allowanceMSv: 1, overRange: false },
  pdfBase64: btoa('pdf'),
  csvBase64: btoa('csv'),
  csvZipped: false,
};

let inbox;
let relay;
let logLines;

async function start({ environment, smtp, smtpTimeoutMs } = {}) {
  logLines = [];
  inbox = await startInbox(smtp);
  relay = await startLocalRelay(
    { SMTP_URL: inbox.url, ...environment },
    { writeLogLine: line => logLines.push(line), smtpTimeoutMs },
  );
}

afterEach(() => Promise.all([relay.close(), inbox.close()]));

async function postText(body, headers) {
  const response = await fetch(`${relay.address}/reports`, {
    method: 'POST',
    headers: { ...HEADERS, ...headers },
    body,
  });
  return { status: response.status, error: (await response.json()).error };
}

const post = (patch, headers) =>
  postText(JSON.stringify({ ...REPORT, ...patch }), headers);

async function statusBeforeBody(headers) {
  const outgoing = request(`${relay.address}/reports`, {
    method: 'POST',
    headers: { ...HEADERS, ...headers },
  });
  outgoing.flushHeaders();
  const [{ statusCode }] = await once(outgoing, 'response');
  outgoing.destroy();
  return statusCode;
}

const REFUSING_SMTP = {
  onRcptTo: ({ address }, session, done) =>
    done(new Error(`No mailbox ${address}`)),
};

it('answers its health check without a secret', async () => {
  await start();
  expect((await fetch(`${relay.address}/health`)).status).toBe(200);
});

it('mails a report to its one recipient, under the report’s id', async () => {
  await start();
  expect((await post()).status).toBe(200);
  expect(inbox.mails).toMatchObject([
    {
      to: { text: REPORT.to },
      messageId: `<${REPORT.reportId}@dosewarden.invalid>`,
    },
  ]);
});

it.each([
  [false, 'text/csv'],
  [true, 'application/zip'],
])('with csvZipped %s attaches the PDF and a %s', async (csvZipped, type) => {
  await start();
  await post({ csvZipped });
  expect(
    inbox.mails[0].attachments.map(file => [
      file.contentType,
      String(file.content),
    ]),
  ).toEqual([
    ['application/pdf', 'pdf'],
    [type, 'csv'],
  ]);
});

it('mails a report just under the size limit', async () => {
  await start();
  await post({
    csvZipped: true,
    csvBase64: Buffer.alloc(11_900_000, 7).toString('base64'),
  });
  expect(inbox.mails[0].attachments[1].size).toBe(11_900_000);
});

it.each(['<a href="x">Ż</a> &amp;', '=?utf-8?q?=0D=0ABcc:_x?='])(
  'keeps the name %s as text',
  async userName => {
    await start();
    await post({ userName });
    expect(inbox.mails).toMatchObject([
      {
        html: false,
        subject: expect.stringContaining(userName),
        text: expect.stringContaining(`Name: ${userName}`),
      },
    ]);
  },
);

it('says "no readings" for an empty period, never a dose of zero', async () => {
  await start();
  const last365Days = { ...REPORT.last365Days, doseMSv: 0 };
  await post({
    readingCount: 0,
    totalDoseUSv: 0,
    measuredHours: 0,
    peakRateUSvH: null,
    last365Days,
  });
  expect(inbox.mails[0].text).toContain('no readings');
  expect(inbox.mails[0].text).not.toContain('0.00');
});

it.each([
  ['userName', 'Sample\r\nBcc: other@example.org'],
  ['userName', 'Sample\u2028Wearer'],
  ['userName', 'x'.repeat(61)],
  ['userName', '   '],
  ['affiliation', 'Lab\n'],
  ['to', 'records@example.org\n'],
  ['to', 'a@example.org,b@example.org'],
  ['to', ['a@example.org', 'b@example.org']],
  ['reportId', `${REPORT.reportId}\n`],
  ['period', { ...REPORT.period, start: `${REPORT.period.start}\n` }],
  ['period', { start: REPORT.period.end, end: REPORT.period.start }],
  ['totalDoseUSv', -1],
  ['pdfBase64', 'not base64!'],
  ['csvBase64', 'Y3N2\r\n\r\nY3N2'],
  ['csvBase64', { path: 'package.json' }],
])('refuses %s of %j by name, and mails nothing', async (field, value) => {
  await start();
  expect(await post({ [field]: value })).toEqual({
    status: 400,
    error: expect.stringContaining(field),
  });
  expect(inbox.mails).toEqual([]);
});

it('refuses broken JSON without quoting it', async () => {
  await start();
  expect(await postText('{"userName": Sample')).toEqual({
    status: 400,
    error: 'The body is not valid JSON.',
  });
});

it.each([
  [401, { Authorization: 'Bearer wrong', 'Content-Length': 100 }],
  [401, { Authorization: '', 'Content-Length': 100 }],
  [413, { 'Content-Length': 16_000_001 }],
])('answers %i to %j before the body is sent', async (status, headers) => {
  await start();
  expect(await statusBeforeBody(headers)).toBe(status);
});

it.each([
  ['records@EXAMPLE.org', 200],
  ['records@notexample.org', 403],
])('with a list of domains, answers %s with %i', async (to, status) => {
  await start({
    environment: { RECIPIENT_DOMAINS: ' Example.org, example.net' },
  });
  expect((await post({ to })).status).toBe(status);
});

it('limits each secret to 600 requests an hour', async () => {
  const otherSecret = 'another-secret-of-enough-length';
  await start({
    environment: { RELAY_SECRETS: `${DEV_RELAY_SECRET}, ${otherSecret}` },
  });
  for (let count = 1; count < 600; count += 1) {
    await postText('{}');
  }
  const answers = [
    await post(),
    await post(),
    await post({}, { Authorization: `Bearer ${otherSecret}` }),
  ];
  expect(answers.map(({ status }) => status)).toEqual([200, 429, 200]);
});

it.each([
  ['refuses the mail', { smtp: REFUSING_SMTP }],
  ['hangs', { smtp: { onRcptTo() {} }, smtpTimeoutMs: 300 }],
])('answers 502 when the mail server %s', async (_, options) => {
  await start(options);
  expect((await post()).status).toBe(502);
});

it('logs no name, address or install id', async () => {
  await start({ smtp: REFUSING_SMTP });
  await post();
  await relay.close();
  expect(logLines).toEqual([
    'smtp-failed EENVELOPE 550',
    expect.stringMatching(/^POST \/reports 502 \d+ ms$/),
  ]);
});

it.each(['userName', 'to', 'reportId', 'pdfBase64'])(
  'refuses a huge %s as a bad field',
  async field => {
    await start();
    expect((await post({ [field]: `${'a'.repeat(15_000_000)}ā` })).status).toBe(
      400,
    );
  },
);

it('refuses a body that is not sent as JSON', async () => {
  await start();
  expect((await post({}, { 'Content-Type': 'text/plain' })).status).toBe(415);
});

it('drops the mail when the phone hangs up', async () => {
  const phone = new AbortController();
  const smtpEvents = new EventEmitter();
  await start({
    smtp: {
      onRcptTo(address, session, done) {
        phone.abort();
        setTimeout(done, 1000);
      },
      onClose: () => smtpEvents.emit('close'),
    },
  });
  const closing = once(smtpEvents, 'close');
  const options = {
    method: 'POST',
    headers: HEADERS,
    body: JSON.stringify(REPORT),
    signal: phone.signal,
  };
  await expect(fetch(`${relay.address}/reports`, options)).rejects.toThrow(
    'aborted',
  );
  await closing;
  expect(inbox.mails).toEqual([]);
});
