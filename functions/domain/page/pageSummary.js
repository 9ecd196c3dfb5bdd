import { isBlank, truncateText } from '../text.js';
import { getPageLocale } from './locale.js';
import { buildPageSnapshot } from './publication.js';
import { PAGE_STRINGS } from './strings/index.js';
import { selectVisibleContent } from './visibleContent.js';

const MAX_DESCRIPTION_LENGTH = 160;

function shortenDescription(text) {
  const line = text.trim().replace(/\s+/g, ' ');
  if (line.length <= MAX_DESCRIPTION_LENGTH) return line;
  return `${truncateText(line, MAX_DESCRIPTION_LENGTH - 1).replace(/[,;:]? \S{0,30}$/, '')}…`;
}

/** Summarizes the result of selectVisibleContent. */
export function summarizeContent({ profile, page, mode }) {
  const strings = PAGE_STRINGS[getPageLocale({ profile, page })];
  const office = profile.office.trim();
  const officeLine = office && strings.officeLines[mode.titleKey](office);
  const separator = mode.titleKey === 'candidate' ? ' ' : ' · ';
  const title = [profile.display_name.trim(), officeLine].filter(Boolean).join(separator);
  const ownText = [page.headline, page.priorities, page.bio].find((text) => !isBlank(text));
  const description = ownText ?? [title, profile.region].filter(Boolean).join(' · ');
  return { title, officeLine, description: shortenDescription(description) };
}

/** Returns the `title` and `description` of the link preview, and the `officeLine` under the name. */
export function describePage({ profile, page, now }) {
  return summarizeContent(selectVisibleContent(buildPageSnapshot({ profile, page, now }), now));
}
