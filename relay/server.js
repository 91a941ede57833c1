import { createHash, timingSafeEqual } from 'node:crypto';
import rateLimit from '@fastify/rate-limit';
import Fastify from 'fastify';
import nodemailer from 'nodemailer';
import { toMessage } from './message.js';
import { reportSchema } from './reportSchema.js';

export const BODY_LIMIT_BYTES = 16_000_000;
const REPORTS_PER_HOUR = 600;
const UPLOAD_TIMEOUT_MS = 30_000;
// The phone gives up after 20 s, and must hear of a failure before then.
const SMTP_TIMEOUT_MS = 15_000;

// Fixed texts: a parser's own message can quote the body.
const ERROR_TEXTS = {
  400: 'The body is not valid JSON.',
  413: 'The report is larger than 16 MB.',
  415: 'Send the report as application/json.',
  429: `This secret has sent ${REPORTS_PER_HOUR} reports within an hour.`,
};

const digest = text => createHash('sha256').update(text).digest();

/** The secret's place in the list, or -1. It takes as long whichever matches. */
function findSecret(secretDigests, authorization = '') {
  const offered = digest(/^Bearer +(\S+)$/i.exec(authorization)?.[1] ?? '');
  return secretDigests
    .map(known => timingSafeEqual(known, offered))
    .indexOf(true);
}

export async function createRelay(
  config,
  { writeLogLine, smtpTimeoutMs = SMTP_TIMEOUT_MS },
) {
  const secretDigests = config.secrets.map(digest);
  const transport = nodemailer.createTransport({
    ...config.smtp,
    disableFileAccess: true,
    disableUrlAccess: true,
  });

  const isAllowed = recipient =>
    config.recipientDomains.length === 0 ||
    config.recipientDomains.includes(recipient.split('@')[1].toLowerCase());

  // An onRequest hook, so that a stranger's body is never read.
  async function requireSecret(request, reply) {
    request.secretIndex = findSecret(
      secretDigests,
      request.headers.authorization,
    );
    if (request.secretIndex === -1) {
      return reply
        .code(401)
        .header('WWW-Authenticate', 'Bearer')
        .send({ error: 'The secret is missing or wrong.' });
    }
  }

  async function sendReport(request, reply) {
    const { data: report, error } = reportSchema.safeParse(request.body);
    if (error) {
      const [{ path, message }] = error.issues;
      return reply
        .code(400)
        .send({ error: `${path.join('.') || 'body'}: ${message}` });
    }
    if (!isAllowed(report.to)) {
      return reply
        .code(403)
        .send({ error: 'This relay does not mail that domain.' });
    }
    const sending = new AbortController();
    const timer = setTimeout(() => sending.abort(), smtpTimeoutMs);
    // A phone that has hung up will send the report again.
    reply.raw.once('close', () => {
      clearTimeout(timer);
      sending.abort();
    });
    try {
      await transport.sendMail({
        ...toMessage(report, config.mailFrom),
        signal: sending.signal,
      });
    } catch ({ code, responseCode }) {
      // The codes alone: a mail server's answer often quotes the address.
      writeLogLine(`smtp-failed ${code} ${responseCode ?? ''}`.trim());
      return reply
        .code(502)
        .send({ error: 'The mail server did not accept the mail.' });
    }
    return { status: 'sent' };
  }

  const relay = Fastify({
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: UPLOAD_TIMEOUT_MS,
  });
  relay.removeContentTypeParser('text/plain');
  relay.decorateRequest('secretIndex', -1);
  await relay.register(rateLimit, {
    global: false,
    max: REPORTS_PER_HOUR,
    timeWindow: '1 hour',
    keyGenerator: request => String(request.secretIndex),
  });
  relay.setErrorHandler(({ statusCode = 500 }, request, reply) =>
    reply
      .code(statusCode)
      .send({ error: ERROR_TEXTS[statusCode] ?? 'The request failed.' }),
  );

  // A connection kept alive after its last answer would hold up a shutdown.
  relay.addHook('onSend', async (request, reply) => {
    if (!relay.server.listening) {
      reply.header('Connection', 'close');
    }
  });

  relay.get('/health', async () => ({ status: 'ok' }));
  relay.post('/reports', {
    onRequest: [requireSecret, relay.rateLimit()],
    handler: sendReport,
    onResponse: async (request, reply) =>
      writeLogLine(
        `POST /reports ${reply.statusCode} ${Math.round(reply.elapsedTime)} ms`,
      ),
  });
  return relay;
}
