import assert from 'node:assert/strict';
import { test } from 'node:test';
import { gzipSync } from 'node:zlib';
import { flattenObject } from 'es-toolkit/object';
import { PAGE_LAYOUTS, PAGE_LOCALES } from '../../../functions/domain/page/collections.js';
import { PAGE_STRINGS } from '../../../functions/domain/page/strings/index.js';
import { buildPublicEvent, buildUsualPage } from '../../support/pageFixtures.js';
import { NOW, PAGE_URL, parsePerson, renderPage } from './support.js';

test('renders records that have only the specification’s fields', () => {
  const document = renderPage({
    page: {
      positions: [{ title: 'Night buses', text: 'Until 2 am.' }],
      actions: [{ title: 'Petition', date: '2027-01-05', text: '' }],
      contacts: [{ type: 'phone', value: '(202) 555-0142' }],
    },
  });
  assert.match(document, /Night buses.*January 5, 2027.*tel:\+12025550142/s);
});

test('keeps the line breaks of the priorities', () => {
  assert.match(
    renderPage({ page: { priorities: 'Rents\nBuses' } }),
    /class="text"[^>]*>Rents\nBuses</,
  );
});

test('follows the owner’s section order', () => {
  const page = buildUsualPage({ section_order: ['contacts', 'bio'] });
  const ids = Array.from(renderPage({ page }).matchAll(/<section id="(\w+)"/g), ([, id]) => id);
  assert.deepEqual(ids.slice(0, 3), ['contacts', 'bio', 'priorities']);
});

test('a hidden section appears nowhere, metadata included', () => {
  const page = {
    bio: 'Secret',
    contacts: [{ type: 'email', value: 'secret@example.org' }],
    hidden_sections: ['bio', 'contacts', 'events'],
  };
  assert.doesNotMatch(
    renderPage({ page, events: [buildPublicEvent(NOW, { title: 'Secret' })] }),
    /secret/i,
  );
});

test('has a title, a description, a canonical URL and a language', () => {
  const document = renderPage({ page: { headline: 'Fair rents' } });
  for (const expected of [
    '<html lang="en-US">',
    '<title>Dana Reyes for City Council</title>',
    'name="description" content="Fair rents"',
    `rel="canonical" href="${PAGE_URL}"`,
  ]) {
    assert.ok(document.includes(expected), expected);
  }
});

test('gives the office as a job title only to someone who holds it', () => {
  const getJobTitle = (role) => parsePerson(renderPage({ profile: { role } })).jobTitle;
  assert.deepEqual(['candidate', 'official'].map(getJobTitle), [undefined, 'City Council']);
});

for (const [locale, expected] of Object.entries({
  'en-US': /Vote Tuesday, May 4/,
  'en-GB': /Vote on Tuesday,? 4 May/,
  es: /Vota el martes, 4 de mayo/,
})) {
  test(`writes election day in ${locale}`, () => {
    const profile = { election_date: '2027-05-04', time_zone: 'America/Los_Angeles' };
    assert.match(renderPage({ profile, page: { locale } }), expected);
  });
}

test('every locale has every string', () => {
  const listKeys = (locale) => Object.keys(flattenObject(PAGE_STRINGS[locale])).sort();
  for (const locale of PAGE_LOCALES) assert.deepEqual(listKeys(locale), listKeys('en-US'));
});

test('an official page has the office’s headings', () => {
  assert.match(
    renderPage({ profile: { role: 'official' }, page: buildUsualPage() }),
    /Contact my office.*Commitments.*What I’ve done/s,
  );
});

test('an incumbent’s official page asks for no vote, money or campaign help', () => {
  const document = renderPage({
    profile: { role: 'both', election_date: '2027-05-04' },
    page: buildUsualPage({ scope: 'official', headline: 'Vote for me!' }),
  });
  assert.doesNotMatch(document, /Vote |donate|re-election|Join the campaign|like to volunteer/i);
});

test('after election day, only the sentence that asks for a vote is omitted', () => {
  const document = renderPage({
    profile: { election_date: '2027-02-28' },
    page: { bio: 'I am a nurse. I’m asking for your vote. I live on Elm Street.' },
  });
  assert.match(document, />I am a nurse\. I live on Elm Street\.</);
});

test('shows progress only when the owner chooses to', () => {
  const renderProgress = (is_progress_shown) =>
    renderPage({ profile: { role: 'official' }, page: buildUsualPage({ is_progress_shown }) });
  assert.match(renderProgress(true), /2 of 6 delivered.*Not achieved/s);
  assert.doesNotMatch(renderProgress(false), /2 of 6 delivered|Not achieved/);
});

test('shows an event at its local time', () => {
  const event = buildPublicEvent(NOW, {
    starts_at: '2027-03-28T08:00:00.000Z',
    ends_at: '2027-03-28T09:30:00.000Z',
    time_zone: 'Europe/London',
  });
  assert.match(
    renderPage({ page: { locale: 'en-GB' }, events: [event] }),
    /28 March\n0?9:00 – 10:30/,
  );
});

test('an official page lists no campaign event', () => {
  assert.doesNotMatch(
    renderPage({ profile: { role: 'official' }, events: [buildPublicEvent(NOW)] }),
    /Town hall/,
  );
});

test('a preview requests and posts nothing', () => {
  assert.doesNotMatch(
    renderPage({ page: { photo_path: 'portrait' }, isPreview: true }),
    /<img|woff2|method="post"/,
  );
});

for (const layout of PAGE_LAYOUTS) {
  test(`a usual ${layout} page is at most 14 KB gzipped`, () => {
    assert.ok(gzipSync(renderPage({ page: buildUsualPage({ layout }) })).length <= 14_000);
  });
}

const WEEK_LATER = new Date('2027-03-08T15:00:00Z');
const renderTwoEvents = (overrides) =>
  renderPage({
    events: [buildPublicEvent(NOW), buildPublicEvent(WEEK_LATER, { id: 'second', ...overrides })],
  });
const countEventHeadings = (document) => document.match(/<h3[^>]*>Town hall/g).length;

test('lists a repeating event once', () => {
  assert.equal(countEventHeadings(renderTwoEvents()), 1);
});

test('links the calendar file of each later date of a repeating event', () => {
  assert.match(renderTwoEvents(), /events\/second\.ics"[^>]*>Tuesday, March 9</);
});

test('lists a repeat at another location separately', () => {
  assert.equal(countEventHeadings(renderTwoEvents({ location: 'Market Hall' })), 2);
});

test('lists a repeat at another time of day separately', () => {
  assert.equal(countEventHeadings(renderTwoEvents({ starts_at: '2027-03-09T14:00:00.000Z' })), 2);
});
