import { StyleSheet, View } from 'react-native';
import AppText from '../../design/AppText.js';
import { RADII, SPACING, TONES, TYPOGRAPHY } from '../../design/tokens.js';
import { useColors } from '../../design/useColors.js';

/** A labelled piece of writing. `minLines` keeps the height steady while `text` changes. */
export default function Excerpt({ label, text, tone = 'neutral', minLines = 1, ...textProps }) {
  const { foreground, background } = TONES[tone];
  return (
    <View style={[styles.excerpt, { backgroundColor: useColors()[background] }]}>
      <AppText variant="overline" color={foreground}>
        {label}
      </AppText>
      <AppText style={{ minHeight: minLines * TYPOGRAPHY.body.lineHeight }} {...textProps}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  excerpt: { borderRadius: RADII.small, padding: SPACING.md, gap: SPACING.xs },
});
