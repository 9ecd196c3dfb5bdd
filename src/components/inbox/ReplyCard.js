import AppText from '../../design/AppText.js';
import Badge from '../../design/Badge.js';
import Card from '../../design/Card.js';
import Row from '../../design/Row.js';
import { SPACING } from '../../design/tokens.js';
import { formatInstant } from '../../i18n/format.js';
import { strings } from '../../i18n/strings.js';

const STATUS_BADGES = {
  sent: { tone: 'primary', icon: 'checkmark' },
  unconfirmed: { tone: 'warning', icon: 'help' },
};

export default function ReplyCard({ reply }) {
  return (
    <Card style={{ marginLeft: SPACING.xl }}>
      <Row justify="space-between" wrap>
        <AppText variant="captionStrong" color="textSecondary">
          {strings.inbox.reply.sentAt(formatInstant(reply.sent_at, 'dateTime'))}
        </AppText>
        <Badge
          label={strings.inbox.reply.statuses[reply.status]}
          {...STATUS_BADGES[reply.status]}
        />
      </Row>
      <AppText selectable>{reply.text}</AppText>
    </Card>
  );
}
