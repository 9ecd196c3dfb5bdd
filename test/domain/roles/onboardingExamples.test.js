import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listSuggestedTopics } from '../../../src/i18n/en/onboarding/examples.js';

test('a Spanish writer is offered Spanish topics', () => {
  assert.equal(listSuggestedTopics({ country: 'US', language: 'es' })[0], 'Vivienda');
});

test('a British user is offered British terms', () => {
  assert.ok(listSuggestedTopics({ country: 'GB', language: 'en' }).includes('Council tax'));
});

test('a school board candidate is offered school topics first', () => {
  const topics = listSuggestedTopics({
    country: 'US',
    language: 'en',
    office: 'Board of Education',
  });
  assert.deepEqual(topics.slice(0, 2), ['Schools', 'Teachers']);
});
