import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { FlatList, ScrollView, StyleSheet, View } from 'react-native';
import {
  MAX_CONTENT_WIDTH_PT,
  MAX_PINNED_TEXT_SCALE,
  colors,
  space,
} from '../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

// The header is ours, not the navigator's, so that the alarm banner can sit above it.
function Frame({ title, onBack, footer, children }) {
  return (
    <View style={styles.frame}>
      <View style={styles.header}>
        {onBack && (
          <IconButton
            icon={ChevronLeft}
            label="Back"
            onPress={onBack}
            style={styles.back}
          />
        )}
        <AppText
          variant="title"
          role="heading"
          maxFontSizeMultiplier={MAX_PINNED_TEXT_SCALE}
          style={styles.title}
        >
          {title}
        </AppText>
      </View>
      {children}
      {footer && <View style={styles.footer}>{footer}</View>}
    </View>
  );
}

export function Screen({ children, ...frame }) {
  return (
    <Frame {...frame}>
      <ScrollView
        automaticallyAdjustKeyboardInsets
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
    </Frame>
  );
}

/** Sets a short screen's content in the middle of the page. */
export const Centred = ({ children }) => (
  <View style={styles.centred}>{children}</View>
);

/** For lists that can grow long. The children stand above the first item. */
export function ListScreen({ items, renderItem, children, ...frame }) {
  return (
    <Frame {...frame}>
      <FlatList
        data={items}
        renderItem={({ item }) => renderItem(item)}
        ListHeaderComponent={<View style={styles.listHeader}>{children}</View>}
        contentContainerStyle={styles.content}
      />
    </Frame>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH_PT,
    alignSelf: 'center',
  },
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.lg,
  },
  back: { marginLeft: -space.md },
  title: { flex: 1 },
  content: {
    flexGrow: 1,
    padding: space.lg,
    paddingTop: space.xs,
    gap: space.md,
  },
  centred: { flexGrow: 1, justifyContent: 'center', gap: space.md },
  listHeader: { gap: space.md },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});
