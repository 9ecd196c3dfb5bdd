import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DRAFTS } from '../../../functions/domain/drafts/collections.js';
import { getDraftTitle } from '../../../functions/domain/drafts/draftTitle.js';
import { groupDrafts, searchDrafts } from '../../../functions/domain/drafts/groupDrafts.js';

const buildDraft = (values) => ({ ...DRAFTS.defaults, ...values });

test('groups by kind, then by step', () => {
  const groups = groupDrafts(
    [{ kind: 'speech' }, { step: 'adapt' }, { step: 'idea' }].map(buildDraft),
  );
  assert.deepEqual(
    groups.map(({ kind, step }) => `${kind}/${step}`),
    ['post/idea', 'post/adapt', 'speech/idea'],
  );
});

test('search needs every word, whatever its case or accents', () => {
  const drafts = [{ idea: 'Café opening', body: 'On Elm' }, { idea: 'Café closing' }].map(
    buildDraft,
  );
  assert.deepEqual(searchDrafts(drafts, 'elm CAFE'), [drafts[0]]);
});

test('a press release is titled by its headline', () => {
  assert.equal(
    getDraftTitle(buildDraft({ idea: 'Notes', details: { headline: 'Bus saved' } })),
    'Bus saved',
  );
});

test('a long idea is cut at a sentence for the title', () => {
  const idea = `Keep the night bus. ${'Nurses need it and '.repeat(9)}so do we.`;
  assert.equal(getDraftTitle(buildDraft({ idea })), 'Keep the night bus.');
});

test('a reply is titled by the text that it answers', () => {
  const reply = buildDraft({ kind: 'reply', body: 'Thank you.', source_text: 'Fix my street.' });
  assert.equal(getDraftTitle(reply), 'Fix my street.');
});
