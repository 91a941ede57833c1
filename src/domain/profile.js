import { z } from 'zod';
import {
  affiliationRule,
  emailRule,
  secretRule,
  userNameRule,
} from '../../relay/fields';
import { MAX_INTERVAL_SEC, MIN_INTERVAL_SEC } from './readingWindow';

export const DEFAULT_SETTINGS = {
  annualAllowanceMSv: 1,
  alarmSound: true,
  storeIntervalSec: 10,
  locationPrecision: 'exact',
  locationRetention: 'untilErased',
  reportFrequency: 'off',
  frequencyChosenAtSec: null,
};

// React Native's URL accepts anything and misreads hosts, so this is a pattern.
const ADDRESS =
  /^(?:(https?):\/\/)?([a-z\d][a-z\d.-]*|\[[a-f\d:]+\])(:\d{1,5})?(\/[\w.~%/-]*)?$/i;
const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];

const typedText = z.string().transform(text =>
  text
    .normalize('NFC')
    .replace(/[\s\u200b]+/g, ' ')
    .trim(),
);

// NFKC turns the full-width forms of East Asian keyboards into plain ones.
const typedCode = typedText.transform(text => text.normalize('NFKC'));

const optional = (typed, rule) =>
  typed.transform(text => text || null).pipe(rule.nullable());

const typedNumber = example =>
  typedCode
    .transform(text => text.replace(',', '.'))
    .pipe(
      z
        .string()
        .regex(
          /^[+-]?(\d+(\.\d*)?|\.\d+)$/,
          `Enter a number only, like ${example}.`,
        ),
    )
    .transform(Number);

function between(min, max, unit) {
  const message = `Enter a value from ${min} to ${max} ${unit}.`;
  return z.number(message).min(min, message).max(max, message);
}

export const allowanceField = typedNumber('1.5').pipe(between(0.1, 100, 'mSv'));

const relayAddressRule = z
  .string()
  .max(200, 'Use at most 200 characters.')
  .regex(ADDRESS, 'Enter an address like https://relay.example.org.')
  .transform(text => {
    const [, scheme = 'https', host, port = '', path = ''] = ADDRESS.exec(text);
    return {
      scheme: scheme.toLowerCase(),
      host: host.toLowerCase(),
      port,
      path,
    };
  })
  .refine(
    ({ scheme, host }) => scheme === 'https' || LOOPBACK_HOSTS.includes(host),
    'Use https://. With http:// your report would travel unencrypted.',
  )
  .transform(
    ({ scheme, host, port, path }) =>
      `${scheme}://${host}${port}${path.replace(/\/+$/, '')}`,
  );

/** Turns the form's text into clean values. A saved secret is kept for its own relay only. */
export const profileSchema = ({ savedRelayAddress }) =>
  z
    .object({
      userName: typedText.pipe(userNameRule),
      affiliation: optional(typedText, affiliationRule),
      annualAllowanceMSv: allowanceField,
      alarmSound: z.boolean(),
      storeIntervalSec: typedNumber('10').pipe(
        between(MIN_INTERVAL_SEC, MAX_INTERVAL_SEC, 'seconds').int(
          'Enter whole seconds.',
        ),
      ),
      reportEmail: optional(
        typedCode.transform(text => text.toLowerCase()),
        emailRule,
      ),
      reportFrequency: z.enum(['off', 'daily', 'weekly', 'monthly']),
      relayAddress: optional(typedCode, relayAddressRule),
      relaySecret: optional(typedText, secretRule),
    })
    .refine(
      form =>
        !form.relayAddress ||
        form.relayAddress === savedRelayAddress ||
        form.relaySecret,
      {
        path: ['relaySecret'],
        message: 'Enter the secret for this relay.',
      },
    )
    .refine(form => form.relayAddress || !form.relaySecret, {
      path: ['relayAddress'],
      message: 'Enter the address that this secret is for.',
    });

export const toProfileForm = (identity, settings) => ({
  userName: identity?.userName ?? '',
  affiliation: identity?.affiliation ?? '',
  annualAllowanceMSv: String(settings.annualAllowanceMSv),
  alarmSound: settings.alarmSound,
  storeIntervalSec: String(settings.storeIntervalSec),
  reportEmail: identity?.reportEmail ?? '',
  reportFrequency: settings.reportFrequency,
  relayAddress: identity?.relayAddress ?? '',
  relaySecret: '',
});

export const canSendReports = identity =>
  Boolean(identity?.reportEmail && identity.relayAddress);

/** Consent is for one recipient through one relay. Null when there is none. */
export function activeConsent({ locationConsent, reportEmail, relayAddress }) {
  const isForThisRoute =
    locationConsent?.reportEmail === reportEmail &&
    locationConsent.relayAddress === relayAddress;
  return isForThisRoute ? locationConsent : null;
}
