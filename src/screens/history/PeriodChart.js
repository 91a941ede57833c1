import { BarChart } from '../../components/BarChart';
import { hasRecord } from '../../domain/dose';
import { formatDose } from '../../domain/numberText';
import { formatPeriod, formatTick } from '../../domain/periodText';

export function PeriodChart({ periods, zone }) {
  const [highest] = periods
    .filter(hasRecord)
    .sort((a, b) => b.doseNSvHSec - a.doseNSvHSec);
  return (
    <BarChart
      bars={periods.map(period => ({
        tick: formatTick(period, zone),
        value: period.doseNSvHSec,
      }))}
      description={`Dose by ${highest.unit}. Highest: ${formatPeriod(highest, zone)}, ${formatDose(highest)}.`}
    />
  );
}
