import { StyleSheet, Text, TextInput, View } from 'react-native';
import AppText from './AppText.js';
import { TONES, TYPOGRAPHY } from './tokens.js';
import { useColors } from './useColors.js';
import { useLengthLimit } from './useLengthLimit.js';

const NO_HIGHLIGHTS = [];

function renderHighlights({ text, highlights, colors }) {
  const nodes = [];
  let offset = 0;
  for (const { start, end, tone } of highlights) {
    if (start < offset) continue;
    const style = { backgroundColor: colors[TONES[tone].background] };
    nodes.push(
      text.slice(offset, start),
      <Text key={nodes.length} style={style}>
        {text.slice(start, end)}
      </Text>,
    );
    offset = end;
  }
  // The final space gives a trailing empty line its height.
  return [...nodes, `${text.slice(offset)} `];
}

/**
 * A borderless multi-line input that grows with its text. An invisible copy of the text behind the
 * input sets the height and draws `highlights`: `[{ start, end, tone }]` in ascending order.
 */
export default function TextArea({
  label,
  value,
  onChangeText,
  maxLength,
  highlights = NO_HIGHLIGHTS,
  variant = 'body',
  minLines = 3,
  ...inputProps
}) {
  const colors = useColors();
  const handleChangeText = useLengthLimit({ value, maxLength, onChangeText });

  return (
    <View style={{ minHeight: minLines * TYPOGRAPHY[variant].lineHeight }}>
      <AppText aria-hidden variant={variant} textBreakStrategy="simple" style={styles.hiddenText}>
        {renderHighlights({
          text: value || (inputProps.placeholder ?? ''),
          highlights,
          colors,
        })}
      </AppText>
      <TextInput
        aria-label={label}
        multiline
        scrollEnabled={false}
        textBreakStrategy="simple"
        maxFontSizeMultiplier={2}
        value={value}
        onChangeText={handleChangeText}
        placeholderTextColor={colors.textPlaceholder}
        cursorColor={colors.primary}
        style={[TYPOGRAPHY[variant], StyleSheet.absoluteFill, styles.input, { color: colors.text }]}
        {...inputProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  hiddenText: { color: 'transparent' },
  input: {
    padding: 0,
    paddingTop: 0,
    textAlignVertical: 'top',
    overflow: 'hidden',
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
