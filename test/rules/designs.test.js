import { after, test } from 'node:test';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { doc, getDoc } from 'firebase/firestore';
import { ASSETS } from '../../functions/domain/brand/collections.js';
import { DESIGNS } from '../../functions/domain/designs/collections.js';
import { createDesign } from '../../functions/domain/designs/createDesign.js';
import { createRulesEnvironment } from './support.js';

const rules = await createRulesEnvironment();
after(rules.close);

const MAX_DATA_LENGTH = ASSETS.fields.data.maxSize;
const IMAGE = { mime_type: 'image/jpeg', width: 800, height: 600, data: 'AAAA' };
const DESIGN = createDesign({
  templateId: 'vote',
  format: 'poster',
  country: 'GB',
  texts: { headline: 'Vote' },
});

test('the owner writes a design', () => assertSucceeds(rules.writeRecord(DESIGNS, 'own', DESIGN)));

test('another user cannot write a design', () =>
  assertFails(rules.writeRecord(DESIGNS, 'foreign', DESIGN, rules.stranger)));

test('the owner writes an image of the largest size', () =>
  assertSucceeds(
    rules.writeRecord(ASSETS, 'largest', { ...IMAGE, data: 'A'.repeat(MAX_DATA_LENGTH) }),
  ));

test('an image over MAX_ASSET_BYTES is rejected', () =>
  assertFails(
    rules.writeRecord(ASSETS, 'oversized', { ...IMAGE, data: 'A'.repeat(MAX_DATA_LENGTH + 4) }),
  ));

test('an SVG, which could carry a script onto the public page, is rejected', () =>
  assertFails(rules.writeRecord(ASSETS, 'svg', { ...IMAGE, mime_type: 'image/svg+xml' })));

test('another user cannot write an image', () =>
  assertFails(rules.writeRecord(ASSETS, 'foreign', IMAGE, rules.stranger)));

test('another user cannot read an image', async () => {
  const id = await rules.seedRecord(ASSETS, IMAGE);
  await assertFails(getDoc(doc(rules.stranger, rules.getPath(ASSETS, id))));
});
