import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../theme';
import { AppText } from './AppText';

/** A centred icon, title and explanation, for a state that fills a screen. */
export function Message({ icon: Icon, title, children }) {
  return (
    <View style={styles.message}>
      <View aria-hidden style={styles.disc}>
        <Icon size={32} color={colors.accent} />
      </View>
      <AppText
        variant="title"
        role="heading"
        aria-level={2}
        style={styles.centred}
      >
        {title}
      </AppText>
      {children && <AppText style={styles.centred}>{children}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  message: { alignItems: 'center', gap: space.md, paddingVertical: space.lg },
  disc: {
    padding: space.lg,
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
  centred: { textAlign: 'center' },
});
