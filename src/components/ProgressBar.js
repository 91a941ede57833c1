import { StyleSheet, View } from 'react-native';
import { colors, radius, tones } from '../theme';

export function ProgressBar({ label, valuePct, valueText, tone }) {
  const filledPct = Math.min(valuePct, 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(filledPct)}
      aria-valuetext={valueText}
      style={styles.track}
    >
      <View
        style={[
          styles.fill,
          { width: `${filledPct}%`, backgroundColor: tones[tone].text },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 12,
    borderRadius: radius.pill,
    backgroundColor: colors.border,
    overflow: 'hidden',
  },
  fill: { height: '100%' },
});
