import { useNavigation } from '@react-navigation/native';
import { INBOX_MESSAGES } from '../../../functions/domain/inbox/collections.js';
import { listMessagesByStatus } from '../../../functions/domain/inbox/listMessages.js';
import { formatWebUrl } from '../../../functions/domain/page/webUrl.js';
import AppText from '../../design/AppText.js';
import Badge from '../../design/Badge.js';
import Button from '../../design/Button.js';
import Card from '../../design/Card.js';
import Column from '../../design/Column.js';
import Row from '../../design/Row.js';
import { useSnackbar } from '../../design/SnackbarProvider.js';
import Touchable from '../../design/Touchable.js';
import { usePageAddress } from '../../hooks/page/usePageAddress.js';
import { useActionGuard } from '../../hooks/useActionGuard.js';
import { useProfile } from '../../hooks/useProfile.js';
import { useRecords } from '../../hooks/useRecords.js';
import { useTextActions } from '../../hooks/useTextActions.js';
import { strings } from '../../i18n/strings.js';
import ProfileAvatar from '../assets/ProfileAvatar.js';

const STATUS_BADGES = {
  published: { tone: 'primary', icon: 'radio-button-on' },
  draft: { tone: 'neutral' },
};

export default function PageStatusCard({ status }) {
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const profile = useProfile();
  const { url } = usePageAddress();
  const { shareText, openUrl } = useTextActions();
  const { guardAction } = useActionGuard({ kind: 'publish' });
  const openMessages = listMessagesByStatus(useRecords(INBOX_MESSAGES), 'open');
  const isPublished = status === 'published';

  const openAddress = () => (isPublished ? openUrl(url) : navigation.navigate('PageAddress'));
  const offerReview = () =>
    showSnackbar({
      message: strings.page.publishFirst,
      actionLabel: strings.page.reviewChanges,
      onAction: () => navigation.navigate('PageReview'),
    });
  const shareLink = () => (isPublished ? shareText(url) : offerReview());
  const buttons = [
    { icon: 'share-outline', label: strings.common.share, onPress: () => guardAction(shareLink) },
    {
      icon: 'qr-code-outline',
      label: strings.page.qrCode.title,
      onPress: () => navigation.navigate('PageQrCode'),
    },
    {
      icon: 'mail-outline',
      label: strings.inbox.titleWithCount(openMessages.length),
      onPress: () => navigation.navigate('Inbox'),
    },
  ];

  return (
    <Card>
      <Column>
        <Touchable role="link" onPress={openAddress}>
          <Row gap="md">
            <ProfileAvatar size={52} />
            <Column gap="none" flex={1}>
              <Row justify="space-between" gap="xs" wrap>
                <AppText variant="heading">{profile.display_name}</AppText>
                <Badge label={strings.page.statuses[status]} {...STATUS_BADGES[status]} />
              </Row>
              <AppText
                variant="label"
                color={isPublished ? 'primary' : 'textSecondary'}
                numberOfLines={1}
                ellipsizeMode="middle"
              >
                {formatWebUrl(url)}
              </AppText>
            </Column>
          </Row>
        </Touchable>
        <Row wrap>
          {buttons.map((buttonProps) => (
            <Button key={buttonProps.icon} grow isCompact variant="secondary" {...buttonProps} />
          ))}
        </Row>
      </Column>
    </Card>
  );
}
