import { createFeedClient } from '../../functions/adapters/feedClient.js';
import { AppError } from '../../functions/domain/errors.js';
import { SAMPLE_OUTLETS, SAMPLE_STORIES } from '../../src/data/sample/newsStories.js';
import { LOOPBACK_HOST } from '../addresses.js';

const US_FEEDS = Object.values(SAMPLE_OUTLETS).map(({ name, url, section }) => ({
  name,
  url,
  country: 'US',
  region: section === 'national' ? '' : 'Ohio',
  city: section === 'local' ? 'Riverton' : '',
  language: 'en',
  topic: 'general',
}));
// Any other region of these countries is uncovered, and gets the same outlets as national ones.
const COUNTRIES = ['US', 'GB', 'IE', 'CA', 'AU', 'ES'];
const NATIONAL_FEEDS = COUNTRIES.flatMap((country) =>
  US_FEEDS.map((feed) => ({ ...feed, country, region: '', city: '' })),
);
const SAMPLE_CATALOG = [...US_FEEDS, ...NATIONAL_FEEDS];

/**
 * Serves the fictional outlets from memory, and connects to LOOPBACK_HOST only, redirects included.
 * LIVE_FEEDS=true keeps the production client and its catalogue instead.
 */
export function createFeedClientStandIn({ settings }) {
  if (settings.LIVE_FEEDS === 'true') return {};
  const loopbackClient = createFeedClient({
    agentOptions: {
      allowIPAddressList: [LOOPBACK_HOST],
      filter: (address) => address === LOOPBACK_HOST,
    },
  });

  async function fetchDocument(url, validators) {
    if (new URL(url).hostname === LOOPBACK_HOST)
      return loopbackClient.fetchDocument(url, validators);
    const { renderSampleDocument } = await import('./sampleFeeds.js');
    const text = renderSampleDocument(url, { seededStories: SAMPLE_STORIES, now: new Date() });
    if (text === null) throw new AppError('feed_unreachable', `${url} needs LIVE_FEEDS=true`);
    return { isModified: true, bytes: Buffer.from(text), url, etag: null, lastModified: null };
  }

  return { feedClient: { loadCatalog: async () => SAMPLE_CATALOG, fetchDocument } };
}
