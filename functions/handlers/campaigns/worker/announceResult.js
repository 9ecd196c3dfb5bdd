import { getCampaignTitle } from '../../../domain/campaigns/campaignTitle.js';
import { notifyOwner } from '../../notifications/notifyOwner.js';

const HOLD_TEXTS = {
  overdue:
    'It couldn’t go out within six hours of its time. Check that it still makes sense, then send it.',
  daily_limit: 'It would have passed your daily sending limit.',
  no_recipients: 'Nobody on its list can get it.',
};

function describeResult(campaign) {
  const title = `“${getCampaignTitle(campaign)}”`;
  if (campaign.hold_reason)
    return { title: `${title} wasn’t sent`, body: HOLD_TEXTS[campaign.hold_reason] };
  const formatCount = (count) => count.toLocaleString('en-US');
  const sentences = [
    `Sent to ${formatCount(campaign.sent_count)} of ${formatCount(campaign.recipient_count)}.`,
    campaign.failed_count > 0 && `${formatCount(campaign.failed_count)} failed.`,
    campaign.unconfirmed_count > 0 && `${formatCount(campaign.unconfirmed_count)} unconfirmed.`,
  ];
  const ending = campaign.is_stopped ? 'was stopped' : 'was sent';
  return {
    title: `${title} ${campaign.status === 'failed' ? 'failed' : ending}`,
    body: sentences.filter(Boolean).join(' '),
  };
}

/** Tells the owner that `campaign` has finished or is held. */
export function announceResult(context, campaign) {
  return notifyOwner(context, {
    ...describeResult(campaign),
    profileId: campaign.profile_id,
    type: 'campaign_result',
    eventKey: `${campaign.id}_${campaign.run_number}`,
    link: { name: 'campaign_report', params: { campaignId: campaign.id } },
  });
}
