import AppText from '../../design/AppText.js';
import Icon from '../../design/Icon.js';
import Row from '../../design/Row.js';

/** A statement that holds or, with `isWarning`, one that needs attention. */
export default function CheckLine({ text, isWarning = false, ...textProps }) {
  return (
    <Row align="flex-start">
      <Icon
        name={isWarning ? 'alert-circle' : 'checkmark-circle'}
        color={isWarning ? 'warning' : 'success'}
      />
      <AppText {...textProps}>{text}</AppText>
    </Row>
  );
}
