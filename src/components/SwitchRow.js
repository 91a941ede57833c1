import { Pressable, StyleSheet, Switch, View } from 'react-native';
import { TOUCH_TARGET_PT, colors, space } from '../theme';
import { AppText } from './AppText';

/** The whole row takes a tap; a screen reader goes to the switch itself. */
export function SwitchRow({ label, hint, value, disabled, onChange }) {
  return (
    <View style={styles.row}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => !disabled && onChange(!value)}
        style={styles.text}
      >
        <AppText variant="strong">{label}</AppText>
        <AppText variant="caption">{hint}</AppText>
      </Pressable>
      <Switch
        aria-label={label}
        value={value}
        disabled={disabled}
        onValueChange={onChange}
        hitSlop={space.md}
        thumbColor={colors.onFill}
        trackColor={{ false: colors.outline, true: colors.action }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  text: {
    flex: 1,
    minHeight: TOUCH_TARGET_PT,
    justifyContent: 'center',
    paddingRight: space.md,
  },
});
