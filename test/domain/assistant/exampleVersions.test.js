import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findUnsupportedClaims } from '../../../functions/domain/assistant/findUnsupportedClaims.js';
import { findExampleVersions } from '../../../src/data/sample/exampleVersions.js';
import { SAMPLE_STORIES } from '../../../src/data/sample/newsStories.js';

test('the examples hold one unsupported claim, which demonstrates the fact check', () => {
  const claims = SAMPLE_STORIES.flatMap(({ title, text }) => {
    const versionsText = findExampleVersions({ kind: 'post', idea: title })?.join('\n') ?? '';
    return findUnsupportedClaims(versionsText, [title, text]).map(({ start, end }) =>
      versionsText.slice(start, end),
    );
  });
  assert.deepEqual(claims, ['1,400']);
});
