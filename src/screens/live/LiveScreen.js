import { Screen } from '../../components/Screen';
import { useIsMonitoring } from '../../hooks/useIsMonitoring';
import { AlarmNotices } from './AlarmNotices';
import { DetectorCard } from './DetectorCard';
import { NotConnectedCard } from './NotConnectedCard';
import { RateCard } from './RateCard';
import { StorageNotices } from './StorageNotices';
import { TodayCard } from './TodayCard';

export function LiveScreen() {
  const isInSession = useIsMonitoring();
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
