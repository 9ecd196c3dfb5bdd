import { View } from 'react-native';
import { SPACING } from './tokens.js';

/** A horizontal layout. `gap` names an entry of SPACING. */
export default function Row({
  gap = 'sm',
  align = 'center',
  justify,
  wrap,
  flex,
  style,
  ...props
}) {
  const layout = {
    flexDirection: 'row',
    alignItems: align,
    justifyContent: justify,
    flexWrap: wrap ? 'wrap' : 'nowrap',
    gap: SPACING[gap],
    flex,
  };
  return <View style={[layout, style]} {...props} />;
}
