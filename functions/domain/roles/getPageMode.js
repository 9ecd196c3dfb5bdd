import { getCampaignStatus, getOfficeStatus } from './roleStatus.js';
import { resolveScope, SCOPE_TABLE } from './roleTable.js';

const OFFICE_TITLE_KEYS = {
  none: 'past_candidate',
  elected: 'elected',
  serving: 'official',
  ended: 'former_official',
};

function getTitleKey(isAskingForVotes, officeStatus) {
  if (!isAskingForVotes) return OFFICE_TITLE_KEYS[officeStatus];
  return officeStatus === 'serving' ? 'incumbent' : 'candidate';
}

/**
 * Returns how the public page speaks on `today`, a calendar date in the profile's time zone. Call
 * it for each request, so the page stops asking for votes without another publication.
 *
 * @param profile Needs only `role`, `election_date`, `term_start_date` and `term_end_date`.
 */
export function getPageMode({ profile, pageScope, today }) {
  const scope = resolveScope(profile.role, pageScope);
  const { allowsSolicitation, page } = SCOPE_TABLE[scope];
  const officeStatus = getOfficeStatus(profile, today);
  const isAskingForVotes = allowsSolicitation && getCampaignStatus(profile, today) === 'running';
  const isCampaignOver = allowsSolicitation && !isAskingForVotes;
  return {
    ...page,
    scope,
    isAskingForVotes,
    holdsOffice: officeStatus === 'serving',
    titleKey: getTitleKey(isAskingForVotes, officeStatus),
    callToAction: isCampaignOver ? 'follow' : page.callToAction,
  };
}
