import { StyleSheet, View } from 'react-native';
import Touchable from './Touchable.js';
import { RADII, SPACING } from './tokens.js';
import { useColors } from './useColors.js';

const VARIANT_STYLES = {
  default: (colors) => ({ backgroundColor: colors.surface, borderColor: colors.border }),
  primary: (colors) => ({ backgroundColor: colors.primary, borderColor: colors.primary }),
  suggestion: (colors) => ({ borderColor: colors.borderStrong, borderStyle: 'dashed' }),
  selected: (colors) => ({ backgroundColor: colors.primaryContainer, borderColor: colors.primary }),
  error: (colors) => ({ backgroundColor: colors.surface, borderColor: colors.error }),
};

/** With `onPress` the whole card is one control, so it must not contain another. */
export default function Card({ variant = 'default', style, ...props }) {
  const Container = props.onPress ? Touchable : View;
  const isEmphasized = variant === 'selected' || variant === 'error';
  const variantStyle = VARIANT_STYLES[variant](useColors());
  return (
    <Container
      style={[styles.card, isEmphasized && styles.emphasized, variantStyle, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.card, borderWidth: 1, padding: 14, gap: SPACING.sm },
  emphasized: { borderWidth: 2, padding: 13 },
});
