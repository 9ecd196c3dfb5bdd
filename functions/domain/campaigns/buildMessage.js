import { convertToSingleLine } from '../contacts/contactText.js';
import { getDisclaimer } from '../page/disclaimer.js';
import { getPostalAddressField } from './collections.js';
import { getCampaignLocale } from './supporterStrings.js';

/** Returns all that is needed to render `campaign`. A job stores it, so what was reviewed is sent. */
export function buildMessage({ campaign, profile, page, brandKit, senderSettings }) {
  const { scope, channel } = campaign;
  return {
    scope,
    channel,
    locale: getCampaignLocale(profile),
    subject: channel === 'email' ? convertToSingleLine(campaign.subject) : '',
    body: campaign.body.trim(),
    name_fallback: convertToSingleLine(campaign.name_fallback),
    sender_name: convertToSingleLine(profile.display_name),
    disclaimer: getDisclaimer({ profile, page, scope }),
    postal_address: convertToSingleLine(senderSettings[getPostalAddressField(scope)]),
    colors: brandKit.colors,
    font: brandKit.font,
  };
}
