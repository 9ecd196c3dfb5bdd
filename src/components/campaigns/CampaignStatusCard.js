import { getCampaignTitle } from '../../../functions/domain/campaigns/campaignTitle.js';
import { countFinishedDeliveries } from '../../../functions/domain/campaigns/deliveryStatus.js';
import { CONTACT_LISTS } from '../../../functions/domain/contacts/collections.js';
import AppText from '../../design/AppText.js';
import Badge from '../../design/Badge.js';
import Card from '../../design/Card.js';
import ProgressBar from '../../design/ProgressBar.js';
import Row from '../../design/Row.js';
import { useProfile } from '../../hooks/useProfile.js';
import { useRecord } from '../../hooks/useRecords.js';
import { formatInstant, formatNumber } from '../../i18n/format.js';
import { strings } from '../../i18n/strings.js';

const text = strings.campaigns.report;
const BADGES = {
  scheduled: { icon: 'time-outline' },
  sending: { icon: 'paper-plane' },
  stopping: { icon: 'stop', tone: 'warning' },
  stopped: { icon: 'stop', tone: 'warning' },
  sent: { icon: 'checkmark' },
  failed: { icon: 'alert-circle', tone: 'error' },
};

function getDisplayStatus({ status, is_stopped, stopped_count }) {
  if (status === 'sending') return is_stopped ? 'stopping' : status;
  return stopped_count > 0 ? 'stopped' : status;
}

function describeDetails(campaign, formatTime) {
  if (campaign.status === 'scheduled') return text.recipients(campaign.recipient_count);
  if (campaign.status === 'failed') return text.failedMessage;
  if (campaign.finished_at) return formatTime(campaign.finished_at);
  return campaign.resumes_at ? text.resumes(formatTime(campaign.resumes_at)) : text.background;
}

export default function CampaignStatusCard({ campaign }) {
  const list = useRecord(CONTACT_LISTS, campaign.list_id);
  const timeZone = useProfile().time_zone;
  const formatTime = (instant) => formatInstant(instant, 'dateTime', timeZone);
  const status = getDisplayStatus(campaign);
  return (
    <Card>
      <Row>
        <Badge label={text.statuses[status]} {...BADGES[status]} />
      </Row>
      <AppText variant="heading">{getCampaignTitle(campaign)}</AppText>
      {list && (
        <AppText variant="caption" color="textSecondary">
          {text.listLine(list.name)}
        </AppText>
      )}
      {status === 'scheduled' ? (
        <AppText variant="title">{formatTime(campaign.scheduled_at)}</AppText>
      ) : (
        <>
          <Row wrap align="baseline">
            <AppText variant="display">{formatNumber(campaign.sent_count)}</AppText>
            <AppText color="textSecondary">{text.sentOf(campaign.recipient_count)}</AppText>
          </Row>
          <ProgressBar
            label={text.progress}
            value={campaign.finished_at ? campaign.sent_count : countFinishedDeliveries(campaign)}
            max={campaign.recipient_count}
          />
        </>
      )}
      <AppText variant="caption" color="textSecondary">
        {describeDetails(campaign, formatTime)}
      </AppText>
    </Card>
  );
}
