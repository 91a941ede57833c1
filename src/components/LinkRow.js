import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Pressable, StyleSheet, View } from 'react-native';
import { TOUCH_TARGET_PT, colors, pressedStyle, space } from '../theme';
import { cardSurface } from './Card';

export function LinkRow({ onPress, children }) {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({ pressed }) => [styles.row, pressed && pressedStyle]}
    >
      <View style={styles.content}>{children}</View>
      <ChevronRight size={20} color={colors.mutedText} aria-hidden />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    ...cardSurface,
    minHeight: TOUCH_TARGET_PT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.md,
    paddingLeft: space.lg,
  },
  content: { flex: 1, gap: 2 },
});
