import { PUBLIC_PAGE } from '../../../functions/domain/page/collections.js';
import { SINGLETON_ID } from '../../../functions/domain/records/defineCollection.js';
import { addCalendarDays, getCalendarDate } from '../../../functions/domain/time.js';
import { CANDIDATE_PAGE } from './page/candidate.js';
import { INCUMBENT_PAGE } from './page/incumbent.js';
import { OFFICIAL_PAGE } from './page/official.js';

const PAGES_BY_ROLE = { candidate: CANDIDATE_PAGE, official: OFFICIAL_PAGE, both: INCUMBENT_PAGE };

export function buildPageSamples({ profile, now }) {
  const today = getCalendarDate(now, profile.time_zone);
  const content = PAGES_BY_ROLE[profile.role];
  const actions = content.actions.map(({ daysAgo, ...action }) => ({
    ...action,
    date: addCalendarDays(today, -daysAgo),
  }));
  const page = { ...content, id: SINGLETON_ID, photo_path: 'sample-portrait', actions };
  return [{ collection: PUBLIC_PAGE, records: [page] }];
}
