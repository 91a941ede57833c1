import { Pressable, StyleSheet } from 'react-native';
import {
  MAX_PINNED_TEXT_SCALE,
  TOUCH_TARGET_PT,
  colors,
  pressedStyle,
  radius,
  space,
  tones,
} from '../theme';
import { AppText } from './AppText';

const filled = (fill, text) => ({ fill, border: fill, text });
const outlined = (border, text) => ({ fill: 'transparent', border, text });

const KINDS = {
  primary: filled(colors.action, colors.onFill),
  secondary: outlined(colors.outline, colors.text),
  danger: outlined(tones.trouble.text, tones.trouble.text),
  primaryOnAlarm: filled(colors.onFill, colors.alarm),
  secondaryOnAlarm: outlined(colors.onFill, colors.onFill),
};

export function Button({
  label,
  spokenLabel = label,
  kind = 'primary',
  disabled,
  onPress,
  style,
}) {
  const { fill, border, text } = KINDS[kind];
  return (
    <Pressable
      role="button"
      aria-label={spokenLabel}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        { backgroundColor: fill, borderColor: border },
        pressed && pressedStyle,
        disabled && styles.disabled,
        style,
      ]}
    >
      <AppText
        variant="strong"
        maxFontSizeMultiplier={MAX_PINNED_TEXT_SCALE}
        style={[styles.label, { color: text }]}
      >
        {label}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET_PT,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  disabled: { opacity: 0.45 },
  label: { textAlign: 'center' },
});
