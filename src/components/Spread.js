import { StyleSheet, View } from 'react-native';
import { space } from '../theme';
import { AppText } from './AppText';

/** Two things at either end of a line, or one under the other if they must be. */
export function Spread({ children, ...props }) {
  return (
    <View style={styles.line} {...props}>
      {children}
    </View>
  );
}

export function Fact({ label, value }) {
  return (
    <Spread accessible>
      <AppText>{label}</AppText>
      <AppText variant="strong">{value}</AppText>
    </Spread>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
    rowGap: space.xs,
  },
});
