import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Spread } from '../../components/Spread';
import { formatCount } from '../../domain/numberText';
import {
  formatDateTime,
  formatMinute,
  formatRange,
} from '../../domain/periodText';
import { FAILURE_REASONS, retryAtMs } from '../../domain/retry';
import { toSec } from '../../domain/time';
import { space } from '../../theme';

const BADGES = {
  pending: { label: 'Pending', tone: 'caution' },
  sending: { label: 'Sending', tone: 'neutral' },
  sent: { label: 'Sent', tone: 'well' },
  failed: { label: 'Failed', tone: 'trouble' },
};

const KINDS = {
  daily: 'Daily',
  weekly: 'Weekly',
  monthly: 'Monthly',
  manual: 'On request',
  premature: 'Made while the clock was ahead',
};

function progressOf(job, zone) {
  const attempts = formatCount(job.attempts, 'attempt');
  if (job.status === 'sent') {
    return formatDateTime(toSec(job.sentAtMs), zone);
  }
  if (job.status !== 'pending') {
    return attempts;
  }
  if (job.attempts === 0) {
    return 'waiting to be sent';
  }
  return retryAtMs(job) === Infinity
    ? `${attempts}, again when the app is next opened`
    : `${attempts}, again at ${formatMinute(toSec(retryAtMs(job)), zone)}`;
}

export function JobCard({ job, zone, onRetry }) {
  const range = formatRange(job, zone);
  return (
    <Card style={styles.card}>
      <Spread>
        <AppText variant="strong">{range}</AppText>
        <Badge {...BADGES[job.status]} />
      </Spread>
      <AppText variant="caption">
        {KINDS[job.frequency]} · {progressOf(job, zone)}
      </AppText>
      {job.lastError && <AppText>{FAILURE_REASONS[job.lastError]}</AppText>}
      {job.status === 'failed' && (
        <Button
          kind="secondary"
          label="Retry"
          spokenLabel={`Retry the report for ${range}`}
          onPress={onRetry}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm },
});
