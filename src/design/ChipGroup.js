import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACING } from './tokens.js';

/** Chips that wrap or, with `isScrollable`, scroll sideways to the screen's edges. */
export default function ChipGroup({ isScrollable = false, children }) {
  if (!isScrollable) return <View style={styles.wrapping}>{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  wrapping: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  scroller: { marginHorizontal: -SPACING.lg, flexGrow: 0, flexShrink: 0 },
  content: { paddingHorizontal: SPACING.lg, gap: SPACING.sm },
});
