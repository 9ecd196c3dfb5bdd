import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { redactMessage } from '../../../functions/domain/inbox/redactMessage.js';

const redactText = (text, name = '') => redactMessage({ received: { name, text } });

const REDACTED_CASES = [
  ['Write to ruth.c+city@example.org.', 'Write to [private].'],
  ['Call (202) 555-0142 after six', 'Call [private] after six'],
  ['Call +44 20 7946 0958', 'Call [private]'],
  ['Call 555-0142', 'Call [private]'],
  ['Call 202.555.0142 or 202.555.0143', 'Call [private] or [private]'],
  ['I am @ruth_c on X', 'I am [private] on X'],
  ['See https://example.org/ruth for photos', 'See [private] for photos'],
  ['I live at 14 Alder Lane', 'I live at [private] Alder Lane'],
  ['Flat 3b, 27 Orchard Close', 'Flat [private], [private] Orchard Close'],
  ['Vivo en la calle de la Paz, 14', 'Vivo en la calle de la Paz, [private]'],
  ['My postcode is SW1A 1AA', 'My postcode is [private]'],
];
for (const [text, expected] of REDACTED_CASES) {
  test(`redacts the contact detail in "${text}"`, () => {
    assert.equal(redactText(text), expected);
  });
}

const UNCHANGED_TEXTS = [
  'Keep Route 12 on Mill Road at 11:30',
  'The 2026-2027 budget is $1,500,000',
  'Why did 3 local schools close?',
  'The hearing is on 2027-03-28',
];
for (const text of UNCHANGED_TEXTS) {
  test(`keeps "${text}"`, () => {
    assert.equal(redactText(text), text);
  });
}

test('redacts each word of the sender name', () => {
  assert.equal(
    redactText('Thanks, JOSÉ (Mr. Núñez)', 'José Núñez'),
    'Thanks, [private] (Mr. [private])',
  );
});

test('keeps the particles of the sender name elsewhere in the text', () => {
  assert.equal(
    redactText('La luz de la plaza. María', 'María de la Cruz'),
    'La luz de la plaza. [private]',
  );
});

test('keeps a word that only contains the sender name', () => {
  assert.equal(redactText('Tell the truth', 'Ruth'), 'Tell the truth');
});

test('redacts any email address', () => {
  const isRedacted = (email) =>
    redactText(`Write to ${email} today`) === 'Write to [private] today';
  fc.assert(fc.property(fc.emailAddress(), isRedacted), { seed: 1 });
});
