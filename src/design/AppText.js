import { Text } from 'react-native';
import { TYPOGRAPHY } from './tokens.js';
import { useColors } from './useColors.js';

// Large styles grow less with the system's text size, as the platforms' own titles do.
const MAX_FONT_SCALES = { display: 1.3, title: 1.5 };

/** `variant` names an entry of TYPOGRAPHY and `color` a theme colour. */
export default function AppText({ variant = 'body', color = 'text', align, style, ...props }) {
  const colors = useColors();
  return (
    <Text
      role={variant === 'title' ? 'heading' : undefined}
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      style={[
        TYPOGRAPHY[variant],
        { color: colors[color], textAlign: align, flexShrink: 1 },
        style,
      ]}
      {...props}
    />
  );
}
