import { useCallback } from 'react';
import { Pending } from '../../components/Pending';
import { ListScreen } from '../../components/Screen';
import { formatClockTime, formatDatedHour } from '../../domain/periodText';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { useStoredData } from '../../hooks/useStoredData';
import { DeletionFailedNotice } from './DeletionFailedNotice';
import { ReadingRow } from './ReadingRow';
import { SummaryCard } from './SummaryCard';

export function HourScreen({ navigation, route }) {
  const { atSec } = route.params;
  const { history } = useServices();
  const deletion = useAction();
  const query = useStoredData(
    useCallback(() => history.readHour(atSec), [history, atSec]),
    history.changes,
  );
  const { period, readings = [], zone } = query.data ?? {};

  function renderReading(reading) {
    const time = formatClockTime(reading.takenAtSec, zone);
    const deleteReading = () =>
      deletion.run(() => history.removeReading(reading), {
        title: `Delete the reading of ${time}?`,
        message:
          'This deletes it for good, with its location, and lowers your totals.',
        confirmLabel: 'Delete',
      });
    return (
      <ReadingRow reading={reading} time={time} onDelete={deleteReading} />
    );
  }

  return (
    <ListScreen
      title={period ? formatDatedHour(period, zone) : 'History'}
      onBack={navigation.goBack}
      footer={deletion.hasFailed && <DeletionFailedNotice />}
      items={readings}
      renderItem={renderReading}
    >
      {period ? <SummaryCard period={period} /> : <Pending query={query} />}
    </ListScreen>
  );
}
