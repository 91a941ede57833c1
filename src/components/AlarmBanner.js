import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { formatPeak } from '../domain/numberText';
import { useServices } from '../hooks/useServices';
import { useStore } from '../hooks/useStore';
import { MAX_PINNED_TEXT_SCALE, colors, space } from '../theme';
import { AppText } from './AppText';
import { Button } from './Button';

export function AlarmBanner() {
  const { alarm } = useServices();
  const { needsAcknowledging, isOverRange, peakNSvH } = useStore(alarm.state);
  const title = isOverRange ? 'Over range alarm' : 'Dose rate alarm';

  useEffect(() => {
    if (needsAcknowledging) {
      AccessibilityInfo.announceForAccessibility(title);
    }
  }, [needsAcknowledging, title]);

  if (!needsAcknowledging) {
    return null;
  }
  return (
    <View style={styles.banner}>
      <View accessible role="alert" style={styles.heading}>
        <TriangleAlert size={28} color={colors.onFill} aria-hidden />
        <View style={styles.text}>
          <AppText
            variant="strong"
            maxFontSizeMultiplier={MAX_PINNED_TEXT_SCALE}
          >
            {title}
          </AppText>
          <AppText
            style={styles.detail}
            maxFontSizeMultiplier={MAX_PINNED_TEXT_SCALE}
          >
            {isOverRange
              ? 'It was too high to measure. Move away.'
              : `The rate reached ${formatPeak({ peakNSvH })}.`}
          </AppText>
        </View>
      </View>
      <View style={styles.actions}>
        <Button
          kind="primaryOnAlarm"
          label="Acknowledge"
          onPress={alarm.acknowledge}
          style={styles.action}
        />
        <Button
          kind="secondaryOnAlarm"
          label="Quiet for an hour"
          onPress={alarm.quietForAnHour}
          style={styles.action}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    backgroundColor: colors.alarm,
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  text: { flex: 1 },
  detail: { color: colors.onFill },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  action: { flexGrow: 1, paddingHorizontal: space.sm },
});
