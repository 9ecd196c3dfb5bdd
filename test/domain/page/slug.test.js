import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { findSlugProblem } from '../../../functions/domain/page/slug.js';
import { suggestSlug } from '../../../functions/domain/page/suggestSlug.js';
import { PROPERTY_OPTIONS } from './support.js';

const EXPECTED_SLUGS = [
  ['José Núñez', 'jose-nunez'],
  ['José Núñez'.normalize('NFD'), 'jose-nunez'],
  ['Siobhán O’Brien', 'siobhan-obrien'],
  ['Олена Коваль', 'olena-koval'],
  ['王小明', 'wang-xiao-ming'],
  ['Li', 'li-page'],
];

for (const [name, expected] of EXPECTED_SLUGS) {
  test(`suggests ${expected} for ${name}`, () => assert.equal(suggestSlug(name), expected));
}

test('suggests a valid slug for any name', () => {
  const name = fc.string({ unit: 'grapheme', maxLength: 80, size: 'max' });
  fc.assert(
    fc.property(name, (text) => findSlugProblem(suggestSlug(text)) === null),
    PROPERTY_OPTIONS,
  );
});

test('shortens a long name at the end of a word', () => {
  const name = 'Cllr Alexandria Montgomery-Featherstonehaugh';
  assert.equal(suggestSlug(name), 'cllr-alexandria-montgomery');
});
