import { StyleSheet, Text } from 'react-native';
import { tones, typography } from '../theme';

export function AppText({ variant = 'body', tone, style, ...props }) {
  return (
    <Text
      style={[
        styles.text,
        typography[variant],
        tone && { color: tones[tone].text },
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  text: { maxWidth: '100%' },
});
