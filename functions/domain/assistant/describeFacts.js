import { describeRoleForPrompt } from '../roles/describeRole.js';
import { describeEvent, formatFullDate } from './factSources.js';
import { MAX_RELEVANT_ITEMS, selectRelevantItems } from './selectRelevantItems.js';
import { truncateAtSentence } from './selectSamples.js';
import { wrapData } from './wrapData.js';

const MAX_ITEM_LENGTH = 900;
// These kinds present the author as a whole, so they draw on positions that the idea does not name.
const OVERVIEW_KINDS = ['speech', 'bio'];

function describeItem(tagName, { title, date, status, text }) {
  const lines = [title, date, status && `Status: ${status}`, text].filter(Boolean);
  return wrapData(tagName, truncateAtSentence(lines.join('\n'), MAX_ITEM_LENGTH));
}

function describePage(page, brief) {
  const query = [brief.idea, brief.source_text, brief.text, brief.details?.occasion].join('\n');
  const relevantPositions = selectRelevantItems(page.positions, query);
  const positions =
    relevantPositions.length === 0 && OVERVIEW_KINDS.includes(brief.kind)
      ? page.positions.slice(0, MAX_RELEVANT_ITEMS)
      : relevantPositions;
  return [
    page.bio && describeItem('biography', { text: page.bio }),
    page.status === 'published' &&
      page.published_url &&
      wrapData('page_address', page.published_url),
    ...positions.map((position) => describeItem('position', position)),
    ...selectRelevantItems(page.actions, query).map((action) => describeItem('action', action)),
  ];
}

/** Returns prompt lines: the date, who the author is, and what on their page bears on `brief`. */
export function describeFacts({ profile, page, event, plan, today }, brief) {
  return [
    ...describeRoleForPrompt({ profile, plan, scope: brief.scope, today }),
    wrapData('today', formatFullDate(today)),
    wrapData(
      'author',
      `Name: ${profile.display_name}\nOffice: ${profile.office}\nArea: ${profile.region}`,
    ),
    ...(page ? describePage(page, brief) : []),
    event && wrapData('event', describeEvent(event, profile.time_zone)),
  ];
}
