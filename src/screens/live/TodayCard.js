import { Card } from '../../components/Card';
import { DoseTotal } from '../../components/DoseTotal';
import { Pending } from '../../components/Pending';
import { useServices } from '../../hooks/useServices';
import { useStoredData } from '../../hooks/useStoredData';

export function TodayCard() {
  const { history } = useServices();
  const today = useStoredData(history.readToday, history.changes);
  return (
    <Card title="Today">
      {today.data ? (
        <DoseTotal totals={today.data} />
      ) : (
        <Pending query={today} />
      )}
    </Card>
  );
}
