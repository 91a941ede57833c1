import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect } from 'react';
import { AccessibilityInfo, ScrollView, StyleSheet, View } from 'react-native';
import { formatPeak } from '../domain/numberText';
import { useServices } from '../hooks/useServices';
import { useStore } from '../hooks/useStore';
import { colors, space } from '../theme';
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
    // It scrolls, so that the buttons stay in reach at the largest text sizes.
    <ScrollView
      style={styles.banner}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="always"
      alwaysBounceVertical={false}
    >
      <View accessible role="alert" style={styles.heading}>
        <TriangleAlert size={28} color={colors.onFill} aria-hidden />
        <View style={styles.text}>
          <AppText variant="strong">{title}</AppText>
          <AppText style={styles.detail}>
            {isOverRange
              ? 'Too high to measure. Move away.'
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
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexGrow: 0,
    flexShrink: 0,
    maxHeight: '50%',
    backgroundColor: colors.alarm,
  },
  content: {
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
