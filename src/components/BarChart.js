import { StyleSheet, View } from 'react-native';
import { colors, space } from '../theme';
import { AppText } from './AppText';

const HEIGHT_PT = 88;
const SMALLEST_BAR_PT = 2;

/** `bars` are `{ tick, value }`. The description is the chart in words. */
export function BarChart({ bars, description }) {
  const highest = Math.max(...bars.map(bar => bar.value));
  const heightOf = value =>
    value > 0 ? Math.max(SMALLEST_BAR_PT, (HEIGHT_PT * value) / highest) : 0;
  const hasRoomForAllTicks = bars.length <= 5;
  const ticked = hasRoomForAllTicks ? bars : [bars[0], bars.at(-1)];

  return (
    <View
      accessible
      role="img"
      aria-label={`Bar chart. ${description}`}
      style={styles.chart}
    >
      <View style={styles.plot}>
        {bars.map((bar, index) => (
          <View key={index} style={styles.slot}>
            <View style={[styles.bar, { height: heightOf(bar.value) }]} />
          </View>
        ))}
      </View>
      <View style={[styles.ticks, hasRoomForAllTicks && styles.underEachBar]}>
        {ticked.map(bar => (
          <AppText key={bar.tick} variant="caption">
            {bar.tick}
          </AppText>
        ))}
      </View>
      <AppText variant="caption">{description}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: space.xs },
  plot: {
    height: HEIGHT_PT + 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    borderBottomWidth: 1,
    borderBottomColor: colors.outline,
  },
  slot: { flex: 1, alignItems: 'center' },
  bar: {
    width: '72%',
    maxWidth: 48,
    borderTopLeftRadius: 2,
    borderTopRightRadius: 2,
    backgroundColor: colors.accent,
  },
  ticks: { flexDirection: 'row', justifyContent: 'space-between' },
  underEachBar: { justifyContent: 'space-around' },
});
