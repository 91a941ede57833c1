import { useController } from 'react-hook-form';
import { StyleSheet, TextInput, View } from 'react-native';
import { TOUCH_TARGET_PT, colors, radius, space, tones } from '../theme';
import { AppText } from './AppText';

export function TextField({ control, name, label, hint, ...inputProps }) {
  const { field, fieldState } = useController({ control, name });
  const error = fieldState.error?.message;
  return (
    <View style={styles.field}>
      <AppText variant="label">{label}</AppText>
      <TextInput
        ref={field.ref}
        value={field.value}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        aria-label={label}
        accessibilityHint={error ?? hint}
        autoCorrect={false}
        keyboardAppearance="dark"
        returnKeyType="done"
        placeholderTextColor={colors.mutedText}
        style={[styles.input, error && styles.invalid]}
        {...inputProps}
      />
      {error && (
        <AppText variant="label" tone="trouble" role="alert" aria-live="polite">
          {error}
        </AppText>
      )}
      {hint && <AppText variant="caption">{hint}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  input: {
    minHeight: TOUCH_TARGET_PT,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.control,
    backgroundColor: colors.page,
    color: colors.text,
    fontSize: 16,
  },
  invalid: { borderColor: tones.trouble.text },
});
