import { StyleSheet, View } from 'react-native';
import AppText from './AppText.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';
import { RADII, SIZES, SPACING } from './tokens.js';
import { useColors } from './useColors.js';

/** A toggle when `isSelected` is a boolean, and a button otherwise. */
export default function Chip({
  label,
  accessibilityLabel = label,
  icon,
  isSelected,
  isSuggestion = false,
  onPress,
  ...props
}) {
  const colors = useColors();
  const foreground = isSelected ? 'onPrimary' : 'text';
  const appearance =
    isSuggestion && !isSelected
      ? [styles.suggestion, { borderColor: colors.borderStrong }]
      : { backgroundColor: isSelected ? colors.primary : colors.surfaceMuted };
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      label={accessibilityLabel}
      style={styles.target}
      onPress={() => onPress()}
      {...props}
    >
      <View style={[styles.chip, appearance]}>
        {icon && <Icon name={icon} color={foreground} size={16} />}
        <AppText variant="label" color={foreground}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: SIZES.touchTarget,
    maxWidth: '100%',
    paddingVertical: SPACING.xs,
    justifyContent: 'center',
  },
  chip: {
    minHeight: 38,
    minWidth: SIZES.touchTarget,
    paddingHorizontal: 14,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  suggestion: { borderWidth: 1, borderStyle: 'dashed' },
});
