// Page content for the renderer's tests and its benchmark.

import { addCalendarDays, DAY_MS, HOUR_MS } from '../../functions/domain/time.js';

const POSITIONS = [
  [
    'Buses that run late',
    'People who work nights deserve a way home. I’ll keep Route 12 running past midnight and add shelters at the ten busiest stops.',
    'delivered',
  ],
  [
    'A crossing at every school',
    'No child should cross four lanes alone. Signals and raised crosswalks come first in the road budget.',
    'delivered',
  ],
  [
    'Libraries open on Sundays',
    'One more day, in every branch, for students and job seekers who have no quiet desk at home.',
    'in_progress',
  ],
  [
    'Rents people can plan for',
    'Tenants should get ninety days’ notice of an increase, and an inspector within a week when the heat fails.',
    'in_progress',
  ],
  [
    'A budget anyone can read',
    'Every contract above $10,000 belongs online, with the name of whoever approved it.',
    'planned',
  ],
  [
    'Shade on every block',
    'Five hundred new street trees, starting where summer afternoons are hottest.',
    'not_achieved',
  ],
];
const PLACES = ['Elm Street', 'Eastside', 'Mill Pond', 'Harbor Road', 'Garfield Park', 'Old Town'];
const ACTIONS = [
  [
    'Won funding for repairs in',
    'The council agreed 6 to 1. Work starts in spring and should finish before school does.',
  ],
  [
    'Held a town hall in',
    'Neighbors raised parking, lighting and late buses. Thank you to everyone who came.',
  ],
  [
    'Met shop owners in',
    'We listed the permits that take longest and sent the list to the city manager.',
  ],
  ['Organized a cleanup in', 'Volunteers filled sixty bags and reported two blocked storm drains.'],
  [
    'Delivered a petition from',
    'More than four hundred residents asked for slower traffic near the playground.',
  ],
];

export const BRAND_KITS = [
  { colors: ['#1D3461', '#F2B544'], font: 'nunito' },
  { colors: ['#14532D', '#E07A3F', '#9CC5A1'], font: 'lora' },
  { colors: ['#FFD400', '#5B21B6'], font: 'oswald' },
];

export function buildActions(actionCount) {
  return Array.from({ length: actionCount }, (_, index) => {
    const [title, text] = ACTIONS[index % ACTIONS.length];
    return {
      id: `action-${index}`,
      title: `${title} ${PLACES[index % PLACES.length]}`,
      date: addCalendarDays('2026-12-14', -9 * index),
      text,
    };
  });
}

/** Returns a page of the usual size: 6 positions and 30 actions. */
export function buildUsualPage(overrides) {
  return {
    headline: 'A nurse and a neighbor who will get Ward 3 moving again.',
    bio: 'For sixteen years I’ve worked nights at Riverton General and taken the bus home. I raised two children here, coached their soccer team and chaired the Eastside tenants’ association.\n\nI know what it is to wait forty minutes in the cold, and what changes when neighbors show up together at City Hall.',
    priorities: 'Safe streets, fair rents,\nand buses that run late.',
    positions: POSITIONS.map(([title, text, status], index) => ({
      id: `position-${index}`,
      title,
      text,
      status,
      action_ids: status === 'delivered' ? [`action-${index}`] : [],
    })),
    actions: buildActions(30),
    contacts: [
      { id: 'email', type: 'email', value: 'hello@example.org' },
      { id: 'phone', type: 'phone', value: '(202) 555-0142' },
      { id: 'instagram', type: 'instagram', value: '@example' },
      { id: 'address', type: 'address', value: '12 Elm Street\nRiverton, OH' },
    ],
    donation_url: 'www.example.org/donate',
    ...overrides,
  };
}

/** Returns a public event that starts a day after `now`. */
export function buildPublicEvent(now, overrides) {
  const startMs = now.getTime() + DAY_MS;
  return {
    id: 'town-hall',
    scope: 'campaign',
    title: 'Town hall on night buses',
    starts_at: new Date(startMs).toISOString(),
    ends_at: new Date(startMs + 2 * HOUR_MS).toISOString(),
    time_zone: 'America/New_York',
    location: 'Eastside Library',
    is_public: true,
    ...overrides,
  };
}
