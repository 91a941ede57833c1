// The app's forms import these rules too, so that a profile which saves is one
// that the relay accepts.
import { z } from 'zod';

const MIN_SECRET_LENGTH = 24;

const oneLine = maxCharacters =>
  z
    .string()
    .refine(
      // A character takes at most two code units; a huge text is never spread.
      text =>
        text.length <= 2 * maxCharacters && [...text].length <= maxCharacters,
      { error: `Use at most ${maxCharacters} characters.`, abort: true },
    )
    .regex(/^[^\p{Cc}\p{Zl}\p{Zp}]*$/u, 'Use one line of plain text.');

export const userNameRule = oneLine(60).regex(/\S/, 'Enter your name.');

export const affiliationRule = oneLine(80);

export const emailRule = z
  .string()
  .max(254, 'Use at most 254 characters.')
  .pipe(z.email('Enter one valid e-mail address, like name@example.org.'));

export const secretRule = z
  .string()
  .min(
    MIN_SECRET_LENGTH,
    `A secret has ${MIN_SECRET_LENGTH} characters or more.`,
  )
  .max(256, 'Use at most 256 characters.')
  .regex(/^[!-~]*$/, 'A secret has no spaces or accented letters.');
