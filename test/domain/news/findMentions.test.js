import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { findMentions } from '../../../functions/domain/news/findMentions.js';
import { findMentionContext } from '../../../functions/domain/news/mentions.js';

const listMatches = (text, ...names) =>
  findMentions(text, names).map(({ start, end }) => text.slice(start, end));

const MATCHING_FORMS = [
  ['Ann Lee', 'ANN LEE'],
  ['Ann Lee', 'Ann\u00a0\n Lee'],
  ['Ann Lee', 'Ann B. Lee'],
  ['Ann Lee', 'Ann</b> <i>Lee'],
  ['Ann B. Lee', 'Ann Lee'],
  ['Mary Ann Lee', 'Mary Ann B. Lee'],
  ['Jose Nunez', 'José Núñez'],
  ['Zoë René', 'Zoe\u0308 Rene\u0301'],
  ['Lukasz Strauss', 'Łukasz Strauß'],
  ["Pat O'Neil", 'Pat O’Neil'],
  ['Ana Ruiz-Soto', 'Ana Ruiz Soto'],
  ['J. R. Smith', 'J.R. Smith'],
  ['J.R. Smith', 'JR Smith'],
  ['Ana DeLeon', 'Ana De León'],
  ['Ana de Leon', 'Ana DeLeon'],
  ["Pat O'Neil", 'Pat O’ Neil'],
  ["José O'Neil", 'Jos&eacute;&nbsp;O&#8217;Neil'],
  ["Pat O'Neil", 'Pat ONeil'],
  ['Ann Lee', 'Ann “Annie” Lee'],
  ['Ann Lee', 'Ann\u200e Lee'],
  ['Ann Field', 'Ann ﬁeld'],
  ['Al King, Jr.', 'Al King Jr'],
  ['Ірина Коваль', 'ІРИНА КОВАЛЬ'],
];
for (const [name, form] of MATCHING_FORMS) {
  test(`finds ${name} written as ${JSON.stringify(form)}`, () => {
    assert.deepEqual(listMatches(`Today ${form} spoke.`, name), [form]);
  });
}

for (const text of [
  'Ann Lee’s plan',
  "'Ann Lee'",
  'an Ann Lee-backed bill',
  'anti-Ann Lee ads',
  'le projet d’Ann Lee',
  '&ldquo;Ann Lee&#x2019;s plan&rdquo;',
  'the mayor–Ann Lee–said',
]) {
  test(`finds Ann Lee in ${JSON.stringify(text)}`, () => {
    assert.deepEqual(listMatches(text, 'Ann Lee'), ['Ann Lee']);
  });
}

const NON_MENTIONS = [
  'Joann Leeds',
  'Ann Leeds',
  'Éann Lee',
  'Mary-Ann Lee',
  'Ann Lee-Smith',
  'I met Ann. Lee came later.',
  '<img alt="a > Ann Lee">',
  "<img alt='a > Ann Lee'>",
  '<li>Ann</li><li>Lee</li>',
  'I gave Ann a Lee jacket.',
  '/tag/ann-lee/',
  'ann-lee.jpg',
  '<!-- Ann Lee -->',
  'https://example.org/ann-lee',
  'example.org/people/ann-lee',
  'ann-lee@example.org',
];
for (const text of NON_MENTIONS) {
  test(`does not find Ann Lee in ${JSON.stringify(text)}`, () => {
    assert.deepEqual(listMatches(text, 'Ann Lee'), []);
  });
}

test('reports overlapping names once, as the longest', () => {
  assert.deepEqual(listMatches('Mayor Ann Lee spoke.', 'Ann Lee', 'Mayor Ann Lee'), [
    'Mayor Ann Lee',
  ]);
});

test('ignores blank names', () => {
  assert.deepEqual(findMentions('Any text.', ['', ' ', '.']), []);
});

test('returns offsets into the original after any Unicode text', () => {
  const prefixes = fc.string({ unit: 'binary' }).filter((text) => !text.includes('<'));
  const property = fc.property(prefixes, (prefix) => {
    assert.deepEqual(listMatches(`${prefix} Ann Lee`, 'Ann Lee'), ['Ann Lee']);
  });
  fc.assert(property, { seed: 7, numRuns: 500, examples: [['İß😀e\u0301한']] });
});

test('quotes the whole sentence, past an abbreviation', () => {
  const article = { title: 'Vote', text: 'It passed. Rep. Ann B. Lee voted no. Talks resume.' };
  assert.deepEqual(findMentionContext(article, ['Ann Lee']), {
    text: 'Rep. Ann B. Lee voted no.',
    start: 5,
    end: 15,
  });
});

test('quotes the title when only it has the name', () => {
  assert.equal(
    findMentionContext({ title: 'Ann Lee wins', text: 'Close race' }, ['Ann Lee']).text,
    'Ann Lee wins',
  );
});

test('finishes for a name of 35 initials', () => {
  assert.deepEqual(findMentions(`Al ${'a '.repeat(20)}Roe`, [`Al ${'a '.repeat(35)}Lee`]), []);
});

test('does not read the last letter of a word as an initial', () => {
  assert.deepEqual(listMatches('Mack Jones spoke.', 'Mac Jones'), []);
});
