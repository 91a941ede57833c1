import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, space } from '../theme';
import { Notice } from './Notice';

export const Spinner = () => (
  <ActivityIndicator
    aria-label="Loading"
    size="large"
    color={colors.accent}
    style={styles.spinner}
  />
);

/** Stands in for stored data that is still loading, or would not load. */
export function Pending({ query }) {
  if (!query.hasFailed) {
    return <Spinner />;
  }
  return (
    <Notice
      tone="trouble"
      title="Stored data could not be read"
      actionLabel="Try again"
      onAction={query.retry}
    >
      Nothing has been changed or deleted.
    </Notice>
  );
}

const styles = StyleSheet.create({
  spinner: { padding: space.xl },
});
