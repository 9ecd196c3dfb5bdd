// Imitations of other tools' exports, with fictional people and model-labelled values.

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { pick } from 'es-toolkit/object';
import { parseContactFile } from '../../../functions/parsers/parseContactFile.js';

const EMAIL = 'ann@example.org';
const PHONE = '+12025550110';

const parseText = (text) =>
  parseContactFile({ bytes: Buffer.from(text), fileName: 'list', defaultCountry: 'US' });

async function assertLastContact(text, expected) {
  const { contacts } = await parseText(text);
  assert.deepEqual(pick(contacts.at(-1), Object.keys(expected)), expected);
}

test("reads ActBlue's text opt-out", () =>
  assertLastContact('Donor Phone,Text Message Opt In\n2025550110,opt_out', {
    unsubscribed_sms: true,
  }));

test("ActBlue's Mobile flag is no invalid phone", async () => {
  const { incompleteRows } = await parseText(`Donor Email,Donor Phone,Mobile\n${EMAIL},,t`);
  assert.deepEqual(incompleteRows, []);
});

test("reads Action Network's prefixed columns", () =>
  assertLastContact('Phone Number,can2_phone,can2_user_tags\n,12025550110,"Driver, Ward 3"', {
    phone: PHONE,
    tags: ['Driver', 'Ward 3'],
  }));

test("takes Eventbrite's attendee, not the buyer", () =>
  assertLastContact(
    `Buyer first name,Buyer email,Attendee first name,Attendee email\nBo,bo@example.org,Ann,${EMAIL}`,
    { name: 'Ann', email: EMAIL },
  ));

test('takes the email with the lowest number in any column order', () =>
  assertLastContact(`E-mail 2 - Value,E-mail 1 - Value\noffice@example.org,${EMAIL}`, {
    email: EMAIL,
  }));

test('a phone type applies to its own column in any column order', () =>
  assertLastContact('Phone,Phone Type,Phone 2,Phone 2 Type\n2025550199,Fax,2025550110,Home', {
    phone: PHONE,
  }));

test("a vCard's grouped label marks a fax", () =>
  assertLastContact(
    'BEGIN:VCARD\nVERSION:3.0\nitem1.TEL:2025550199\nitem1.X-ABLabel:_$!<OtherFAX>!$_\nTEL:2025550110\nEND:VCARD',
    { phone: PHONE },
  ));

test('matches a column that is empty in its first hundred rows', () =>
  assertLastContact(`Email,Can we have your phone?\n${`${EMAIL},\n`.repeat(100)},2025550110`, {
    phone: PHONE,
  }));

test('reads an accent that follows 300 KB of ASCII', () =>
  assertLastContact(`Name,Email,Notes\nBo,bo@example.org,${'note '.repeat(60000)}\nZoë,${EMAIL},`, {
    name: 'Zoë',
  }));

for (const [headers, cells, expectedName] of [
  ['Nombre,Primer apellido,Segundo apellido', 'Ana,García,López', 'Ana García López'],
  ['Apellido materno,Apellido paterno,Nombre(s)', 'López,García,Ana', 'Ana García López'],
  ['Nombres,Apellido 1,Apellido 2', 'Ana,García,López', 'Ana García López'],
  ['¿Cuál es tu nombre?', 'Ana García', 'Ana García'],
  ['Name,First name', 'Lee,Ann', 'Ann Lee'],
  ['Name,First name', 'Ann,Ann', 'Ann'],
  ['First name,Last name', 'Ann,N/A', 'Ann'],
  ['First name,Last name', 'Nan,Null', 'Nan Null'],
  [' "Name"', ' "Ann Lee"', 'Ann Lee'],
]) {
  test(`${cells} under ${headers} is ${expectedName}`, () =>
    assertLastContact(`Email,${headers}\n${EMAIL},${cells}`, { name: expectedName }));
}

for (const [cell, expectedPhone] of [
  ['"2,025,550,110.00"', PHONE],
  ["2'025'550'110", PHONE],
  ['2.025550110E+09', PHONE],
  ['2.02555011E+09', null],
  ['202/555-0110', PHONE],
  ['202-555-0110/202-555-0111', PHONE],
]) {
  test(`phone cell ${cell} gives ${expectedPhone}`, () =>
    assertLastContact(`Email,Phone\n${EMAIL},${cell}`, { phone: expectedPhone }));
}

for (const cell of [
  `${EMAIL}.`,
  `${EMAIL}#mailto:${EMAIL}#`,
  `${EMAIL}/bo@example.org`,
  `Home: ${EMAIL}`,
]) {
  test(`email cell ${cell} gives its first address`, () =>
    assertLastContact(`Name,Email\nAnn,${cell}`, { email: EMAIL }));
}

for (const [header, expectedRole] of [
  ['Acepta correos', 'email_consent'],
  ['Acepta SMS', 'sms_consent'],
  ['Can we text you?', 'sms_consent'],
  ['GDPR Consent', 'all_consent'],
  ['Photo consent', 'ignored'],
  ['Email verified', 'ignored'],
  ['I do not agree to emails', 'email_opt_out'],
]) {
  test(`yes and no under "${header}" are ${expectedRole}`, async () => {
    const { columns } = await parseText(`Email,${header}\n${EMAIL},Sí\nbo@example.org,N`);
    assert.equal(columns[1].role, expectedRole);
  });
}
