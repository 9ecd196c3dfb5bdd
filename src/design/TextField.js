import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { formatNumber } from '../i18n/format.js';
import FieldFrame, { getFieldBoxStyle } from './FieldFrame.js';
import Row from './Row.js';
import TextArea from './TextArea.js';
import { SIZES, SPACING, TYPOGRAPHY } from './tokens.js';
import { useColors } from './useColors.js';
import { useLengthLimit } from './useLengthLimit.js';

const COUNTER_THRESHOLD = 0.8;

/** A labelled input. `leading` and `trailing` sit inside a single-line field's box. */
export default function TextField({
  label,
  isLabelHidden = false,
  value,
  onChangeText,
  maxLength,
  hint,
  error,
  multiline = false,
  leading,
  trailing,
  inputStyle,
  onBlur,
  ...inputProps
}) {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const handleChangeText = useLengthLimit({ value, maxLength, onChangeText });
  const isNearLimit = value.length > maxLength * COUNTER_THRESHOLD;
  const counter = isNearLimit ? `${formatNumber(value.length)} / ${formatNumber(maxLength)}` : null;
  const boxStyle = getFieldBoxStyle(colors, { hasError: Boolean(error), isFocused });
  const controlProps = {
    value,
    onChangeText: handleChangeText,
    onFocus: () => setIsFocused(true),
    onBlur() {
      setIsFocused(false);
      onBlur?.();
    },
  };

  return (
    <FieldFrame label={isLabelHidden ? null : label} hint={hint} error={error} counter={counter}>
      {multiline ? (
        <View style={[boxStyle, styles.multilineBox]}>
          <TextArea label={label} {...controlProps} {...inputProps} />
        </View>
      ) : (
        <Row style={boxStyle}>
          {leading}
          <TextInput
            aria-label={label}
            maxFontSizeMultiplier={2}
            placeholderTextColor={colors.textPlaceholder}
            cursorColor={colors.primary}
            style={[styles.input, { color: colors.text }, inputStyle]}
            {...controlProps}
            {...inputProps}
          />
          {trailing}
        </Row>
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  multilineBox: { paddingVertical: SPACING.md },
  // A lineHeight would shift single-line text off centre on iOS.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.touchTarget,
    fontFamily: TYPOGRAPHY.body.fontFamily,
    fontSize: TYPOGRAPHY.body.fontSize,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
