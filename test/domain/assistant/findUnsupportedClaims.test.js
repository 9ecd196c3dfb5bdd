import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { findUnsupportedClaims } from '../../../functions/domain/assistant/findUnsupportedClaims.js';

const listMarkedTexts = (text, sources = []) =>
  findUnsupportedClaims(text, sources).map(({ start, end }) => text.slice(start, end));

const MARKED_CLAIMS = [
  ['About 1,400 riders use it.', '1,400', 'figure'],
  ['It costs $2.5 million a year.', '$2.5 million', 'figure'],
  ['Rents rose 7%.', '7%', 'figure'],
  ['We hired twenty-five nurses.', 'twenty-five', 'figure'],
  ['Call (202) 555-0142 today.', '(202) 555-0142', 'figure'],
  ['共有1400名乘客', '1400', 'figure'],
  ['Vote on Tuesday, November 3, 2026.', 'Tuesday, November 3, 2026', 'date'],
  ['Two-thirds agree.', 'Two-thirds', 'figure'],
  ['Son treinta y cinco familias.', 'treinta y cinco', 'figure'],
  ['Nos vemos el jueves.', 'jueves', 'date'],
  ['Come on Thursday.', 'Thursday', 'date'],
  ['It opens in June.', 'June', 'date'],
  ['Closed since 2019.', '2019', 'date'],
  ['Doors open at 6:30 pm.', '6:30 pm', 'date'],
  ['She said “we have 40 days left” to me.', '“we have 40 days left”', 'quotation'],
  ['He said ‘it’s not enough’ twice.', '‘it’s not enough’', 'quotation'],
  ['Sie sagte „wir schaffen es“ gestern.', '„wir schaffen es“', 'quotation'],
  ['We saved millions of dollars.', 'millions', 'figure'],
  ['Tens of thousands came.', 'Tens of thousands', 'figure'],
  ['Rents have doubled.', 'doubled', 'figure'],
  ['Nearly half of us rent.', 'half', 'figure'],
  ['Ayudamos a miles de familias.', 'miles', 'figure'],
  ['Abrimos dos escuelas en la colonia.', 'dos', 'figure'],
  ['Son once niños.', 'once', 'figure'],
  ['Give Alma half of it.', 'half', 'figure'],
  ['Abre en marzo.', 'marzo', 'date'],
  ['She wrote “we will\nnot stop” here.', '“we will\nnot stop”', 'quotation'],
  ['She wrote "we will\nnot stop" here.', '"we will\nnot stop"', 'quotation'],
  ['“We won.\n\n“We go on,” she said.', '“We won.\n\n“We go on,”', 'quotation'],
  ['Dijo: «Ganamos.\n\n»Y seguimos».', '«Ganamos.\n\n»Y seguimos»', 'quotation'],
  ['See (https://example.org/plan-2027).', 'https://example.org/plan-2027', 'url'],
  ['Go to example.org/join.', 'example.org/join', 'url'],
  ['Write to dana@example.org.', 'dana@example.org', 'url'],
];

for (const [text, claim, type] of MARKED_CLAIMS) {
  test(`marks ${JSON.stringify(claim)} as a ${type}`, () => {
    const start = text.indexOf(claim);
    assert.deepEqual(findUnsupportedClaims(text, []), [{ start, end: start + claim.length, type }]);
  });
}

const EQUIVALENT_FORMS = [
  ['1,400 riders', '1400 riders'],
  ['1.400 Fahrgäste', '1 400 usagers'],
  ['١٤٠٠', '1,400'],
  ['$2 million', '$2M'],
  ['$2,000,000', 'two million dollars'],
  ['$2 million', '2 million'],
  ['£1.1bn', '£1,100 million'],
  ['$410k', '$410,000.00'],
  ['twelve schools', '12 schools'],
  ['a dozen schools', '12 schools'],
  ['one hundred and twenty jobs', '120 jobs'],
  ['one thousand four hundred', 'fourteen hundred'],
  ['half a million', '500,000'],
  ['two and a half million', '2.5 million'],
  ['the fourth year', 'the 4th year'],
  ['forty percent', '40%'],
  ['2,5 %', '2.5 per cent'],
  ['2000 doors', '2,000 doors'],
  ['March 3', 'the 3rd of March'],
  ['Mar. 3rd', '3 de marzo'],
  ['March 3, 2027', '2027-03-03'],
  ['March 4, 2027', '4/3/2027'],
  ['6:30 p.m.', '18:30'],
  ['7pm', '7:00 PM'],
  ['noon', '12 p.m.'],
  ['Thursday', 'thurs'],
  ['Wednesday', 'el miércoles'],
  ['Saturday', 'on Sat'],
  ['Monday, March 3', 'Mon. 3 March'],
  ['March 3', '3 march at the library'],
  ['7pm', 'at 7.'],
  ['7pm', '7 o’clock'],
  ['19h30', '7:30 pm'],
  ['doce familias', '12 families'],
  ['tres mil vecinos', '3,000 neighbors'],
  ['dos millones', '2 million'],
  ['dos millones de dólares', '$2M'],
  ['quinientas familias', '500 families'],
  ['ciento veinte casas', '120 homes'],
  ['mil vecinos', '1.000 vecinos'],
  ['un millón y medio', '1,5 millones'],
  ['medio millón', '500 mil'],
  ['1.500 millones', '1.5 billion'],
  ['2 mil 500 millones', '2.500 millones'],
  ['40 dólares', '$40'],
  ['la mitad', '50%'],
  ['dos tercios', 'two-thirds'],
  ['se duplicó', 'doubled'],
  ['cientos de miles', 'hundreds of thousands'],
  ['6 de la tarde', '18:00'],
  ['6:30 p. m.', '18:30'],
  ['primero de mayo', '1.º de mayo'],
  ['Fourth of July', 'July 4'],
  ['.5%', '0.5%'],
  ['a third of riders', '1/3 of riders'],
  ['three-quarters', '75%'],
  ['(202) 555-0142', '+12025550142'],
  ['https://www.Example.org/plan/', 'example.org/plan'],
];

for (const [first, second] of EQUIVALENT_FORMS) {
  test(`${first} and ${second} support each other`, () => {
    assert.equal(listMarkedTexts(first).length, 1);
    assert.deepEqual(
      [...listMarkedTexts(first, [second]), ...listMarkedTexts(second, [first])],
      [],
    );
  });
}

const IMPLIED_CLAIMS = [
  ['Tuesday, November 3', '2026-11-03'],
  ['in November', 'November 3, 2026'],
  ['in 2026', 'November 3, 2026'],
  ['on the 3rd.', 'November 3'],
  ['from 6 p.m. to 8 p.m. Saturday', 'Sat 6-8pm'],
  ['6–8 pm', 'from 6pm to 8pm'],
  ['Wednesday at 7pm', 'hearing wed at 7'],
  ['between $2 million and $3 million', '$2-3M'],
  ['$500', 'from $500 to $2 million'],
  ['March 5', 'March 3-5'],
  ['March 3', '3–5 March'],
  ['10%', 'from 10 to 15 percent'],
  ['thousands of riders', '4,200 riders'],
  ['millions of dollars', '$35M'],
  ['a las seis de la tarde', 'a las 6 de la tarde'],
  ['example.org', 'https://example.org/plan'],
  ['“We’re not done,” she said', "I told them we're not done."],
  ['"The bus ... gets nurses home"', 'The bus is old, but it gets nurses home.'],
];

for (const [claim, source] of IMPLIED_CLAIMS) {
  test(`${source} supports ${claim}`, () => {
    assert.deepEqual(listMarkedTexts(claim, [source]), []);
  });
}

const NEAR_MISSES = [
  ['40', '1,400'],
  ['400', '1,400'],
  ['14', '1.4'],
  ['thousands of riders', '1,400 riders'],
  ['4,200 riders', 'thousands of riders'],
  ['tens of thousands', 'thousands'],
  ['thousands', 'in 2026'],
  ['1.500 millones', '1.5 million'],
  ['6 de la mañana', '6 de la tarde'],
  ['40%', '40 people'],
  ['$40', '40%'],
  ['$2 million', '$2 billion'],
  ['$2 million', '£2 million'],
  ['2 schools', '$2 million'],
  ['twenty', 'twenty-five'],
  ['3 schools', 'March 3'],
  ['March 13', 'March 3'],
  ['March 3, 2028', 'March 3, 2027'],
  ['Monday, November 3', '2026-11-03'],
  ['7 a.m.', '7 p.m.'],
  ['3 p.m.', 'at 3 schools'],
  ['May 12', '12 may lose their homes'],
  ['Saturday', 'we sat down'],
  ['el jueves', 'el martes'],
  ['example.org/donate', 'example.org'],
  ['example.org', 'notexample.org'],
  ['“we are done”', 'we are not done'],
  ['555-0143', '555-0142'],
];

for (const [claim, source] of NEAR_MISSES) {
  test(`${source} does not support ${claim}`, () => {
    assert.equal(listMarkedTexts(claim, [source]).length, 1);
  });
}

const TEXTS_WITHOUT_CLAIMS = [
  'No one should wait. One of us will call.',
  'First, listen. Second, act. Third, report.',
  '1. Listen\n2. Act',
  'Follow @dana2027 and #Ward3 for COVID-19 news.',
  'Once we sat in the sun, and thus we met.',
  'We walked for miles in the first half of the year.',
  'Mil gracias a cada uno de ustedes por un gran día.',
  'Es la casa de Julio.',
  'They doubled down on the cuts.',
  'The gym doubled as a shelter.',
  'The north half of the park is closed.',
  'I once met Mayor Peña.',
  'Falta un cuarto de baño.',
  "'Tis the season for the kids' choir.",
  'An "unclosed mark.\nThe "fix" failed.',
  'A voz dos moradores.',
  'We may march, and you may join in.',
  'Meet us on [date, such as March 3].',
  'The riders’ and drivers’ voices aren’t heard.',
  'Their so-called "plan" is often tense.',
  'Thank you.Neighbors came.',
  '',
];

for (const text of TEXTS_WITHOUT_CLAIMS) {
  test(`finds no claim in ${JSON.stringify(text)}`, () => {
    assert.deepEqual(listMarkedTexts(text), []);
  });
}

test('a quotation must come from one source', () => {
  assert.deepEqual(listMarkedTexts('“keep the bus”', ['keep the', 'bus']), ['“keep the bus”']);
});

const FRAGMENTS = [
  ...MARKED_CLAIMS.map(([text]) => text),
  ...EQUIVALENT_FORMS.flat(),
  '😀',
  '"',
  '\n',
];
const arbitraryText = fc
  .array(fc.oneof(fc.constantFrom(...FRAGMENTS), fc.string()))
  .map((parts) => parts.join(' '));
const PROPERTY_OPTIONS = { seed: 3, numRuns: 500 };

test('a text supports all of its own claims', () => {
  const property = fc.property(arbitraryText, (text) => {
    assert.deepEqual(findUnsupportedClaims(text, [text]), []);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('marks ascend, do not overlap and stay within the text', () => {
  const property = fc.property(arbitraryText, (text) => {
    const offsets = findUnsupportedClaims(text, []).flatMap(({ start, end }) => [start, end]);
    const bounds = [0, ...offsets, text.length];
    assert.deepEqual(
      bounds,
      bounds.toSorted((first, second) => first - second),
    );
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

for (const [sourceText, text] of [
  ['half the town rents', 'Half of the town rents.'],
  ['fares will double', 'Fares will have doubled.'],
  ['we are tripling the fund', 'We tripled the fund.'],
]) {
  test(`"${sourceText}" supports its rewording "${text}"`, () => {
    assert.deepEqual(listMarkedTexts(text, [sourceText]), []);
  });
}
