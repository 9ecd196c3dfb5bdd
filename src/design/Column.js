import { View } from 'react-native';
import { SPACING } from './tokens.js';

/** A vertical layout. `gap` names an entry of SPACING, or is 'none'. */
export default function Column({ gap = 'md', align, justify, flex, style, ...props }) {
  const layout = { gap: SPACING[gap], alignItems: align, justifyContent: justify, flex };
  return <View style={[layout, style]} {...props} />;
}
