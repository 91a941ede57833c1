import { Pressable, StyleSheet } from 'react-native';
import { TOUCH_TARGET_PT, colors, pressedStyle } from '../theme';

export function IconButton({ icon: Icon, label, onPress, style }) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.button, pressed && pressedStyle, style]}
    >
      <Icon size={22} color={colors.softText} aria-hidden />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET_PT,
    height: TOUCH_TARGET_PT,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
