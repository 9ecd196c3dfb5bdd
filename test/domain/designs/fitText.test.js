import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { fitText } from '../../../functions/domain/designs/text/fitText.js';
import { measureText } from '../../../functions/domain/designs/text/measureText.js';

const font = { fontFamily: 'Montserrat_800ExtraBold', tracking: 0, lineHeight: 1.1 };
const BOX = { font, maxWidth: 900, maxHeight: 400, maxFontSize: 100 };
const anyText = fc
  .array(
    fc.oneof(fc.lorem(), fc.constantFrom(' ', '\n', '-', '/'), fc.string({ unit: 'grapheme' })),
    { maxLength: 40, size: 'max' },
  )
  .map((parts) => parts.join(''));

test('short text keeps maxFontSize', () => {
  assert.equal(fitText({ ...BOX, text: 'Vote' }).fontSize, 100);
});

test('any text fits its box', () => {
  const property = fc.property(anyText, (text) => {
    const { lines, fontSize, width } = fitText({ ...BOX, text });
    return width <= BOX.maxWidth && lines.length * fontSize * font.lineHeight <= BOX.maxHeight;
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});

test('wrapping loses no character', () => {
  const removeSpaces = (text) => text.replace(/\s/g, '');
  const property = fc.property(
    anyText,
    (text) => removeSpaces(fitText({ ...BOX, text }).lines.join('')) === removeSpaces(text),
  );
  fc.assert(property, { seed: 1, numRuns: 500 });
});

test('a long name shrinks instead of breaking', () => {
  assert.deepEqual(fitText({ ...BOX, text: 'Wolfeschlegelsteinhausen' }).lines, [
    'Wolfeschlegelsteinhausen',
  ]);
});

test('typed line breaks are kept', () => {
  assert.deepEqual(fitText({ ...BOX, text: 'Yes\r\nwe\ncan' }).lines, ['Yes', 'we', 'can']);
});

test('a date is not broken between its month and day', () => {
  const { lines } = fitText({ ...BOX, text: 'Thu, Mar 25, 6:30 PM' });
  assert.deepEqual(lines, ['Thu, Mar 25,', '6:30 PM']);
});

test('Chinese text wraps between ideographs', () => {
  const { lines, fontSize } = fitText({ ...BOX, text: '夜班工人也应该有回家的路可以走' });
  assert.deepEqual([lines.length, fontSize], [2, 100]);
});

test('an accented letter measures as its base letter', () => {
  assert.equal(measureText('Núñez', font), measureText('Nunez', font));
});

test('a UK postcode stays on one line', () => {
  assert.deepEqual(fitText({ ...BOX, maxWidth: 350, text: 'SW1A 2AB' }).lines, ['SW1A 2AB']);
});

test('a time with a lower-case "pm" stays on one line', () => {
  assert.deepEqual(fitText({ ...BOX, maxWidth: 300, text: '6:30 pm' }).lines, ['6:30 pm']);
});
