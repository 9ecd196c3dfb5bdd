import assert from 'node:assert/strict';
import { test } from 'node:test';
import { pick } from 'es-toolkit/object';
import * as fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { AppError } from '../../../functions/domain/errors.js';
import { parseContactFile } from '../../../functions/parsers/parseContactFile.js';

const TABLE = [
  ['First name', 'Last name', 'E-mail', 'Phone', 'Gift'],
  ['Inès', 'D’Arcy', 'INES@example.org', '(202) 555-0110', '10,50'],
  ['Tom', 'Peña', '', '2025550111', '5,00'],
];
const EXPECTED_PEOPLE = [
  { name: 'Inès D’Arcy', email: 'ines@example.org', phone: '+12025550110' },
  { name: 'Tom Peña', email: null, phone: '+12025550111' },
];

const parseFile = (content, options) =>
  parseContactFile({
    bytes: Buffer.from(content),
    fileName: 'list',
    defaultCountry: 'US',
    ...options,
  });
const parsePeople = async (...args) =>
  (await parseFile(...args)).contacts.map((contact) => pick(contact, ['name', 'email', 'phone']));

function renderSheet(table) {
  const renderCell = (value, reference) =>
    /^\d+$/.test(value)
      ? `<c r="${reference}"><v>${value}</v></c>`
      : `<c r="${reference}" t="inlineStr"><is><t>${value}</t></is></c>`;
  const renderRow = (cells, number) =>
    `<row r="${number}">${cells.map((value, index) => renderCell(value, 'ABCDE'[index] + number)).join('')}</row>`;
  return table.map((cells, index) => renderRow(cells, index + 1)).join('');
}

function buildWorkbook(...sheets) {
  const relationships = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
  const renderAll = (render) => sheets.map((_, index) => render(index + 1)).join('');
  const files = {
    'xl/workbook.xml': `<workbook xmlns:r="${relationships}"><sheets>${renderAll((id) => `<sheet name="Sheet ${id}" sheetId="${id}" r:id="rId${id}"/>`)}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${renderAll((id) => `<Relationship Id="rId${id}" Type="${relationships}/worksheet" Target="worksheets/sheet${id}.xml"/>`)}</Relationships>`,
  };
  sheets.forEach(
    (rows, index) =>
      (files[`xl/worksheets/sheet${index + 1}.xml`] =
        `<worksheet><sheetData>${rows}</sheetData></worksheet>`),
  );
  return zipSync(
    Object.fromEntries(Object.entries(files).map(([name, text]) => [name, strToU8(text)])),
    { level: 1 },
  );
}

const SAVED_FORMS = {
  'UTF-8 with a byte order mark': `\ufeff${Papa.unparse(TABLE)}`,
  'Windows-1252 with semicolons': iconv.encode(Papa.unparse(TABLE, { delimiter: ';' }), 'win1252'),
  'UTF-16 with tabs': iconv.encode(Papa.unparse(TABLE, { delimiter: '\t' }), 'utf16'),
  'CR line ends': Papa.unparse(TABLE, { newline: '\r' }),
  'a separator hint': `sep=|\r\n${Papa.unparse(TABLE, { delimiter: '|' })}`,
  'title and empty rows': Papa.unparse(
    [['Email list, March'], [''], ['Phone'], TABLE[0], [''], ...TABLE.slice(1)],
    { delimiter: ';' },
  ),
  'upper-case headers': Papa.unparse([
    ['FIRSTNAME', 'LAST_NAME', 'EMAIL ADDRESS', 'CELL #'],
    ...TABLE.slice(1),
  ]),
  'a repeated header and a total': Papa.unparse([
    TABLE[0],
    TABLE[1],
    TABLE[0],
    TABLE[2],
    ['Total', '', '', '4055550121', ''],
  ]),
  'questions as headers': Papa.unparse([
    ['Your first name?', 'And your last name?', 'Where can we email you?', 'Best phone to call'],
    ...TABLE.slice(1),
  ]),
  'no header': Papa.unparse(TABLE.slice(1)),
  'thousands separators': Papa.unparse(TABLE).replace('2025550111', '"2,025,550,111"'),
  'a workbook with a cover sheet': buildWorkbook(
    renderSheet([['Read me']]),
    renderSheet([['Supporters'], ...TABLE]),
  ),
  'vCard 2.1 from Android': `BEGIN:VCARD\nVERSION:2.1\nN;CHARSET=UTF-8;ENCODING=QUOTED-PRINTABLE:D=E2=80=99Arcy;In=\n=C3=A8s;;;\nTEL;FAX:202-555-0199\nTEL;HOME:202-555-0110\nEMAIL;HOME:ines@example.org\nEND:VCARD\nBEGIN:VCARD\nVERSION:4.0\nFN:Tom Peña\nTEL;TYPE=home:202-555-0198\nTEL;VALUE=uri;TYPE="voice,cell":tel:+1-202-555-0111\nEND:VCARD\n`,
};
for (const [form, content] of Object.entries(SAVED_FORMS)) {
  test(`reads ${form}`, async () => assert.deepEqual(await parsePeople(content), EXPECTED_PEOPLE));
}

for (const encoding of ['utf-8', 'win1252']) {
  test(`reads the only accented name among English notes in ${encoding}`, async () => {
    const text =
      'Name,Email,Notes\nZoë Lee,zoe@example.org,wants to help in the fall and at the meeting';
    const [person] = await parsePeople(iconv.encode(text, encoding));
    assert.equal(person.name, 'Zoë Lee');
  });
}

test('matches the columns of a file without a header by their cells', async () => {
  assert.deepEqual(
    await parsePeople('Inès D’Arcy,202-555-0110,ines@example.org\nTom Peña,202-555-0111,'),
    EXPECTED_PEOPLE,
  );
});

test("reads each person in an email's To line", async () => {
  const people = await parsePeople('Ann Lee <ann@example.org>, Bo Chen <bo@example.org>');
  assert.deepEqual(
    people.map(({ name }) => name),
    ['Ann Lee', 'Bo Chen'],
  );
});

for (const header of ['Contact', 'Supporter', 'Nombre y apellidos']) {
  test(`reads names under "${header}"`, async () => {
    const [person] = await parsePeople(`${header},Email\nAnn Lee,ann@example.org`);
    assert.equal(person.name, 'Ann Lee');
  });
}

test('a column of yes and no under "Supporter" holds no names', async () => {
  const [person] = await parsePeople('Supporter,Email\nYes,ann@example.org');
  assert.equal(person.name, '');
});

test('columnRoles replaces the automatic match', async () => {
  const people = await parsePeople('Who,Email\nAnn,ann@example.org', {
    columnRoles: ['name', 'email'],
  });
  assert.equal(people[0].name, 'Ann');
});

test('prefers a mobile number and never takes a fax number', async () => {
  const people = await parsePeople(
    'Email,Phone 1 - Label,Phone 1 - Value,Phone 2 - Label,Phone 2 - Value\na@example.org,Home,202-555-0110,Mobile,202-555-0111\nb@example.org,Work Fax,202-555-0112,,',
  );
  assert.deepEqual(
    people.map(({ phone }) => phone),
    ['+12025550111', null],
  );
});

test('a rejected row has its number in the file and its reason', async () => {
  const { rejectedRows } = await parseFile(
    'Title\n\nName,Email,Phone\nAnn,ann lee@example.org,\nBo,,2.02556E+09\nCy,,',
  );
  assert.deepEqual(
    rejectedRows.map((row) => [row.row_number, row.reason]),
    [
      [4, 'invalid_email'],
      [5, 'invalid_phone'],
      [6, 'no_address'],
    ],
  );
});

for (const [header, value, expected] of [
  ['UNSUB_TIME', '2026-05-10 08:30:12', true],
  ['email_opt_in', 'FALSE', true],
  ['do_not_contact', 'true', true],
  ['Status', 'Unsubscribed', true],
  ['can2_subscription_status', 'unsubscribed', true],
  ['Unsubscribed from all email', 'true', true],
  ['EMAIL_BLACKLISTED', 'Yes', true],
  ['Don’t email', 'x', true],
  ['Dado de baja', 'Sí', true],
  ['No contactar', 'x', true],
  ['Estado', 'Baja', true],
  ['Estado', 'Baja California', false],
  ['Unsubscribe link', 'https://example.org/u', false],
  ['Unsubscribed', 'no', false],
  ['do_not_call', 'true', false],
]) {
  test(`${header} "${value}" gives unsubscribed_email ${expected}`, async () => {
    assert.equal(
      (await parseFile(`Email,${header}\na@example.org,${value}`)).contacts[0].unsubscribed_email,
      expected,
    );
  });
}

const REFUSED_FILES = [
  ['contact_file_empty', () => ' \n,,\n'],
  [
    'contact_file_unpacked_too_large',
    () => buildWorkbook('<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>'),
  ],
  ['contact_file_unreadable', () => buildWorkbook(renderSheet(TABLE)).subarray(0, 200)],
  ['contact_file_unreadable', () => Buffer.from('d0cf11e0a1b11ae1'.padEnd(1024, '0'), 'hex')],
  ['contact_file_quote_unclosed', () => 'Name,Email\n"Ann,a@example.org\nBo,b@example.org\n'],
];
REFUSED_FILES.forEach(([code, buildContent], index) => {
  test(`refuses file ${index} with ${code}`, () =>
    assert.rejects(parseFile(buildContent()), { code }));
});

test('arbitrary bytes give a result or an AppError', () =>
  fc.assert(
    fc.asyncProperty(fc.uint8Array({ maxLength: 200 }), (bytes) =>
      parseFile(bytes).then(Boolean, (error) => error instanceof AppError),
    ),
    { seed: 1 },
  ));
