import { StyleSheet, Text } from 'react-native';
import { ALIGNMENT_RATIOS } from '../../../../functions/domain/designs/geometry.js';
import { FONT_METRICS } from '../../../../functions/domain/designs/text/fontMetrics.js';
import { getFrameStyle } from './getFrameStyle.js';

// Taller than any brand font's own line, because iOS clips glyphs in a tighter one.
const LINE_BOX_EM = 1.7;

/** One line, with its capitals centred vertically in `frame`. It never wraps. */
export default function TextLine({ text, frame, font, fontSize, color, align = 'center', scale }) {
  const { ascent, descent, capHeight } = FONT_METRICS[font.fontFamily];
  const baselineY = frame.y + (frame.height + capHeight * fontSize) / 2;
  // Spare width absorbs the difference between measured widths and the platform's shaping.
  const spareWidth = frame.width + fontSize;
  const lineBox = {
    x: frame.x - spareWidth * ALIGNMENT_RATIOS[align],
    y: baselineY - ((LINE_BOX_EM + ascent - descent) / 2) * fontSize,
    width: frame.width + spareWidth,
    height: LINE_BOX_EM * fontSize,
  };
  const typography = {
    color,
    fontFamily: font.fontFamily,
    fontSize: fontSize * scale,
    lineHeight: lineBox.height * scale,
    letterSpacing: (font.tracking ?? 0) * fontSize * scale,
    textAlign: align,
  };
  return (
    <Text allowFontScaling={false} style={[styles.line, getFrameStyle(lineBox, scale), typography]}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  line: { includeFontPadding: false, pointerEvents: 'none', userSelect: 'none' },
});
