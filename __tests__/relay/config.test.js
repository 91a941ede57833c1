import { readConfig } from '../../relay/config';

const ENVIRONMENT = {
  RELAY_SECRETS: 'a-secret-of-twenty-four-or-more',
  SMTP_URL: 'smtp://mail.example.org',
  MAIL_FROM: 'reports@example.org',
};

it('listens on loopback unless told otherwise', () => {
  expect(readConfig({ ...ENVIRONMENT, HOST: '' }).host).toBe('127.0.0.1');
});

it.each([
  ['RELAY_SECRETS', undefined],
  ['RELAY_SECRETS', ' , '],
  ['RELAY_SECRETS', `${ENVIRONMENT.RELAY_SECRETS},short`],
  ['SMTP_URL', undefined],
  ['SMTP_URL', 'mail.example.org:25'],
  ['MAIL_FROM', undefined],
  ['MAIL_FROM', 'Dosewarden'],
  ['PORT', 'http'],
])('refuses %s of %j', (name, value) => {
  expect(() => readConfig({ ...ENVIRONMENT, [name]: value })).toThrow(name);
});

it.each([
  [
    'smtp://mail.example.org',
    { port: 587, requireTLS: true, ignoreTLS: false },
  ],
  [
    'smtp://mail.example.org?ignoreTLS=true&requireTLS=false',
    { requireTLS: true, ignoreTLS: false },
  ],
  ['smtp://localhost.example.org', { requireTLS: true }],
  ['smtp://127.0.0.1:2525', { port: 2525, requireTLS: false }],
  [
    'smtps://me%40lab:p%3Ass@mail.example.org',
    { port: 465, secure: true, auth: { user: 'me@lab', pass: 'p:ss' } },
  ],
])('reads %s as %j', (SMTP_URL, smtp) => {
  expect(readConfig({ ...ENVIRONMENT, SMTP_URL }).smtp).toMatchObject(smtp);
});
