import assert from 'node:assert/strict';
import { test } from 'node:test';
import { dropLeadingTitles } from '../../functions/domain/names.js';

const EXPECTED_NAMES = {
  'Cllr. Amina Khan': 'Amina Khan',
  'Mr and Mrs Okafor': 'Okafor',
  'Doña Carmen Ríos': 'Carmen Ríos',
  'Lic. Ana Ruiz': 'Ana Ruiz',
  'Don Smith': 'Don Smith',
  'Luis Mayor': 'Luis Mayor',
};

for (const [name, expected] of Object.entries(EXPECTED_NAMES)) {
  test(`dropLeadingTitles turns "${name}" into "${expected}"`, () => {
    assert.equal(dropLeadingTitles(name.split(' ')).join(' '), expected);
  });
}
