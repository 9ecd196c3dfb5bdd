import { ActivityIndicator, StyleSheet } from 'react-native';
import AppText from '../../../design/AppText.js';
import Icon from '../../../design/Icon.js';
import Touchable from '../../../design/Touchable.js';
import { RADII, SIZES } from '../../../design/tokens.js';
import { useColors } from '../../../design/useColors.js';

/** An icon above a label. Like a tab bar's, the label grows little with the system's text size. */
export default function ToolButton({ icon, label, isActive, isLoading, onPress }) {
  const { primary, primaryContainer: backgroundColor } = useColors();
  const color = isActive ? 'primary' : 'text';
  return (
    <Touchable
      label={label}
      aria-expanded={isActive}
      aria-busy={isLoading}
      onPress={() => !isLoading && onPress()}
      style={[styles.button, isActive && { backgroundColor }]}
    >
      {isLoading ? (
        <ActivityIndicator color={primary} aria-hidden />
      ) : (
        <Icon name={icon} color={color} />
      )}
      <AppText variant="captionStrong" color={color} numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.button,
    borderRadius: RADII.small,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
