import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Sparkline } from '../../components/Sparkline';
import { Fact, Spread } from '../../components/Spread';
import { alarmLevelUSvH } from '../../domain/dose';
import { formatProjection, formatRateNumber } from '../../domain/numberText';
import { useServices } from '../../hooks/useServices';
import { useStore, useStoreWhileFocused } from '../../hooks/useStore';
import { colors } from '../../theme';

const ONE_LINE = {
  variant: 'rate',
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
  maxFontSizeMultiplier: 1,
};

function badgeFor(sample, isAlarmActive) {
  if (isAlarmActive) {
    return { label: 'Alarm', tone: 'trouble' };
  }
  return sample
    ? { label: 'Normal', tone: 'well' }
    : { label: 'Not measuring', tone: 'caution' };
}

function Rate({ sample, isConnecting }) {
  if (sample === null || sample.isOverRange) {
    const waiting = isConnecting ? 'Connecting…' : 'No data';
    return (
      <AppText {...ONE_LINE} style={styles.words}>
        {sample ? 'Over range' : waiting}
      </AppText>
    );
  }
  return (
    <AppText {...ONE_LINE} style={sample.rateUSvH >= 100 && styles.manyDigits}>
      {formatRateNumber(sample.rateUSvH)}
      <AppText variant="rate" style={styles.unit}>
        {' µSv/h'}
      </AppText>
    </AppText>
  );
}

export function RateCard() {
  const { alarm, clock, connection, monitor, settings } = useServices();
  const { sample, trail } = useStoreWhileFocused(monitor.live);
  const isConnecting = useStore(
    connection.state,
    ({ status }) => status === 'connecting',
  );
  const isAlarmActive = useStore(alarm.state, ({ isActive }) => isActive);
  const allowanceMSv = useStore(
    settings.state,
    ({ annualAllowanceMSv }) => annualAllowanceMSv,
  );

  return (
    <Card tone={isAlarmActive ? 'trouble' : null}>
      <Spread>
        <AppText variant="cardTitle">Dose rate</AppText>
        <Badge {...badgeFor(sample, isAlarmActive)} />
      </Spread>
      <View style={styles.rate}>
        <Rate sample={sample} isConnecting={isConnecting} />
      </View>
      <View>
        <Fact
          label="At this rate"
          value={
            sample && !sample.isOverRange
              ? formatProjection(sample.rateUSvH)
              : 'Unknown'
          }
        />
        <Fact label="Your allowance" value={`${allowanceMSv} mSv/yr`} />
      </View>
      <View>
        <Sparkline
          trail={trail}
          nowMs={sample?.atMs ?? clock.nowMs()}
          levelUSvH={alarmLevelUSvH(allowanceMSv)}
        />
        <Spread aria-hidden>
          <AppText variant="caption">Last 10 minutes</AppText>
          <AppText variant="caption">Dashed: alarm level</AppText>
        </Spread>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  rate: { minHeight: 84, justifyContent: 'center' },
  manyDigits: { fontSize: 52 },
  words: { fontSize: 38, letterSpacing: -1 },
  unit: {
    fontSize: 18,
    fontWeight: '600',
    letterSpacing: 0,
    color: colors.softText,
  },
});
