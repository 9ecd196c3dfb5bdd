import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  buildDisclaimerTemplate,
  getDisclaimer,
} from '../../../functions/domain/page/disclaimer.js';
import {
  buildPageSnapshot,
  computeReviewHash,
  MAX_PAGE_BYTES,
} from '../../../functions/domain/page/publication.js';
import {
  findPublishBlockers,
  findPublishWarnings,
} from '../../../functions/domain/page/publishChecks.js';
import { buildUsualPage } from '../../support/pageFixtures.js';
import { NOW, PROFILE } from './support.js';

const buildSnapshot = (page, profile) =>
  buildPageSnapshot({ profile: { ...PROFILE, ...profile }, page, now: NOW });
const findWarning = (snapshot, code) =>
  findPublishWarnings(snapshot, NOW).find((warning) => warning.code === code);

test('the review hash ignores fields that the page does not show', () => {
  const changedSnapshot = buildSnapshot(
    { local_rev: 9, status: 'published', conflicts: [{ id: 'a' }] },
    { ai_credits_used: 4, slug: 'dana' },
  );
  assert.equal(computeReviewHash(changedSnapshot), computeReviewHash(buildSnapshot(null)));
});

test('a restored page yields the same snapshot', () => {
  const snapshot = buildSnapshot(buildUsualPage());
  assert.deepEqual(buildSnapshot(snapshot.page), snapshot);
});

test('an empty page can be published', () => {
  assert.deepEqual(findPublishBlockers(buildSnapshot(null)), []);
});

test('measures MAX_PAGE_BYTES in UTF-8 bytes', () => {
  const actions = [{ text: '字'.repeat(MAX_PAGE_BYTES / 3) }];
  assert.deepEqual(findPublishBlockers(buildSnapshot({ actions })), ['page_too_large']);
});

test('names the sentence that an official page omits', () => {
  const snapshot = buildSnapshot(
    { bio: 'Hello. Please donate today! Thanks.' },
    { role: 'official' },
  );
  assert.equal(findWarning(snapshot, 'solicitation').text, 'Please donate today!');
});

test('warns of a contact method that makes no link', () => {
  const snapshot = buildSnapshot({ contacts: [{ id: 'a', type: 'email', value: 'dana@' }] });
  assert.equal(findWarning(snapshot, 'contact_invalid').itemId, 'a');
});

test('warns until a UK imprint has its addresses', () => {
  const profile = { ...PROFILE, country: 'GB' };
  const template = buildDisclaimerTemplate({ profile });
  const isIncomplete = (disclaimer) =>
    Boolean(findWarning(buildSnapshot({ disclaimer }, profile), 'disclaimer_incomplete'));
  assert.deepEqual(
    ['', template, template.replaceAll('[address]', '1 High St')].map(isIncomplete),
    [true, true, false],
  );
});

test('warns until the imprint of a UK official has an address', () => {
  const snapshot = buildSnapshot({}, { ...PROFILE, country: 'GB', role: 'official' });
  assert.equal(findWarning(snapshot, 'disclaimer_incomplete').field, 'disclaimer');
});

test('prefills the disclaimer by country', () => {
  const disclaimers = ['US', 'GB'].map((country) =>
    getDisclaimer({ profile: { ...PROFILE, country } }),
  );
  assert.deepEqual(disclaimers, [
    'Paid for by Dana Reyes',
    'Promoted by Dana Reyes on behalf of Dana Reyes',
  ]);
});

test('official content does not carry the campaign page’s disclaimer', () => {
  const input = {
    profile: { ...PROFILE, role: 'both' },
    page: { disclaimer: 'Paid for by Friends of Dana' },
  };
  assert.equal(
    getDisclaimer({ ...input, scope: 'official' }),
    'Published by the office of Dana Reyes',
  );
});

test('warns of a position that has text and no title', () => {
  const snapshot = buildSnapshot({ positions: [{ id: 'a', title: '', text: 'Late buses.' }] });
  assert.equal(findWarning(snapshot, 'title_missing').itemId, 'a');
});

test('an action date that does not exist becomes null', () => {
  const snapshot = buildSnapshot({ actions: [{ title: 'Petition', date: '2027-02-30' }] });
  assert.equal(snapshot.page.actions[0].date, null);
});
