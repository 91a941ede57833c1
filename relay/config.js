import { z } from 'zod';
import { secretRule } from './fields.js';

const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '::1'];

const required = z.string('It must be set.').trim().min(1, 'It must be set.');

const toList = text =>
  text
    .split(',')
    .map(item => item.trim())
    .filter(Boolean);

// Read by hand: nodemailer would take options from the URL's query, and some of
// those switch TLS off or log every mail.
function toSmtpOptions(text) {
  const url = new URL(text);
  const host = url.hostname.toLowerCase().replace(/^\[|\]$/g, '');
  const secure = url.protocol === 'smtps:';
  const isLoopback = LOOPBACK_HOSTS.includes(host);
  return {
    host,
    port: Number(url.port || (secure ? 465 : 587)),
    secure,
    requireTLS: !isLoopback,
    ignoreTLS: isLoopback,
    ...(url.username && {
      auth: {
        user: decodeURIComponent(url.username),
        pass: decodeURIComponent(url.password),
      },
    }),
  };
}

const environmentSchema = z.object({
  RELAY_SECRETS: required
    .transform(toList)
    .pipe(z.array(secretRule).min(1, 'It must be set.')),
  SMTP_URL: required
    .pipe(
      z.url({
        protocol: /^smtps?$/,
        hostname: /./,
        error: 'Use smtp://host or smtps://host.',
      }),
    )
    .pipe(
      z
        .string()
        .regex(/^(?!.*%(?![\da-f]{2}))/i, 'Write a % in the login as %25.'),
    )
    .transform(toSmtpOptions),
  MAIL_FROM: required.pipe(
    z.string().regex(/^.*\S@\S.*$/, 'It must hold an e-mail address.'),
  ),
  PORT: z.coerce.number().int().min(0).max(65535).default(8080),
  HOST: z.string().trim().default('127.0.0.1'),
  RECIPIENT_DOMAINS: z.string().toLowerCase().default('').transform(toList),
});

/** Throws an error that names each wrong variable, and never its value. */
export function readConfig(environment) {
  const filledIn = Object.entries(environment).filter(([, value]) =>
    value?.trim(),
  );
  const { data, error } = environmentSchema.safeParse(
    Object.fromEntries(filledIn),
  );
  if (error) {
    throw new Error(
      error.issues
        .map(({ path, message }) => `${path[0]}: ${message}`)
        .join('\n'),
    );
  }
  return {
    secrets: data.RELAY_SECRETS,
    smtp: data.SMTP_URL,
    mailFrom: data.MAIL_FROM,
    port: data.PORT,
    host: data.HOST,
    recipientDomains: data.RECIPIENT_DOMAINS.map(domain =>
      domain.replace(/^@/, ''),
    ),
  };
}
