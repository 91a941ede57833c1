import { StyleSheet, View } from 'react-native';
import { space } from '../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { ToneIcon } from './ToneIcon';

export function Notice({
  tone = 'caution',
  title,
  children,
  actionLabel,
  onAction,
}) {
  return (
    <Card tone={tone} style={styles.card}>
      <View accessible role="alert" style={styles.row}>
        <ToneIcon tone={tone} size={22} />
        <View style={styles.text}>
          <AppText variant="strong" tone={tone}>
            {title}
          </AppText>
          {children && <AppText>{children}</AppText>}
        </View>
      </View>
      {actionLabel && (
        <Button kind="secondary" label={actionLabel} onPress={onAction} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.md },
  row: { flexDirection: 'row', gap: space.sm },
  text: { flex: 1 },
});
