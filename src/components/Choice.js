import { Pressable, StyleSheet, View, useWindowDimensions } from 'react-native';
import { TOUCH_TARGET_PT, colors, pressedStyle, radius, space } from '../theme';
import { AppText } from './AppText';

function Option({ label, hint, isChosen, onPress }) {
  const hasLargeText = useWindowDimensions().fontScale > 1.2;
  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={isChosen}
      accessibilityHint={hint}
      onPress={onPress}
      style={({ pressed }) => [
        styles.option,
        hint || hasLargeText ? styles.fullWidth : styles.halfWidth,
        isChosen && styles.chosen,
        pressed && pressedStyle,
      ]}
    >
      <View style={[styles.dot, isChosen && styles.chosenDot]} />
      <View style={styles.text}>
        <AppText variant={hint ? 'strong' : 'label'}>{label}</AppText>
        {hint && <AppText variant="caption">{hint}</AppText>}
      </View>
    </Pressable>
  );
}

/** One of a few options: two to a line where they fit, else a line each. */
export function Choice({ label, options, value, onChange }) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map(option => (
        <Option
          key={option.value}
          label={option.label}
          hint={option.hint}
          isChosen={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  option: {
    minHeight: TOUCH_TARGET_PT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.control,
    backgroundColor: colors.page,
  },
  fullWidth: { width: '100%', gap: space.md, paddingHorizontal: space.md },
  halfWidth: { flexGrow: 1, flexBasis: '45%' },
  chosen: { borderColor: colors.accent },
  dot: {
    width: 18,
    height: 18,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.outline,
  },
  chosenDot: { borderWidth: 6, borderColor: colors.accent },
  text: { flex: 1 },
});
