import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useCallback } from 'react';
import { Button } from '../../components/Button';
import { NoReadings } from '../../components/NoReadings';
import { Pending } from '../../components/Pending';
import { Screen } from '../../components/Screen';
import { hasRecord } from '../../domain/dose';
import { formatCount } from '../../domain/numberText';
import { formatPeriod } from '../../domain/periodText';
import { middleSec } from '../../domain/periods';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { useStoredData } from '../../hooks/useStoredData';
import { DeletionFailedNotice } from './DeletionFailedNotice';
import { PeriodChart } from './PeriodChart';
import { PeriodRow } from './PeriodRow';
import { SummaryCard } from './SummaryCard';

/** All years, or one year, month or day, with the periods inside it. */
export function PeriodScreen({ navigation, route }) {
  const { unit, atSec } = route.params ?? {};
  const { history } = useServices();
  const deletion = useAction();
  const query = useStoredData(
    useCallback(
      () => (unit ? history.readPeriod(unit, atSec) : history.readYears()),
      [history, unit, atSec],
    ),
    history.changes,
  );
  const onBack = unit && navigation.goBack;

  if (query.data === null) {
    return (
      <Screen title="History" onBack={onBack}>
        <Pending query={query} />
      </Screen>
    );
  }

  const { period, children, zone } = query.data;
  const title = unit ? formatPeriod(period, zone) : 'History';
  if (period === null || !hasRecord(period)) {
    return (
      <Screen title={title} onBack={onBack}>
        <NoReadings
          icon={ChartColumn}
          title={
            unit
              ? `No readings in this ${unit}`
              : 'No readings yet – connect a detector'
          }
        />
      </Screen>
    );
  }

  const open = child =>
    navigation.push(child.unit === 'hour' ? 'Hour' : 'Period', {
      unit: child.unit,
      atSec: middleSec(child),
    });

  const deleteDay = () =>
    deletion.run(
      async () => {
        await history.removeDay(period);
        navigation.goBack();
      },
      {
        title: `Delete ${title}?`,
        message: `This deletes ${formatCount(period.readingCount, 'reading')} for good, with the day’s locations and alarms, and lowers your totals.`,
        confirmLabel: 'Delete',
      },
    );

  return (
    <Screen
      title={title}
      onBack={onBack}
      footer={deletion.hasFailed && <DeletionFailedNotice />}
    >
      <SummaryCard period={period}>
        <PeriodChart periods={children} zone={zone} />
      </SummaryCard>
      {children.filter(hasRecord).map(child => (
        <PeriodRow
          key={child.startSec}
          period={child}
          zone={zone}
          onPress={() => open(child)}
        />
      ))}
      {unit === 'day' && (
        <Button
          kind="danger"
          label="Delete this day"
          disabled={deletion.isRunning}
          onPress={deleteDay}
        />
      )}
    </Screen>
  );
}
