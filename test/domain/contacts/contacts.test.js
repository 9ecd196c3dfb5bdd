import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { CONTACTS } from '../../../functions/domain/contacts/collections.js';
import {
  buildConsentChanges,
  WITHDRAWN_SOURCE,
} from '../../../functions/domain/contacts/consent.js';
import { normalizePhone } from '../../../functions/domain/contacts/phone.js';
import { planImport } from '../../../functions/domain/contacts/planImport.js';
import {
  buildSearchIndex,
  searchContacts,
} from '../../../functions/domain/contacts/searchContacts.js';
import { fieldsStrategy } from '../../../src/services/sync/strategies/fieldsStrategy.js';
import { buildContact } from '../../support/buildContacts.js';

const NOW = new Date('2027-03-01T17:00:00Z');
const WITHDRAWAL = buildConsentChanges(
  {},
  { channel: 'email', source: WITHDRAWN_SOURCE, now: NOW },
);
const IMPORT_OPTIONS = {
  scope: 'campaign',
  now: NOW,
  consentWording: 'Sign-up sheet',
  hasStatedConsent: () => true,
  isOptedOut: () => false,
  isOfficeOnly: () => false,
};

const importRows = (rows, existingContacts) =>
  planImport(rows, existingContacts, IMPORT_OPTIONS).map(({ contact }) => contact);

for (const [input, country, expected] of [
  ['\u202D(202) 555-0142\u202C', 'US', '+12025550142'],
  ['202.555.0142 ext. 5', 'US', '+12025550142'],
  ['+44 (0)20 7946 0110', 'US', '+442079460110'],
  ['0044 20 7946 0110', 'US', '+442079460110'],
  ['442079460110', 'US', '+442079460110'],
  ['2079460110', 'GB', '+442079460110'],
  ['555-0142', 'US', null],
  ['2.025550142E+09', 'US', null],
  ['(202) 555-0142', 'ZZ', null],
]) {
  test(`normalizePhone reads ${JSON.stringify(input)} in ${country} as ${expected}`, () =>
    assert.equal(normalizePhone(input, country), expected));
}

for (const query of ['penalosa', 'PEÑA zoe', '(202) 555-0107', 'yard']) {
  test(`the search "${query}" finds its one contact`, () => {
    const expected = buildContact(7, { name: 'Zoë Peñalosa', tags: ['Yard sign'] });
    assert.deepEqual(searchContacts(buildSearchIndex([buildContact(1), expected]), query), [
      expected,
    ]);
  });
}

test('an import never clears an opt-out', () => {
  assert.equal(
    importRows([buildContact(0)], [buildContact(0, { unsubscribed_email: true })])[0]
      .unsubscribed_email,
    true,
  );
});

test('an import never restores withdrawn consent', () => {
  assert.equal(
    importRows([buildContact(0)], [buildContact(0, WITHDRAWAL)])[0].email_consent,
    false,
  );
});

test("a row's consent does not cover another stored phone number", () => {
  const stored = buildContact(0, { phone: '+13125550100', sms_consent: false });
  assert.equal(importRows([buildContact(0)], [stored])[0].sms_consent, false);
});

test('two emails with one phone stay two contacts', () => {
  assert.equal(importRows([buildContact(0), buildContact(100)], []).length, 2);
});

test('importing any rows twice adds nobody', () => {
  const addresses = fc.record({
    email: fc.constantFrom(null, 'a@example.org', 'b@example.org', 'c@example.org'),
    phone: fc.constantFrom(null, '+12025550100', '+12025550101', '+12025550102'),
  });
  const rows = fc.array(
    addresses.filter(({ email, phone }) => email || phone).map((values) => buildContact(0, values)),
  );
  const property = fc.property(rows, (fileRows) =>
    planImport(fileRows, importRows(fileRows, []), IMPORT_OPTIONS).every(
      ({ original }) => original !== null,
    ),
  );
  fc.assert(property, { seed: 1, numRuns: 500 });
});

test("a pulled withdrawal replaces a device's unpushed grant and keeps its other edits", () => {
  const stored = buildContact(0, { email_consent: false });
  const changes = {
    name: 'Edited',
    ...buildConsentChanges(stored, { channel: 'email', source: 'in_person', now: NOW }),
  };
  const entry = fieldsStrategy.trackChange(
    { record: stored, pending: null },
    { ...stored, ...changes },
    Object.keys(changes),
    CONTACTS,
  );
  const { record, pending } = fieldsStrategy.applyPull(
    entry,
    { ...stored, ...WITHDRAWAL },
    { collection: CONTACTS },
  );
  assert.deepEqual(
    [record.email_consent, record.name, pending.field_names],
    [false, 'Edited', ['name']],
  );
});
