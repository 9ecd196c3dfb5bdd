import { StyleSheet, View } from 'react-native';
import AppText from './AppText.js';
import Touchable from './Touchable.js';
import { RADII, SIZES, SPACING } from './tokens.js';
import { useColors } from './useColors.js';

/** `options` is `[{ value, label }]`. Segments wrap when large text leaves no room. */
export default function SegmentedControl({ options, value, onChange }) {
  const colors = useColors();
  return (
    <View role="tablist" style={[styles.track, { backgroundColor: colors.surfaceMuted }]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            label={option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && { backgroundColor: colors.surface }]}>
              <AppText variant="label" color={isSelected ? 'text' : 'textSecondary'}>
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: RADII.control },
  target: { flexGrow: 1, minHeight: SIZES.touchTarget, padding: 3 },
  segment: {
    flexGrow: 1,
    borderRadius: RADII.small,
    paddingHorizontal: SPACING.xs,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
