import Ionicons from '@expo/vector-icons/Ionicons';

export default function IconContent({ element: { name, color, frame }, scale }) {
  const size = frame.width * scale;
  return (
    <Ionicons
      name={name}
      color={color}
      size={size}
      allowFontScaling={false}
      style={{ lineHeight: size }}
    />
  );
}
