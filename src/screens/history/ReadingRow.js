import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { cardSurface } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Spread } from '../../components/Spread';
import { SwipeToDelete } from '../../components/SwipeToDelete';
import { meanRateUSvH } from '../../domain/dose';
import { formatPlace, formatRate } from '../../domain/numberText';
import { space } from '../../theme';

export const ReadingRow = ({ reading, time, onDelete }) => (
  <SwipeToDelete onDelete={onDelete}>
    <View style={styles.row}>
      <View
        accessible
        accessibilityActions={[{ name: 'delete', label: 'Delete' }]}
        onAccessibilityAction={() => onDelete()}
        style={styles.facts}
      >
        <Spread>
          <AppText variant="strong">{time}</AppText>
          <AppText variant="strong">
            {formatRate(meanRateUSvH(reading))}
          </AppText>
        </Spread>
        <Spread>
          <AppText variant="caption">
            {reading.place ? formatPlace(reading.place) : 'No location'}
          </AppText>
          {Boolean(reading.isAlarm) && <Badge label="Alarm" tone="trouble" />}
        </Spread>
      </View>
      <IconButton
        icon={Trash}
        label={`Delete the reading of ${time}`}
        onPress={onDelete}
      />
    </View>
  </SwipeToDelete>
);

const styles = StyleSheet.create({
  row: {
    ...cardSurface,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
  },
  facts: { flex: 1, gap: 2, paddingVertical: space.md },
});
