import assert from 'node:assert/strict';
import { test } from 'node:test';
import iconv from 'iconv-lite';
import { parseContactFile } from '../../../functions/parsers/parseContactFile.js';

async function parseEncodedName({ name, encoding, country }) {
  const bytes = iconv.encode(`Name,Email\r\n${name},ann@example.org\r\n`, encoding);
  const { contacts } = await parseContactFile({ bytes, fileName: 'list', defaultCountry: country });
  return contacts[0].name;
}

for (const [country, codePage, name] of [
  ['US', 'cp1252', 'Inès Peña'],
  ['PL', 'cp1250', 'Łucja Wąsowska'],
  ['CZ', 'cp1250', 'Jiří Dvořák'],
  ['UA', 'cp1251', 'Олена Її'],
  ['GR', 'cp1253', 'Άννα Παππά'],
  ['TR', 'cp1254', 'Işıl Doğan'],
  ['IL', 'cp1255', 'דנה לוי'],
  ['EG', 'cp1256', 'ليلى حسن'],
  ['LT', 'cp1257', 'Rūta Žukaitė'],
  ['VN', 'cp1258', 'Lê Thư'],
  ['TH', 'cp874', 'สมชาย ใจดี'],
  ['JP', 'cp932', '髙橋 花子'],
  ['JP', 'cp932', '林'],
  ['KR', 'cp949', '김민준'],
  ['CN', 'cp936', '王芳'],
  ['TW', 'cp950', '陳怡君'],
]) {
  for (const encoding of [codePage, 'utf-8', 'utf-16']) {
    test(`reads ${name} from ${encoding} for a profile in ${country}`, async () => {
      assert.equal(await parseEncodedName({ name, encoding, country }), name);
    });
  }
}

test('reads ASCII for a profile whose code page is multi-byte', async () => {
  const name = 'Ann Lee';
  assert.equal(await parseEncodedName({ name, encoding: 'ascii', country: 'JP' }), name);
});
