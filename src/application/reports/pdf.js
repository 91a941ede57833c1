import {
  DISCLAIMER,
  OVER_RANGE_NOTE,
  formatCoverage,
  formatDose,
  formatPeak,
  formatUsedPct,
  formatYearDose,
} from '../../domain/numberText';
import { formatIso, formatRange } from '../../domain/periodText';
import { MISSING_CHARACTER, createPdfPage } from './pdfPage';

const NOTE = { sizePt: 9, isMuted: true };

function heading(page, text) {
  page.skip(22);
  page.paragraph(text, { sizePt: 13 });
}

export async function renderPdf({
  identity,
  period,
  year,
  alarmCount,
  zone,
  fontBytes,
}) {
  const page = await createPdfPage(fontBytes);
  page.paragraph('Dosewarden', { isMuted: true });
  page.paragraph('Dose report', { sizePt: 26 });
  page.paragraph(formatRange(period, zone), { sizePt: 13, isMuted: true });

  heading(page, 'Wearer');
  page.row('Name', identity.userName);
  if (identity.affiliation) {
    page.row('Affiliation', identity.affiliation);
  }

  heading(page, 'This period');
  page.row('From', formatIso(period.startSec, zone));
  page.row('Until', formatIso(period.endSec, zone));
  page.row('Total dose', formatDose(period));
  if (period.readingCount > 0) {
    page.row('Based on', formatCoverage(period));
    page.row('Peak rate', formatPeak(period));
  }
  page.row('Alarms', String(alarmCount));

  heading(page, 'The 365 days up to the end of this period');
  page.row('Allowance', `${year.allowanceMSv} mSv`);
  if (year.readingCount > 0) {
    page.row('Total dose', formatYearDose(year));
    page.row(
      'Allowance used',
      `${formatUsedPct(year)}${year.isOverLimit ? ' · Over limit' : ''}`,
    );
    page.row('Based on', formatCoverage(year));
  } else {
    page.row('Total dose', formatDose(year));
  }

  page.skip(22);
  if (period.isOverRange || year.isOverRange) {
    page.paragraph(OVER_RANGE_NOTE, NOTE);
  }
  if (!page.canPrint(identity.userName + (identity.affiliation ?? ''))) {
    page.paragraph(
      `${MISSING_CHARACTER} marks a character that this page cannot print. The e-mail has the full text.`,
      NOTE,
    );
  }
  page.paragraph(DISCLAIMER, NOTE);
  return page.toBase64();
}
