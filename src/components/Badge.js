import { StyleSheet, View } from 'react-native';
import { radius, space, tones } from '../theme';
import { AppText } from './AppText';
import { ToneIcon } from './ToneIcon';

export function Badge({ label, tone }) {
  const { fill, border } = tones[tone];
  return (
    <View
      style={[styles.badge, { backgroundColor: fill, borderColor: border }]}
    >
      <ToneIcon tone={tone} size={14} />
      <AppText variant="label" tone={tone}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 10,
    paddingVertical: 2,
    borderRadius: radius.pill,
    borderWidth: 1,
  },
});
