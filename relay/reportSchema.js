import { z } from 'zod';
import { affiliationRule, emailRule, userNameRule } from './fields.js';

const amount = z.number().nonnegative();
const count = z.int().nonnegative();
const moment = z.iso.datetime({ offset: true }).max(40);
const file = z.base64().min(1);

export const reportSchema = z.object({
  reportId: z.uuid(),
  to: emailRule,
  userName: userNameRule,
  affiliation: affiliationRule.nullable(),
  period: z
    .object({ start: moment, end: moment })
    .refine(
      ({ start, end }) => Date.parse(start) < Date.parse(end),
      'It must end after it starts.',
    ),
  totalDoseUSv: amount,
  measuredHours: amount,
  readingCount: count,
  peakRateUSvH: amount.nullable(),
  alarmCount: count,
  overRange: z.boolean(),
  last365Days: z.object({
    doseMSv: amount,
    allowanceMSv: z.number().positive(),
    overRange: z.boolean(),
  }),
  pdfBase64: file,
  csvBase64: file,
  csvZipped: z.boolean(),
});
