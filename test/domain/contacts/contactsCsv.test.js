import assert from 'node:assert/strict';
import { test } from 'node:test';
import { omit } from 'es-toolkit/object';
import * as fc from 'fast-check';
import Papa from 'papaparse';
import { normalizeName } from '../../../functions/domain/contacts/contactText.js';
import { formatContactsCsv } from '../../../functions/domain/contacts/contactsCsv.js';
import { parseContactFile } from '../../../functions/parsers/parseContactFile.js';
import { buildContact } from '../../support/buildContacts.js';

const parseFile = (text) =>
  parseContactFile({ bytes: Buffer.from(text), fileName: 'contacts.csv' });

test('an exported cell never starts a formula', () => {
  const [, cells] = Papa.parse(
    formatContactsCsv([buildContact(0, { name: '=SUM(A1)', tags: ['@home'] })]),
  ).data;
  assert.deepEqual(
    cells.filter((cell) => /^[=+\-@]/.test(cell)),
    [],
  );
});

test('an export imports back unchanged', () => {
  const names = fc.tuple(
    fc.constantFrom('', '=', "'=", '+', "'", '"'),
    fc.string({ unit: 'grapheme' }),
  );
  const record = {
    at: '2027-03-01T17:00:00.000Z',
    source: 'page',
    wording: 'Yes, "keep" me posted',
  };
  const property = fc.asyncProperty(names, async (parts) => {
    const name = normalizeName(parts.join(''));
    const contact = buildContact(0, {
      name,
      tags: ['Ward 4', '=x'],
      scopes: ['official'],
      unsubscribed_sms: true,
      email_consent_record: record,
      sms_consent_record: record,
    });
    assert.deepEqual((await parseFile(formatContactsCsv([contact]))).contacts, [
      omit(contact, ['id', 'undeliverable_email']),
    ]);
  });
  return fc.assert(property, { seed: 1 });
});
