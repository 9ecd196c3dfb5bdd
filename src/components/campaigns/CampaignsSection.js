import { orderBy } from 'es-toolkit/array';
import { useMemo } from 'react';
import { getCampaignTitle } from '../../../functions/domain/campaigns/campaignTitle.js';
import { CAMPAIGNS } from '../../../functions/domain/campaigns/collections.js';
import { CONTACT_LISTS } from '../../../functions/domain/contacts/collections.js';
import GroupedList from '../../design/GroupedList.js';
import ListItem from '../../design/ListItem.js';
import StatusView from '../../design/StatusView.js';
import { useCampaignNavigation } from '../../hooks/campaigns/useCampaignNavigation.js';
import { useNow } from '../../hooks/useNow.js';
import { useProfile } from '../../hooks/useProfile.js';
import { useRecords } from '../../hooks/useRecords.js';
import { formatInstant } from '../../i18n/format.js';
import { formatElapsedTime } from '../../i18n/formatElapsedTime.js';
import { strings } from '../../i18n/strings.js';

const text = strings.campaigns;
const CHANNEL_ICONS = { email: 'mail-outline', sms: 'chatbubble-outline' };

function buildSections(campaigns) {
  const getTime = (campaign) =>
    campaign.finished_at ?? campaign.scheduled_at ?? campaign.updated_at;
  return Object.entries(text.groups)
    .map(([status, title]) => {
      const items = campaigns.filter((campaign) => campaign.status === status);
      return { title, items: orderBy(items, [getTime], [status === 'scheduled' ? 'asc' : 'desc']) };
    })
    .filter(({ items }) => items.length > 0);
}

function describeState(campaign, { now, timeZone }) {
  if (campaign.hold_reason) return text.item.held;
  if (campaign.status === 'draft')
    return text.item.edited(formatElapsedTime(campaign.updated_at, now));
  if (campaign.status === 'scheduled')
    return formatInstant(campaign.scheduled_at, 'dateTime', timeZone);
  const sentText = text.item.sentCount(campaign.sent_count, campaign.recipient_count);
  return campaign.finished_at
    ? `${sentText} · ${formatElapsedTime(campaign.finished_at, now)}`
    : sentText;
}

export default function CampaignsSection({ onAdd }) {
  const campaigns = useRecords(CAMPAIGNS);
  const lists = useRecords(CONTACT_LISTS);
  const time = { now: useNow(), timeZone: useProfile().time_zone };
  const { openCampaign } = useCampaignNavigation();
  const sections = useMemo(() => buildSections(campaigns), [campaigns]);
  const getListName = (campaign) =>
    lists.find(({ id }) => id === campaign.list_id)?.name ?? text.item.noList;

  if (sections.length === 0)
    return (
      <StatusView
        icon="paper-plane-outline"
        {...text.empty}
        actionLabel={text.create}
        onAction={onAdd}
      />
    );
  return (
    <GroupedList
      sections={sections}
      renderItem={(campaign) => (
        <ListItem
          icon={CHANNEL_ICONS[campaign.channel]}
          tone={campaign.hold_reason || campaign.status === 'failed' ? 'warning' : 'primary'}
          title={getCampaignTitle(campaign) || text.untitled}
          subtitle={`${getListName(campaign)} · ${describeState(campaign, time)}`}
          numberOfLines={2}
          onPress={() => openCampaign(campaign)}
        />
      )}
    />
  );
}
