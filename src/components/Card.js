import { StyleSheet, View } from 'react-native';
import { colors, radius, space, tones } from '../theme';
import { AppText } from './AppText';

export const cardSurface = {
  backgroundColor: colors.card,
  borderColor: colors.border,
  borderRadius: radius.card,
  borderWidth: 1,
};

export function Card({ title, tone, style, children }) {
  const tint = tone && {
    backgroundColor: tones[tone].fill,
    borderColor: tones[tone].border,
  };
  return (
    <View style={[styles.card, tint, style]}>
      {title && (
        <AppText variant="cardTitle" role="heading" aria-level={2}>
          {title}
        </AppText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...cardSurface, padding: space.lg, gap: space.md },
});
