import { convertToSingleLine } from '../contacts/contactText.js';
import { truncateText } from '../text.js';
import { fillFirstName } from './personalize.js';

const MAX_TITLE_LENGTH = 70;

/** Returns the subject, or else the start of the body. It is empty for a blank campaign. */
export function getCampaignTitle({ channel, subject, body, name_fallback }) {
  const source = (channel === 'email' && subject.trim()) || body;
  const title = convertToSingleLine(fillFirstName(source, name_fallback));
  return title.length > MAX_TITLE_LENGTH
    ? `${truncateText(title, MAX_TITLE_LENGTH).trimEnd()}…`
    : title;
}
