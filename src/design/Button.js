import { ActivityIndicator, StyleSheet } from 'react-native';
import AppText from './AppText.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';
import { RADII, SIZES, SPACING } from './tokens.js';
import { useColors } from './useColors.js';

const VARIANTS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'surfaceMuted', foreground: 'text' },
  destructive: { background: 'errorContainer', foreground: 'error' },
  text: { background: null, foreground: 'primary' },
};

/** `onPress` receives no arguments. With `grow`, buttons in a wrapping Row share its width. */
export default function Button({
  label,
  accessibilityLabel = label,
  icon,
  variant = 'primary',
  isCompact = false,
  isLoading = false,
  isDisabled = false,
  grow = false,
  onPress,
}) {
  const colors = useColors();
  const { background, foreground } = VARIANTS[variant];
  return (
    <Touchable
      label={accessibilityLabel}
      aria-busy={isLoading}
      isDisabled={isDisabled}
      onPress={() => !isLoading && onPress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        grow && styles.grow,
        background && { backgroundColor: colors[background] },
      ]}
    >
      {isLoading && <ActivityIndicator color={colors[foreground]} aria-hidden />}
      {icon && !isLoading && <Icon name={icon} color={foreground} size={isCompact ? 18 : 20} />}
      <AppText variant={isCompact ? 'label' : 'bodyStrong'} color={foreground} align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.button,
    maxWidth: '100%',
    borderRadius: RADII.control,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  compact: { minHeight: SIZES.touchTarget, paddingHorizontal: SPACING.md, gap: 6 },
  grow: { flexGrow: 1 },
});
