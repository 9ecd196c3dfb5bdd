import assert from 'node:assert/strict';
import { Buffer } from 'node:buffer';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { DRAFTS } from '../../../functions/domain/drafts/collections.js';
import { upsertVariant } from '../../../functions/domain/drafts/variants.js';
import {
  MAX_SAMPLE_COUNT,
  MAX_SAMPLE_LENGTH,
} from '../../../functions/domain/voice/collections.js';
import {
  decodeSampleFile,
  MAX_SAMPLE_FILE_BYTES,
} from '../../../functions/domain/voice/samples/decodeSampleFile.js';
import { canSampleDraft } from '../../../functions/domain/voice/samples/draftSamples.js';
import { listAdaptedTexts } from '../../../functions/domain/voice/samples/modelOutput.js';
import { prepareSamples } from '../../../functions/domain/voice/samples/prepareSamples.js';
import {
  splitLongText,
  splitPastedText,
} from '../../../functions/domain/voice/samples/splitSamples.js';

const MODEL_TEXT =
  'Our citizens deserve a night bus that runs on time, and I will fight to keep it.';
const decodeBytes = (content, encoding) =>
  decodeSampleFile(Buffer.from(content, encoding).toString('base64'));
const buildPublishedDraft = (values) => ({
  ...DRAFTS.defaults,
  id: 'draft-1',
  published_at: '2027-01-01T12:00:00.000Z',
  model_body: MODEL_TEXT,
  ...values,
});

test('splits pasted text at divider lines', () => {
  assert.deepEqual(splitPastedText('One.\r\n\r\nTwo.\r\n---\r\nThree.'), [
    'One.\n\nTwo.',
    'Three.',
  ]);
});

test('accepts a divider that the keyboard turned into a dash', () => {
  assert.deepEqual(splitPastedText('One.\n—-\nTwo.'), ['One.', 'Two.']);
});

test('splits pasted text at blank lines on request', () => {
  assert.deepEqual(splitPastedText('One.\n \nTwo.', { splitsParagraphs: true }), ['One.', 'Two.']);
});

test('splits a text over MAX_SAMPLE_LENGTH at a paragraph', () => {
  const paragraphs = ['First point. ', 'Second point. '].map((text) => text.repeat(250).trim());
  assert.deepEqual(splitLongText(paragraphs.join('\n\n')), paragraphs);
});

test('splits any text into chunks within the limit, losing only whitespace', () => {
  const run = fc.tuple(fc.constantFrom('word ', 'End. ', '\n\n', '🎉', '字'), fc.nat(3000));
  const property = fc.property(fc.array(run, { maxLength: 6 }), (runs) => {
    const text = runs.map(([unit, count]) => unit.repeat(count)).join('');
    const chunks = splitLongText(text);
    assert.ok(chunks.every((chunk) => chunk.length <= MAX_SAMPLE_LENGTH && chunk.isWellFormed()));
    assert.equal(chunks.join('').replace(/\s/g, ''), text.replace(/\s/g, ''));
  });
  fc.assert(property, { seed: 3 });
});

test('classifies the short last chunk of a speech as long', () => {
  const { samples } = prepareSamples([`${'A point. '.repeat(555)}\n\nThank you all.`]);
  assert.deepEqual(
    samples.map(({ kind }) => kind),
    ['long', 'long'],
  );
});

test('skips a duplicate that differs in case, spacing and punctuation', () => {
  const existingSamples = [{ text: 'We’re not done.' }];
  assert.equal(prepareSamples(["we're  not done"], { existingSamples }).duplicateCount, 1);
});

test('skips a duplicate within one paste', () => {
  assert.equal(prepareSamples(['We won.', 'We won.']).samples.length, 1);
});

test('skips pasted model output', () => {
  assert.equal(prepareSamples([MODEL_TEXT], { modelTexts: [MODEL_TEXT] }).modelOutputCount, 1);
});

test('refuses samples past MAX_SAMPLE_COUNT', () => {
  const existingSamples = Array(MAX_SAMPLE_COUNT - 1).fill({ text: 'Old.' });
  assert.throws(() => prepareSamples(['One.', 'Two.'], { existingSamples }), {
    code: 'too_many_samples',
  });
});

const DRAFT_CASES = [
  ['the user wrote unaided', { model_body: null, body: MODEL_TEXT }, true],
  [
    'the user rewrote',
    { body: 'Neighbors, we need a night bus that runs. Nurses ride it home.' },
    true,
  ],
  ['is unedited', { body: MODEL_TEXT }, false],
  ['has one changed word', { body: MODEL_TEXT.replace('citizens', 'neighbors') }, false],
  ['was only shortened', { body: 'Our citizens deserve a night bus.' }, false],
  ['is unpublished', { model_body: null, body: MODEL_TEXT, published_at: null }, false],
];

for (const [description, values, expected] of DRAFT_CASES) {
  test(`${expected ? 'offers' : 'does not offer'} a draft that ${description}`, () => {
    assert.equal(canSampleDraft(buildPublishedDraft(values), []), expected);
  });
}

const USER_TEXT = 'Folks, the pool opens again and the first swim is on me.';

test('offers the user’s own text after a rewrite of it was undone', () => {
  const history = [
    { origin: 'edit', text: USER_TEXT },
    { origin: 'warmer', text: `${USER_TEXT} Thank you.` },
  ];
  const draft = buildPublishedDraft({ body: USER_TEXT, model_body: null, history });
  assert.equal(canSampleDraft(draft, []), true);
});

for (const [description, text, expectedCount] of [
  ['skips a pasted variant that the model adapted', MODEL_TEXT, 0],
  ['keeps a pasted variant that copies the user’s own body', USER_TEXT, 1],
]) {
  test(description, () => {
    const variants = upsertVariant(buildPublishedDraft({ body: USER_TEXT }), 'x', { text });
    const { samples } = prepareSamples([text], { adaptedTexts: listAdaptedTexts({ variants }) });
    assert.equal(samples.length, expectedCount);
  });
}

test('reads a UTF-8 file with a byte order mark', () => {
  assert.equal(decodeBytes('\ufeffCafé “abierto” 🎉', 'utf8'), 'Café “abierto” 🎉');
});

const REFUSED_FILES = [
  ['a Windows-1252 file', 'sample_file_encoding', 'Café abierto'],
  ['a UTF-16 file', 'sample_file_encoding', 'H\x00i\x00'],
  ['a Word file', 'sample_file_not_text', 'PK\x03\x04\x14\x00'],
  ['an RTF file', 'sample_file_not_text', '{\\rtf1\\ansi Hello}'],
  ['a blank file', 'sample_file_empty', ' \n'],
  [
    'a file over MAX_SAMPLE_FILE_BYTES',
    'sample_file_too_large',
    'a'.repeat(MAX_SAMPLE_FILE_BYTES + 1),
  ],
];

for (const [description, code, content] of REFUSED_FILES) {
  test(`refuses ${description} with ${code}`, () => {
    assert.throws(() => decodeBytes(content, 'latin1'), { code });
  });
}
