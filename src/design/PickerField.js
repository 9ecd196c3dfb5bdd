import { StyleSheet } from 'react-native';
import AppText from './AppText.js';
import FieldFrame, { getFieldBoxStyle } from './FieldFrame.js';
import Icon from './Icon.js';
import Row from './Row.js';
import Touchable from './Touchable.js';
import { SPACING } from './tokens.js';
import { useColors } from './useColors.js';

/** A field that shows `text` and opens a picker. `accessory` is a control beside it. */
export default function PickerField({
  label,
  text,
  placeholder,
  icon,
  hint,
  error,
  accessory,
  onPress,
}) {
  const boxStyle = getFieldBoxStyle(useColors(), { hasError: Boolean(error) });
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Row gap="xs">
        <Touchable
          label={`${label}: ${text ?? placeholder}`}
          onPress={onPress}
          style={[boxStyle, styles.box]}
        >
          <AppText color={text ? 'text' : 'textPlaceholder'} style={styles.text}>
            {text ?? placeholder}
          </AppText>
          <Icon name={icon} color="textSecondary" />
        </Touchable>
        {accessory}
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  text: { flex: 1, paddingVertical: SPACING.sm },
});
