import { renderPublicPage } from '../../../functions/domain/page/renderPublicPage.js';

export const NOW = new Date('2027-03-01T15:00:00Z');
export const PAGE_URL = 'https://example.org/p/dana-reyes';
export const PROFILE = { display_name: 'Dana Reyes', office: 'City Council', region: 'Riverton' };
export const PROPERTY_OPTIONS = { seed: 4, numRuns: 300 };

export function renderPage({ profile, ...input }) {
  return renderPublicPage({
    profile: { ...PROFILE, ...profile },
    pageUrl: PAGE_URL,
    now: NOW,
    ...input,
  });
}

export function parsePerson(document) {
  return JSON.parse(/ld\+json">(.*?)<\/script>/s.exec(document)[1]);
}
