import { AppText } from '../../components/AppText';
import { LinkRow } from '../../components/LinkRow';
import { Spread } from '../../components/Spread';
import {
  formatCoverage,
  formatDose,
  formatPeak,
} from '../../domain/numberText';
import { formatPeriod } from '../../domain/periodText';

export const PeriodRow = ({ period, zone, onPress }) => (
  <LinkRow onPress={onPress}>
    <Spread>
      <AppText variant="strong">{formatPeriod(period, zone)}</AppText>
      <AppText variant="strong">{formatDose(period)}</AppText>
    </Spread>
    {period.readingCount > 0 && (
      <>
        <AppText variant="caption">{formatCoverage(period)}</AppText>
        <AppText variant="caption">Peak {formatPeak(period)}</AppText>
      </>
    )}
  </LinkRow>
);
