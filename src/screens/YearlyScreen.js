import Gauge from 'lucide-react-native/icons/gauge';
import { View } from 'react-native';
import { AppText } from '../components/AppText';
import { Badge } from '../components/Badge';
import { Card } from '../components/Card';
import { DoseTotal } from '../components/DoseTotal';
import { NoReadings } from '../components/NoReadings';
import { Pending } from '../components/Pending';
import { ProgressBar } from '../components/ProgressBar';
import { Screen } from '../components/Screen';
import { Fact, Spread } from '../components/Spread';
import { hasRecord } from '../domain/dose';
import {
  OVER_RANGE_NOTE,
  formatCoverage,
  formatDose,
  formatUsedPct,
  formatYearDose,
} from '../domain/numberText';
import { formatPeriod } from '../domain/periodText';
import { useServices } from '../hooks/useServices';
import { useStoredData } from '../hooks/useStoredData';

function verdictOn(year) {
  if (year.isOverLimit) {
    return { label: 'Over limit', tone: 'trouble' };
  }
  return year.isOverRange
    ? { label: 'May be higher', tone: 'caution' }
    : { label: 'Within limit', tone: 'well' };
}

function Exposure({ year }) {
  if (!hasRecord(year)) {
    return (
      <NoReadings icon={Gauge} title="No readings in the last 365 days">
        Connect a detector to see your dose against your allowance of{' '}
        {year.allowanceMSv} mSv.
      </NoReadings>
    );
  }
  const verdict = verdictOn(year);
  return (
    <>
      <Card tone={year.isOverLimit ? 'trouble' : null}>
        <Spread>
          <AppText variant="cardTitle">Last 365 days</AppText>
          <Badge {...verdict} />
        </Spread>
        <DoseTotal totals={year} format={formatYearDose} />
        <ProgressBar
          label="Allowance used"
          valuePct={year.usedPct}
          valueText={formatUsedPct(year)}
          tone={verdict.tone}
        />
        <View>
          <Fact label="Allowance used" value={formatUsedPct(year)} />
          <Fact label="Your allowance" value={`${year.allowanceMSv} mSv`} />
        </View>
        <AppText variant="caption">
          {year.isOverRange && `${OVER_RANGE_NOTE} `}
          Time without the detector is not counted.
        </AppText>
      </Card>
      {year.highestDays.length > 0 && (
        <Card title="Highest days">
          {year.highestDays.map(day => (
            <View key={day.startSec}>
              <Fact
                label={formatPeriod(day, year.zone)}
                value={formatDose(day)}
              />

              <AppText variant="caption">{formatCoverage(day)}</AppText>
            </View>
          ))}
        </Card>
      )}
    </>
  );
}

export function YearlyScreen() {
  const { history } = useServices();
  const query = useStoredData(history.readExposureYear, history.changes);
  return (
    <Screen title="Yearly exposure">
      {query.data ? <Exposure year={query.data} /> : <Pending query={query} />}
    </Screen>
  );
}
