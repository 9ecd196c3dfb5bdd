import Ionicons from '@expo/vector-icons/Ionicons';
import { SIZES } from './tokens.js';
import { useColors } from './useColors.js';

/** A decorative icon; the control or text beside it carries the meaning. */
export default function Icon({ name, color = 'text', size = SIZES.icon }) {
  return <Ionicons name={name} size={size} color={useColors()[color]} aria-hidden />;
}
