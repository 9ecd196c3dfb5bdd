import AppText from '../../design/AppText.js';
import Icon from '../../design/Icon.js';
import Row from '../../design/Row.js';

/** Says why the control beside it is disabled. Renders nothing without a `reason`. */
export default function DisabledReason({ reason }) {
  if (!reason) return null;
  return (
    <Row gap="xs" align="flex-start">
      <Icon name="information-circle-outline" color="warning" size={18} />
      <AppText variant="captionStrong" color="warning" aria-live="polite">
        {reason}
      </AppText>
    </Row>
  );
}
