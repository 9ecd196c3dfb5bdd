import AppText from '../../design/AppText.js';
import Button from '../../design/Button.js';
import Card from '../../design/Card.js';
import Column from '../../design/Column.js';
import Row from '../../design/Row.js';
import Toggle from '../../design/Toggle.js';
import { SIZES } from '../../design/tokens.js';
import { useNotificationPreference } from '../../hooks/notifications/useNotificationSettings.js';
import { strings } from '../../i18n/strings.js';

const text = strings.notifications;

/** One type's toggles. `permissionAction`, `{ label, onPress }`, stands in for the push toggle. */
export default function PreferenceCard({ type, permissionAction }) {
  const [preference, updatePreference] = useNotificationPreference(type);
  const { title, subtitle } = text.types[type];

  const renderToggle = (channel) => (
    <Row style={{ minHeight: SIZES.touchTarget }}>
      <Toggle
        label={text.toggleLabel(title, text.channels[channel])}
        value={preference[channel]}
        onChange={(value) => updatePreference({ [channel]: value })}
      />
      <AppText variant="label" aria-hidden>
        {text.channels[channel]}
      </AppText>
    </Row>
  );

  return (
    <Card style={{ gap: 0, paddingBottom: 2 }}>
      <Column gap="none">
        <AppText role="heading" variant="bodyStrong">
          {title}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {subtitle}
        </AppText>
      </Column>
      <Row wrap gap="xl" style={{ rowGap: 0 }}>
        {permissionAction ? (
          <Button isCompact variant="text" icon="notifications-off-outline" {...permissionAction} />
        ) : (
          renderToggle('push')
        )}
        {renderToggle('email')}
      </Row>
    </Card>
  );
}
