import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { range, sumBy } from 'es-toolkit/math';
import { mapValues } from 'es-toolkit/object';
import { zipSync } from 'fflate';
import { CONTACT_LISTS, CONTACTS } from '../../../functions/domain/contacts/collections.js';
import { buildContacts } from '../../support/buildContacts.js';
import { createReachServer } from '../../support/createReachServer.js';
import { assertUserMessage } from '../support.js';
import { buildIds, buildLimitPattern } from './support.js';

const RELATIONSHIPS = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const WORKBOOK_PARTS = {
  'xl/workbook.xml': `<workbook xmlns:r="${RELATIONSHIPS}"><sheets><sheet name="People" sheetId="1" r:id="rId1"/></sheets></workbook>`,
  'xl/_rels/workbook.xml.rels': `<Relationships><Relationship Id="rId1" Type="${RELATIONSHIPS}/worksheet" Target="worksheets/sheet1.xml"/></Relationships>`,
  'xl/worksheets/sheet1.xml':
    '<worksheet><sheetData><row r="1"><c r="A1" t="inlineStr"><is><t>kim@example.org</t></is></c></row></sheetData></worksheet>',
};

const server = await createReachServer();
after(server.close);

/** Resolves to the number of new contacts in `content`, for an account that has `contacts`. */
async function countNewContacts(content, contacts = []) {
  const account = await server.createReachAccount({ contacts });
  const input = { file_name: 'people', data: Buffer.from(content).toString('base64') };
  return (await account.callFunction('previewContactImport', input)).new_count;
}

/** Returns a CSV file of one contact, whose note fills it to `byteCount`. */
const buildPaddedCsv = (byteCount) => 'Email,Notes\nkim@example.org,'.padEnd(byteCount, 'a ');

function buildLongCsv(rowCount) {
  return ['Email', ...range(rowCount).map((index) => `row${index}@example.org`)].join('\n');
}

/** Returns a workbook of one contact, whose embedded image fills it to `unpackedByteCount`. */
function buildPaddedWorkbook(unpackedByteCount) {
  const parts = mapValues(WORKBOOK_PARTS, (text) => Buffer.from(text));
  const paddingLength = unpackedByteCount - sumBy(Object.values(parts), ({ length }) => length);
  return zipSync({ ...parts, 'xl/media/image1.bmp': Buffer.alloc(paddingLength) }, { level: 1 });
}

async function setUpList(memberCount) {
  const account = await server.createReachAccount();
  await account.writeRecords(CONTACT_LISTS, [{ id: 'list-1', contact_ids: buildIds(memberCount) }]);
  return account;
}

test('a contact file of 7 MB is read', async () => {
  assert.equal(await countNewContacts(buildPaddedCsv(7_000_000)), 1);
});

test('a contact file over 7 MB is refused', () =>
  assertUserMessage(() => countNewContacts(buildPaddedCsv(7_000_001)), /\b7 MB/));

test('a workbook that unpacks to 100 MB is read', async () => {
  assert.equal(await countNewContacts(buildPaddedWorkbook(100_000_000)), 1);
});

test('a workbook that unpacks to over 100 MB is refused', () =>
  assertUserMessage(() => countNewContacts(buildPaddedWorkbook(100_000_001)), /\b100 MB/));

test('a file that brings a profile to 50,000 contacts is accepted', async () => {
  assert.equal(await countNewContacts(buildLongCsv(50_000)), 50_000);
});

test('a file that brings a profile to 50,001 contacts is refused', () =>
  assertUserMessage(
    () => countNewContacts(buildLongCsv(50_000), buildContacts(1)),
    buildLimitPattern(50_000),
  ));

test('a file of 50,001 rows is refused', () =>
  assertUserMessage(() => countNewContacts(buildLongCsv(50_001)), buildLimitPattern(50_000)));

test('an import that brings a list to 25,000 contacts is stored', async () => {
  const account = await setUpList(24_999);
  await account.importCsv(buildLongCsv(1));
  const [list] = await account.listRecords(CONTACT_LISTS);
  assert.equal(list.contact_ids.length, 25_000);
});

test('an import that brings a list to 25,001 contacts is refused whole', async () => {
  const account = await setUpList(24_999);
  await assertUserMessage(() => account.importCsv(buildLongCsv(2)), buildLimitPattern(25_000));
  assert.deepEqual(await account.listRecords(CONTACTS), []);
});
