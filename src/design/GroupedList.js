import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Divider from './Divider.js';
import SectionLabel from './SectionLabel.js';
import { RADII, SPACING } from './tokens.js';
import { useColors } from './useColors.js';

const SCROLL_ANCHORING = { disabled: true };

function flattenSections(sections) {
  return sections.flatMap(({ title, items }) => [
    ...(title ? [{ key: title, title }] : []),
    ...items.map((item, index) => ({
      key: item.id,
      item,
      isFirst: index === 0,
      isLast: index === items.length - 1,
    })),
  ]);
}

/**
 * A virtualised list that looks like labelled ListGroups. `sections` is `[{ title?, items }]`,
 * each item has an `id`, and `renderItem(item)` returns a ListItem. Other props go to FlashList.
 */
export default function GroupedList({ sections, renderItem, ...listProps }) {
  const colors = useColors();
  const rows = useMemo(() => flattenSections(sections), [sections]);

  function renderRow({ item: { title, item, isFirst, isLast } }) {
    if (title)
      return (
        <View style={styles.heading}>
          <SectionLabel>{title}</SectionLabel>
        </View>
      );
    const appearance = { backgroundColor: colors.surface, borderColor: colors.border };
    return (
      <View style={[styles.row, appearance, isFirst && styles.firstRow, isLast && styles.lastRow]}>
        {!isFirst && <Divider />}
        {renderItem(item)}
      </View>
    );
  }

  return (
    <FlashList
      data={rows}
      renderItem={renderRow}
      keyExtractor={(row) => row.key}
      getItemType={(row) => (row.title ? 'heading' : 'item')}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.xl },
  heading: { paddingTop: SPACING.md, paddingBottom: SPACING.sm },
  row: { borderLeftWidth: 1, borderRightWidth: 1, paddingHorizontal: 14 },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  lastRow: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
});
