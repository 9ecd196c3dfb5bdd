import { buildAudienceSamples } from './audience.js';
import { buildCalendarSamples } from './calendar.js';
import { buildDesignsSamples } from './designs.js';
import { buildDraftsSamples } from './drafts.js';
import { buildInboxSamples } from './inbox.js';
import { buildNewsSamples } from './news.js';
import { buildPageSamples } from './page.js';
import { buildReachSamples } from './reach.js';
import { buildVoiceSamples } from './voice.js';

const SAMPLE_BUILDERS = [
  buildAudienceSamples,
  buildCalendarSamples,
  buildDesignsSamples,
  buildDraftsSamples,
  buildInboxSamples,
  buildNewsSamples,
  buildPageSamples,
  buildReachSamples,
  buildVoiceSamples,
];

/** Returns the trial's content for `profile.role`: `[{ collection, records: [{ id, ...values }] }]`. */
export function buildSampleRecords({ profile, now }) {
  return SAMPLE_BUILDERS.flatMap((buildSamples) => buildSamples({ profile, now }));
}
