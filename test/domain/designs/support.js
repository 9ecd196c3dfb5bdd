import { collectDesignFacts } from '../../../functions/domain/designs/collectDesignFacts.js';
import { PUBLIC_PAGE } from '../../../functions/domain/page/collections.js';
import { fillTemplate } from '../../../src/data/fillTemplate.js';
import { buildSampleProfile } from '../../../src/data/sample/profile.js';

export const now = new Date('2027-03-18T15:00:00Z');
export const profile = buildSampleProfile('candidate', now);
export const EVENT = {
  scope: 'campaign',
  title: 'Town hall',
  location: 'Library',
  is_public: true,
  starts_at: '2027-03-26T01:30:00.000Z',
  time_zone: 'America/New_York',
};

export const collectFacts = (overrides) =>
  collectDesignFacts({
    profile,
    page: PUBLIC_PAGE.defaults,
    events: [],
    scope: 'campaign',
    now,
    ...overrides,
  });

export const buildDesign = (templateId, overrides) =>
  fillTemplate({ templateId, format: 'social_square', facts: collectFacts(overrides) });
