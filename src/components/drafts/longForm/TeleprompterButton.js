import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet } from 'react-native';
import Touchable from '../../../design/Touchable.js';
import { RADII, SIZES, THEMES } from '../../../design/tokens.js';

const colors = THEMES.dark;

/** A round icon button in the dark theme, whatever the app's appearance. */
export default function TeleprompterButton({ icon, isPrimary = false, onPress, ...props }) {
  return (
    <Touchable
      style={[styles.button, isPrimary && styles.primary]}
      onPress={() => onPress()}
      {...props}
    >
      <Ionicons
        aria-hidden
        name={icon}
        size={isPrimary ? 32 : SIZES.icon}
        color={isPrimary ? colors.onPrimary : colors.text}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceMuted,
  },
  primary: { width: 68, height: 68, backgroundColor: colors.primary },
});
