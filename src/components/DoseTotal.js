import { View } from 'react-native';
import { formatCoverage, formatDose } from '../domain/numberText';
import { AppText } from './AppText';

/** A dose never stands without the time that it was measured over. */
export function DoseTotal({ totals, format = formatDose }) {
  if (totals.readingCount === 0) {
    return <AppText variant="strong">{formatDose(totals)}</AppText>;
  }
  return (
    <View accessible>
      <AppText variant="figure">{format(totals)}</AppText>
      <AppText>{formatCoverage(totals)}</AppText>
    </View>
  );
}
