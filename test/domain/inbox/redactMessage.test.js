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
  ['My postcode is ls6 3jf', 'My postcode is [private]'],
  ['Ottawa K1A 0B1', 'Ottawa [private]'],
  ['I live at 9 Headingley Mount', 'I live at [private] Headingley Mount'],
  ['We are at number 12', 'We are at number [private]'],
  ['Use PO Box 312', 'Use PO Box [private]'],
  ['Write to ruth at example dot co dot uk', 'Write to [private]'],
  ['Find me on facebook.com/ruth.c', 'Find me on [private]'],
  ['Call +４４ ２０ ７９４６ ０９５８', 'Call [private]'],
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
  'The bins were missed on 06/01/2027',
  'Queues on the A65 7am to 9am',
];
for (const text of UNCHANGED_TEXTS) {
  test(`keeps "${text}"`, () => {
    assert.equal(redactText(text), text);
  });
}

test('redacts a phone number in the national format of the country', () => {
  const message = { received: { text: 'Telefon 030/901820' } };
  assert.equal(redactMessage(message, 'DE'), 'Telefon [private]');
});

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
