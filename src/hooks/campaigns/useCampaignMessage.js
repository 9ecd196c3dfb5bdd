import { useMemo } from 'react';
import { BRAND_KIT } from '../../../functions/domain/brand/collections.js';
import { buildAudience } from '../../../functions/domain/campaigns/audience.js';
import { buildMessage } from '../../../functions/domain/campaigns/buildMessage.js';
import { CAMPAIGNS, SENDER_SETTINGS } from '../../../functions/domain/campaigns/collections.js';
import { findLongestNames } from '../../../functions/domain/campaigns/renderSms.js';
import { PUBLIC_PAGE } from '../../../functions/domain/page/collections.js';
import { CONTACT_COLLECTIONS } from '../contacts/useContactActions.js';
import { useContactList } from '../contacts/useContactLists.js';
import { useProfile } from '../useProfile.js';
import { useSingleton } from '../useRecords.js';

export const MESSAGE_COLLECTIONS = [
  CAMPAIGNS,
  SENDER_SETTINGS,
  PUBLIC_PAGE,
  BRAND_KIT,
  ...CONTACT_COLLECTIONS,
];

/** Returns the `message` of `campaign`, and its `audience` as this device knows it. */
export function useCampaignMessage(campaign) {
  const profile = useProfile();
  const [page] = useSingleton(PUBLIC_PAGE);
  const [brandKit] = useSingleton(BRAND_KIT);
  const [senderSettings] = useSingleton(SENDER_SETTINGS);
  const list = useContactList(campaign.list_id);
  const { channel, scope } = campaign;
  const { role } = profile;
  // Typing changes none of these, so a keystroke costs the same for any list size.
  const audience = useMemo(() => {
    const { recipients, exclusionCounts } = buildAudience({
      contacts: list?.members ?? [],
      campaign: { channel, scope },
      role,
    });
    return {
      list,
      recipients,
      exclusionCounts,
      longestNames: channel === 'sms' ? findLongestNames(recipients) : [],
    };
  }, [list, channel, scope, role]);
  return {
    audience,
    message: buildMessage({ campaign, profile, page, brandKit, senderSettings }),
  };
}
