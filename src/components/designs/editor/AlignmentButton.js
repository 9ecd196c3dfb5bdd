import { StyleSheet, View } from 'react-native';
import Touchable from '../../../design/Touchable.js';
import { RADII, SIZES, SPACING } from '../../../design/tokens.js';
import { useColors } from '../../../design/useColors.js';
import { strings } from '../../../i18n/strings.js';

const BAR_WIDTHS = [22, 12, 18];
const FLEX_ALIGNMENTS = { left: 'flex-start', center: 'center', right: 'flex-end' };

/** Draws its own icon, because Ionicons has none for text alignment. */
export default function AlignmentButton({ align, isSelected, onPress }) {
  const colors = useColors();
  const backgroundColor = isSelected ? colors.primary : colors.text;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={strings.designs.text.alignments[align]}
      onPress={() => onPress()}
      style={[
        styles.button,
        { alignItems: FLEX_ALIGNMENTS[align] },
        isSelected && { backgroundColor: colors.primaryContainer },
      ]}
    >
      {BAR_WIDTHS.map((width) => (
        <View key={width} style={[styles.bar, { width, backgroundColor }]} />
      ))}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    padding: 13,
    gap: SPACING.xs,
    borderRadius: RADII.control,
    justifyContent: 'center',
  },
  bar: { height: 2, borderRadius: 1 },
});
