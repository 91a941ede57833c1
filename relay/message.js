import {
  DISCLAIMER,
  OVER_RANGE_NOTE,
  formatDoseUSv,
  formatDuration,
  formatPeakUSvH,
  formatYearDose,
} from './figures.js';

function periodLines(report) {
  const { readingCount, overRange: isOverRange } = report;
  if (readingCount === 0) {
    return ['There are no readings for this period.'];
  }
  return [
    `Total dose: ${formatDoseUSv({ doseUSv: report.totalDoseUSv, readingCount, isOverRange })}`,
    `Time measured: ${formatDuration(Math.round(report.measuredHours * 3600))}`,
    `Readings: ${readingCount}`,
    report.peakRateUSvH !== null &&
      `Peak rate: ${formatPeakUSvH({ peakUSvH: report.peakRateUSvH, isOverRange })}`,
  ];
}

function yearLine({ readingCount, last365Days }) {
  const { doseMSv, allowanceMSv, overRange: isOverRange } = last365Days;
  if (readingCount === 0 && doseMSv === 0) {
    return `Last 365 days: no dose recorded (allowance ${allowanceMSv} mSv)`;
  }
  const dose = formatYearDose({ doseMSv, allowanceMSv, isOverRange });
  const verdict = doseMSv >= allowanceMSv ? ' (Over limit)' : '';
  return `Last 365 days: ${dose} of ${allowanceMSv} mSv allowed${verdict}`;
}

function bodyText(report) {
  const paragraphs = [
    [
      `Name: ${report.userName}`,
      report.affiliation && `Affiliation: ${report.affiliation}`,
      `Period: ${report.period.start} to ${report.period.end}`,
    ],
    [...periodLines(report), `Alarms: ${report.alarmCount}`, yearLine(report)],
    [
      (report.overRange || report.last365Days.overRange) && OVER_RANGE_NOTE,
      DISCLAIMER,
      'Sent by Dosewarden. The summary (PDF) and the readings (CSV) are attached.',
    ],
  ];
  return paragraphs.map(lines => lines.filter(Boolean).join('\n')).join('\n\n');
}

/** Plain text only, so that nothing a wearer types is ever read as markup. */
export function toMessage(report, mailFrom) {
  const firstDay = report.period.start.slice(0, 'yyyy-mm-dd'.length);
  const attachment = (extension, base64) => ({
    filename: `dose-report-${firstDay}.${extension}`,
    content: Buffer.from(base64, 'base64'),
  });
  return {
    from: mailFrom,
    to: { address: report.to },
    subject: `Dose report for ${report.userName}, from ${firstDay}`,
    messageId: `<${report.reportId}@dosewarden.invalid>`,
    text: bodyText(report),
    attachments: [
      attachment('pdf', report.pdfBase64),
      attachment(report.csvZipped ? 'zip' : 'csv', report.csvBase64),
    ],
  };
}
