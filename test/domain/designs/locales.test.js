import assert from 'node:assert/strict';
import { test } from 'node:test';
import { flattenObject } from 'es-toolkit/object';
import { BRAND_KITS, buildTemplateCases } from '../../../dev/contactSheet/cases.js';
import { getLayer } from '../../../functions/domain/designs/layers.js';
import { buildScene } from '../../../functions/domain/designs/scene/buildScene.js';
import { splitName } from '../../../functions/domain/designs/splitName.js';
import { DESIGN_STRINGS, isPrompt } from '../../../functions/domain/designs/strings/index.js';
import { buildDesign, EVENT, profile } from './support.js';

const SPANISH = { language: 'es' };
const BRITISH = { country: 'GB' };

function getSlotText(templateId, slot, profileChanges) {
  const events = [{ ...EVENT, is_all_day: true }];
  const design = buildDesign(templateId, { profile: { ...profile, ...profileChanges }, events });
  return getLayer(design, slot).text;
}

test('every locale defines every string', () => {
  const listKeys = (strings) => Object.keys(flattenObject(strings)).sort();
  for (const [locale, strings] of Object.entries(DESIGN_STRINGS)) {
    assert.deepEqual(listKeys(strings), listKeys(DESIGN_STRINGS['en-US']), locale);
  }
});

test('a Spanish profile gets Spanish words', () => {
  assert.equal(getSlotText('countdown', 'headline', SPANISH), 'días para las elecciones');
});

test('a UK profile gets British words', () => {
  assert.equal(getSlotText('countdown', 'headline', BRITISH), 'days until polling day');
});

test('a Spanish date starts with a capital', () => {
  assert.equal(getSlotText('event', 'date', SPANISH), 'Jueves, 25 de marzo');
});

test('a British date has the day before the month', () => {
  assert.match(getSlotText('event', 'date', BRITISH), /^Thursday,? 25 March$/);
});

test('a Spanish instruction counts as a prompt', () => {
  assert.equal(isPrompt(getSlotText('endorsement', 'headline', SPANISH)), true);
});

test('the QR code’s caption follows the locale', () => {
  const options = { format: 'card', brandKit: BRAND_KITS.dark, personId: 'spanish' };
  const [{ design, resources }] = buildTemplateCases(options);
  const caption = buildScene(design, resources).elements.find(({ id }) => id === 'qr_code');
  assert.equal(caption.text, 'Escanea y visita mi página');
});

test('a Spanish day and month stay on one line', () => {
  const cases = buildTemplateCases({
    format: 'card',
    brandKit: BRAND_KITS.dark,
    personId: 'spanish',
  });
  const { design, resources } = cases.find(({ design }) => design.template_id === 'event');
  const { lines } = buildScene(design, resources).elements.find(({ id }) => id === 'date');
  assert.ok(
    lines.some((line) => line.includes('25 de marzo')),
    lines.join('|'),
  );
});

const SPANISH_LAST_NAMES = {
  'Marisol Ibáñez Peña': 'Ibáñez Peña',
  'María José Pérez': 'Pérez',
  'Juan Carlos de la Cruz Soto': 'de la Cruz Soto',
  'Dra. Ana Ruiz': 'Ruiz',
  'Ana M. Ruiz': 'Ruiz',
};
for (const [name, expected] of Object.entries(SPANISH_LAST_NAMES)) {
  test(`the Spanish last name of ${name} is ${expected}`, () => {
    assert.equal(splitName(name, 'es').lastName, expected);
  });
}
