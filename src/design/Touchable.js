import { Pressable } from 'react-native';
import { OPACITIES } from './tokens.js';

/** The base of every tappable control: a role, a disabled state and press feedback. */
export default function Touchable({ role = 'button', label, isDisabled = false, style, ...props }) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={isDisabled}
      style={({ pressed }) => [
        style,
        pressed && { opacity: OPACITIES.pressed },
        isDisabled && { opacity: OPACITIES.disabled },
      ]}
      {...props}
    />
  );
}
