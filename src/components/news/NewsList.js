import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../design/tokens.js';

const SCROLL_ANCHORING = { disabled: true };

/** A virtualised list of cards with pull-to-refresh. `refresh` comes from useNewsRefresh. */
export default function NewsList({ items, renderCard, refresh, header, emptyView }) {
  return (
    <FlashList
      data={items}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => <View style={styles.card}>{renderCard(item, index)}</View>}
      ListHeaderComponent={header ? <View style={styles.card}>{header}</View> : null}
      ListEmptyComponent={emptyView}
      refreshing={refresh.isPulling}
      onRefresh={refresh.requestRefresh}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  card: { paddingBottom: SPACING.md },
});
