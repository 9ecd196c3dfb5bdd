import { useNavigation } from '@react-navigation/native';
import { getCampaignTitle } from '../../../functions/domain/campaigns/campaignTitle.js';
import { getEventIcon } from '../../data/eventIcons.js';
import ListItem from '../../design/ListItem.js';
import { useCampaignNavigation } from '../../hooks/campaigns/useCampaignNavigation.js';
import { useScope } from '../../hooks/useScope.js';
import { formatEventTime } from '../../i18n/formatEventTime.js';
import { strings } from '../../i18n/strings.js';

const text = strings.calendar;
const joinDetails = (details) => details.filter(Boolean).join(' · ');

export default function CalendarEntryItem({ entry, timeZone }) {
  const navigation = useNavigation();
  const { openCampaign } = useCampaignNavigation();
  const { scopes } = useScope();
  const time = formatEventTime(entry, timeZone);
  const { campaign } = entry;

  if (campaign) {
    return (
      <ListItem
        icon={campaign.channel === 'sms' ? 'chatbubble-outline' : 'mail-outline'}
        title={getCampaignTitle(campaign)}
        subtitle={joinDetails([
          time,
          text.campaignChannels[campaign.channel],
          text.campaignStatuses[campaign.status],
        ])}
        numberOfLines={2}
        onPress={() => openCampaign(campaign)}
      />
    );
  }
  return (
    <ListItem
      icon={getEventIcon(entry.type)}
      title={entry.title}
      subtitle={joinDetails([
        time,
        entry.location,
        scopes.length > 1 && strings.roles.scopes[entry.scope],
        entry.is_public && text.public,
      ])}
      onPress={() => navigation.navigate('EventEditor', { eventId: entry.id })}
    />
  );
}
