import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findOverflowStart } from '../../../functions/domain/channels/findOverflowStart.js';
import { getTargetLength } from '../../../functions/domain/channels/getTargetLength.js';
import {
  removeNonGsmAccents,
  replaceNonGsmPunctuation,
} from '../../../functions/domain/channels/gsmText.js';
import { measureChannelText } from '../../../functions/domain/channels/measureChannelText.js';

for (const [channel, limit] of Object.entries({
  x: 280,
  instagram: 2200,
  linkedin: 3000,
  facebook: 5000,
  sms: 459,
})) {
  test(`${channel} allows ${limit} letters and no more`, () => {
    const isOverLimit = (length) => measureChannelText(channel, 'a'.repeat(length)).isOverLimit;
    assert.deepEqual([isOverLimit(limit), isOverLimit(limit + 1)], [false, true]);
  });
}

for (const [name, text, expectedLength] of [
  ['a long URL', `https://example.org/${'a'.repeat(100)}`, 23],
  ['a URL without a scheme', 'example.org', 23],
  ['an emoji sequence', '👨‍👩‍👧‍👦', 2],
  ['a Chinese character', '票', 2],
  ['a decomposed accent', 'e\u0301', 1],
]) {
  test(`X counts ${name} as ${expectedLength}`, () => {
    assert.equal(measureChannelText('x', text).length, expectedLength);
  });
}

for (const [name, text, expected] of [
  ['an empty text', '', ['GSM-7', 0]],
  ['160 letters', 'a'.repeat(160), ['GSM-7', 1]],
  ['161 letters', 'a'.repeat(161), ['GSM-7', 2]],
  ['81 euro signs', '€'.repeat(81), ['GSM-7', 2]],
  ['70 characters with a curly quote', `${'a'.repeat(69)}’`, ['UCS-2', 1]],
  ['202 characters with a curly quote', `${'a'.repeat(201)}’`, ['UCS-2', 4]],
]) {
  test(`an SMS of ${name} is ${expected.join(' × ')}`, () => {
    const { encoding, segmentCount } = measureChannelText('sms', text);
    assert.deepEqual([encoding, segmentCount], expected);
  });
}

test('an SMS within 459 units is over the limit when a split character forces a fourth segment', () => {
  const { length, isOverLimit } = measureChannelText(
    'sms',
    `${'a'.repeat(152)}€${'a'.repeat(305)}`,
  );
  assert.deepEqual([length, isOverLimit], [459, true]);
});

test('measures an SMS as long as a whole speech', () => {
  const { length, segmentCount } = measureChannelText('sms', 'a'.repeat(50_000));
  assert.deepEqual([length, segmentCount], [50_000, 327]);
});

test('replaceNonGsmPunctuation returns typographic text to GSM-7', () => {
  assert.equal(
    measureChannelText('sms', replaceNonGsmPunctuation('“We’re in” — wait…')).encoding,
    'GSM-7',
  );
});

test('rejects an unknown channel', () => {
  assert.throws(() => measureChannelText('fax', ''), /channel must be one of/);
});

test('findOverflowStart returns the first word that does not fit', () => {
  assert.equal(findOverflowStart('x', 'word '.repeat(60)), 280);
});

test('findOverflowStart leaves room for the footer', () => {
  assert.equal(findOverflowStart('x', 'word '.repeat(60), 'Paid for.'), 270);
});

test('removeNonGsmAccents keeps the letters that GSM-7 has', () => {
  assert.equal(
    removeNonGsmAccents('¡Reunión mañana, José! ¿Vendrás?'),
    '¡Reunion mañana, José! ¿Vendras?',
  );
});

for (const [language, text, letter] of [
  ['English', '“We’re in” 🎉', 'a'],
  ['Spanish', 'Reunión', 'ó'],
]) {
  test(`an SMS of the target length fits three segments in ${language}`, () => {
    const sms = letter.repeat(getTargetLength('sms', text));
    assert.equal(measureChannelText('sms', sms).isOverLimit, false);
  });
}

test('the target length leaves room for the footer', () => {
  assert.equal(getTargetLength('x', 'We won.', 60), 200);
});
