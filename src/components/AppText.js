import { Text } from 'react-native';
import { tones, typography } from '../theme';

export function AppText({ variant = 'body', tone, style, ...props }) {
  return (
    <Text
      style={[typography[variant], tone && { color: tones[tone].text }, style]}
      {...props}
    />
  );
}
