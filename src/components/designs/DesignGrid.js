import { FlashList } from '@shopify/flash-list';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACING } from '../../design/tokens.js';

const MIN_COLUMN_WIDTH = 220;
// From this text scale, a name no longer fits under a half-width thumbnail.
const SINGLE_COLUMN_FONT_SCALE = 1.5;
// A thumbnail is a whole design, so only about one row is drawn ahead of the viewport.
const DRAW_DISTANCE = 120;
const CELL_PADDING = SPACING.md / 2;
const LIST_PADDING = SPACING.lg - CELL_PADDING;

/** A virtualised grid. `renderCell(item, width)` draws one cell. */
export default function DesignGrid({ renderCell, minColumnCount = 2, ...listProps }) {
  const { width, fontScale } = useWindowDimensions();
  const listWidth = width - 2 * LIST_PADDING;
  const columnCount = Math.max(
    fontScale < SINGLE_COLUMN_FONT_SCALE ? minColumnCount : 1,
    Math.floor(listWidth / MIN_COLUMN_WIDTH),
  );
  const cellWidth = listWidth / columnCount - 2 * CELL_PADDING;
  return (
    <FlashList
      numColumns={columnCount}
      drawDistance={DRAW_DISTANCE}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.list}
      ListHeaderComponentStyle={styles.cell}
      renderItem={({ item }) => <View style={styles.cell}>{renderCell(item, cellWidth)}</View>}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: LIST_PADDING, paddingBottom: SPACING.xl },
  cell: { padding: CELL_PADDING },
});
