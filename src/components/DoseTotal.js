import { View } from 'react-native';
import { formatCoverage, formatDose } from '../domain/numberText';
import { AppText } from './AppText';

/** A dose never stands without the time that it was measured over. */
export function DoseTotal({ totals, text = formatDose(totals) }) {
  return (
    <View accessible>
      <AppText variant="figure">{text}</AppText>
      {totals.readingCount > 0 && <AppText>{formatCoverage(totals)}</AppText>}
    </View>
  );
}
