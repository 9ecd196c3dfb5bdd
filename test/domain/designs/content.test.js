import assert from 'node:assert/strict';
import { test } from 'node:test';
import { BRAND_KIT } from '../../../functions/domain/brand/collections.js';
import { buildAltText } from '../../../functions/domain/designs/buildAltText.js';
import { extractExcerpt } from '../../../functions/domain/designs/extractExcerpt.js';
import { getLayer } from '../../../functions/domain/designs/layers.js';
import { buildScene } from '../../../functions/domain/designs/scene/buildScene.js';
import { TEMPLATES } from '../../../functions/domain/designs/templates/index.js';
import { PUBLIC_PAGE } from '../../../functions/domain/page/collections.js';
import { PROFILE } from '../../../functions/domain/profile/collections.js';
import { buildSampleProfile } from '../../../src/data/sample/profile.js';
import { buildDesign, collectFacts, EVENT, now, profile } from './support.js';

test('a campaign design shows the disclaimer', () => {
  assert.equal(getLayer(buildDesign('quote'), 'disclaimer').is_hidden, false);
});

test('an official design starts without the disclaimer', () => {
  assert.equal(getLayer(buildDesign('quote', { scope: 'official' }), 'disclaimer').is_hidden, true);
});

test('a template that asks for votes is a campaign design in the official scope too', () => {
  assert.equal(buildDesign('vote', { scope: 'official' }).scope, 'campaign');
});

test('an official design does not promote a campaign page', () => {
  const page = {
    ...PUBLIC_PAGE.defaults,
    scope: 'campaign',
    status: 'published',
    published_url: 'https://example.org/p/priya',
    headline: 'Four more years',
  };
  const { statement, website } = collectFacts({
    profile: buildSampleProfile('both', now),
    page,
    scope: 'official',
  });
  assert.deepEqual([statement, website], ['', '']);
});

test('an empty profile fills every template without "undefined" or "null"', () => {
  for (const { id } of TEMPLATES) {
    const { layers } = buildDesign(id, { profile: PROFILE.defaults });
    assert.doesNotMatch(layers.map(({ text }) => text).join(' '), /undefined|null|NaN/, id);
  }
});

test('the countdown has no number after election day', () => {
  assert.equal(
    collectFacts({ profile: { ...profile, election_date: '2027-03-17' } }).daysUntilElection,
    null,
  );
});

test('a private event never fills a template unasked', () => {
  assert.equal(collectFacts({ events: [{ ...EVENT, is_public: false }] }).event, null);
});

test('an event’s day is the one in its own time zone', () => {
  assert.equal(
    getLayer(buildDesign('save_the_date', { subject: { source: 'event', event: EVENT } }), 'day')
      .text,
    '25',
  );
});

test('a delivered commitment fills the headline and details', () => {
  const design = buildDesign('delivered', {
    subject: { source: 'commitment', title: 'Sunday hours', text: 'Open from noon.' },
  });
  assert.deepEqual(
    [getLayer(design, 'headline').text, getLayer(design, 'details').text],
    ['Sunday hours', 'Open from noon.'],
  );
});

test('a public event called a surgery fills the office hours template', () => {
  const design = buildDesign('office_hours', { events: [{ ...EVENT, title: 'Ward surgery' }] });
  assert.equal(getLayer(design, 'location').text, EVENT.location);
});

test('without positions, the lines of the page’s priorities become the pledges', () => {
  const page = { ...PUBLIC_PAGE.defaults, priorities: 'I want:\n- Safe streets\n\n2. Fair rents' };
  assert.deepEqual(collectFacts({ page }).positionTitles, ['Safe streets', 'Fair rents']);
});

test('a design made from an event is named after it', () => {
  const subject = { source: 'event', title: EVENT.title, event: EVENT };
  assert.equal(buildDesign('event', { subject }).title, 'Town hall');
});

test('names split around titles, particles and suffixes', () => {
  const splitName = (name) => {
    const { firstName, lastName } = collectFacts({ profile: { ...profile, display_name: name } });
    return [firstName, lastName];
  };
  assert.deepEqual(['Dr. Ana de la Cruz', 'Sam King Jr.', 'Cher'].map(splitName), [
    ['Ana', 'de la Cruz'],
    ['Sam', 'King Jr.'],
    ['Cher', 'Cher'],
  ]);
});

test('a title without a full stop is not used as the first name', () => {
  const design = buildDesign('introduction', {
    profile: { ...profile, display_name: 'Cllr Dr Jane Okafor' },
  });
  assert.equal(getLayer(design, 'headline').text, 'Meet Jane');
});

test('an excerpt drops links and closing hashtags', () => {
  assert.equal(
    extractExcerpt('Keep the #12 bus. https://example.org/a #Riverton #Transit'),
    'Keep the #12 bus.',
  );
});

test('a long post is cut at the end of a sentence, not at an abbreviation', () => {
  assert.equal(
    extractExcerpt(`We won. Thanks to Dr. Lee ${'and everyone else '.repeat(20)}`),
    'We won.',
  );
});

test('a long sentence is cut between words', () => {
  assert.match(extractExcerpt('neighbors '.repeat(40)), /^(neighbors )+neighbors…$/);
});

test('alt text reads a design’s words as sentences', () => {
  const scene = buildScene(buildDesign('introduction'), {
    brandKit: BRAND_KIT.defaults,
    disclaimer: 'Paid for by Dana',
  });
  assert.equal(buildAltText(scene), 'Meet Dana for City Council, Ward 3. Paid for by Dana.');
});
