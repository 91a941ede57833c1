import { Screen } from '../../components/Screen';
import { isMonitoring } from '../../domain/reconnect';
import { useServices } from '../../hooks/useServices';
import { useStore } from '../../hooks/useStore';
import { AlarmNotices } from './AlarmNotices';
import { DetectorCard } from './DetectorCard';
import { NotConnectedCard } from './NotConnectedCard';
import { RateCard } from './RateCard';
import { StorageNotices } from './StorageNotices';
import { TodayCard } from './TodayCard';

export function LiveScreen() {
  const { connection } = useServices();
  const isInSession = useStore(connection.state, ({ status }) =>
    isMonitoring(status),
  );
  return (
    <Screen title="Dosewarden">
      {isInSession ? <RateCard /> : <NotConnectedCard />}
      <StorageNotices />
      <AlarmNotices />
      <TodayCard />
      {isInSession && <DetectorCard />}
    </Screen>
  );
}
