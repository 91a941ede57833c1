import { CSV_HEADER, csvRows } from '../../domain/csv';
import {
  EXPOSURE_YEAR_SEC,
  NO_TOTALS,
  addToTotals,
  compareWithAllowance,
  toUSv,
  toUSvH,
} from '../../domain/dose';
import { formatIso } from '../../domain/periodText';
import { HOUR_SEC } from '../../domain/time';
import { countAlarmEvents } from '../../storage/alarmEvents';
import { forEachReadingPage } from '../../storage/readings';
import { withTotals } from '../../storage/totals';
import { createCsvAttachment } from './csvAttachment';
import { renderPdf } from './pdf';

// Each page is a round trip to SQLite's own thread, which lets packets in
// between without a timer. The sums are taken from the very rows that are sent.
async function buildCsv({ db, range, zone, placesFor }) {
  const attachment = createCsvAttachment();
  attachment.write(CSV_HEADER);
  let totals = NO_TOTALS;
  await forEachReadingPage(db, range, async page => {
    attachment.write(csvRows(page, await placesFor(page), zone));
    totals = page.reduce(addToTotals, totals);
  });
  return { totals, ...attachment.finish() };
}

/** The body of `POST /reports`, as docs/relay.md describes it. */
export async function buildReportBody({
  db,
  job,
  identity,
  allowanceMSv,
  zone,
  placesFor,
  readFont,
}) {
  const range = { startSec: job.startSec, endSec: job.endSec };
  const { totals, csvBase64, csvZipped } = await buildCsv({
    db,
    range,
    zone,
    placesFor,
  });
  const [storedPeriod, storedYear] = await withTotals(db, [
    range,
    { startSec: range.endSec - EXPOSURE_YEAR_SEC, endSec: range.endSec },
  ]);
  const period = { ...storedPeriod, ...totals };
  const year = {
    ...storedYear,
    ...compareWithAllowance(storedYear.doseNSvHSec, allowanceMSv),
  };
  const alarmCount = await countAlarmEvents(db, range);
  const fontBytes = await readFont();

  return {
    reportId: job.reportId,
    to: identity.reportEmail,
    userName: identity.userName,
    affiliation: identity.affiliation,
    period: {
      start: formatIso(range.startSec, zone),
      end: formatIso(range.endSec, zone),
    },
    totalDoseUSv: toUSv(period.doseNSvHSec),
    measuredHours: period.measuredSec / HOUR_SEC,
    readingCount: period.readingCount,
    peakRateUSvH: period.readingCount > 0 ? toUSvH(period.peakNSvH) : null,
    alarmCount,
    overRange: period.isOverRange,
    last365Days: {
      doseMSv: year.doseMSv,
      allowanceMSv,
      overRange: year.isOverRange,
    },
    pdfBase64: await renderPdf({
      identity,
      period,
      year,
      alarmCount,
      zone,
      fontBytes,
    }),
    csvBase64,
    csvZipped,
  };
}
