import { View } from 'react-native';
import { useColors } from '../../design/useColors.js';

/** A decorative disc. Its border keeps a colour that matches the surface visible. */
export default function ColorSwatch({ color, size = 40 }) {
  const borderColor = useColors().borderStrong;
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size / 2,
        backgroundColor: color,
        borderColor,
        borderWidth: 0.5,
      }}
    />
  );
}
