// English and Spanish number words. Digits are recognised in every language.

const splitList = (words) => words.split(' ');
const joinAlternatives = (words) => `(?:${words.join('|')})(?![\\wà-ÿ])`;
const listValues = (words, firstValue, step = 1) =>
  words.map((word, index) => [word, firstValue + step * index]);

const CARDINALS = splitList(
  'zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen',
);
const TENS = splitList('twenty thirty forty fifty sixty seventy eighty ninety');
const ORDINALS = splitList(
  'first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth thirteenth fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth twentieth',
);
const ENGLISH_MULTIPLIERS = {
  dozen: 12,
  hundred: 100,
  thousand: 1e3,
  million: 1e6,
  billion: 1e9,
  trillion: 1e12,
};

const SPANISH_CARDINALS = splitList(
  'uno dos tres cuatro cinco seis siete ocho nueve diez once doce trece catorce quince dieciséis diecisiete dieciocho diecinueve veinte veintiuno veintidós veintitrés veinticuatro veinticinco veintiséis veintisiete veintiocho veintinueve',
);
const SPANISH_TENS = splitList('treinta cuarenta cincuenta sesenta setenta ochenta noventa');
const SPANISH_HUNDREDS = splitList(
  'ciento doscientos trescientos cuatrocientos quinientos seiscientos setecientos ochocientos novecientos',
);
const FEMININE_HUNDREDS = SPANISH_HUNDREDS.map((word) => word.replace(/os$/, 'as'));
const SPANISH_SHORT_FORMS = { un: 1, una: 1, veintiún: 21, veintiuna: 21, cien: 100 };
const SPANISH_MULTIPLIERS = { mil: 1e3, millón: 1e6, millones: 1e6, billón: 1e12, billones: 1e12 };

const WORD_VALUES = new Map([
  ...listValues(CARDINALS, 0),
  ...listValues(TENS, 20, 10),
  ...listValues(ORDINALS, 1),
  ...listValues(SPANISH_CARDINALS, 1),
  ...listValues(SPANISH_TENS, 30, 10),
  ...listValues(SPANISH_HUNDREDS, 100, 100),
  ...listValues(FEMININE_HUNDREDS, 100, 100),
  ...Object.entries({ ...SPANISH_SHORT_FORMS, primero: 1, half: 0.5, medio: 0.5 }),
]);

export const MULTIPLIERS = new Map(
  Object.entries({ ...ENGLISH_MULTIPLIERS, ...SPANISH_MULTIPLIERS }),
);

function buildEnglishSource() {
  const unit = joinAlternatives([...CARDINALS.slice(1, 10), ...ORDINALS.slice(0, 9)]);
  const belowHundred = `(?:${joinAlternatives(TENS)}(?:[- ]${unit})?|${joinAlternatives(CARDINALS)})`;
  const multiplier = joinAlternatives(Object.keys(ENGLISH_MULTIPLIERS));
  const firstTerm = `(?:(?:half )?a(?= ${multiplier})|${belowHundred}(?: and a half)?)`;
  return `${firstTerm}(?:[- ]${multiplier}(?: (?:and )?${belowHundred})?)*|${joinAlternatives(ORDINALS)}`;
}

/** Terms may be digits, as in "2 mil 500 millones". A lone "un" is an article. */
function buildSpanishSource() {
  const lastWord = joinAlternatives([...SPANISH_CARDINALS, ...Object.keys(SPANISH_SHORT_FORMS)]);
  const unit = joinAlternatives([...SPANISH_CARDINALS.slice(0, 9), 'un', 'una']);
  const belowHundred = `(?:${joinAlternatives(SPANISH_TENS)}(?: y ${unit})?|${lastWord})`;
  const hundreds = joinAlternatives([...SPANISH_HUNDREDS, ...FEMININE_HUNDREDS]);
  const words = `(?:${hundreds}(?<!por ciento)(?: ${belowHundred})?|${belowHundred})`;
  const multiplier = joinAlternatives(Object.keys(SPANISH_MULTIPLIERS));
  const term = `(?:(?!una? (?!${multiplier}))${words}|\\d{3}(?![.,]?\\d))`;
  const firstTerm = `(?:medio|\\d{1,3}|${term})`;
  return `(?:${firstTerm} )?${multiplier}(?: ${term})?(?: ${multiplier}(?: ${term})?)*(?: y medio)?|(?!una?\\b)${words}`;
}

export const NUMBER_WORDS_SOURCE = `(?:${buildEnglishSource()}|${buildSpanishSource()})`;

/** A day of the month in words: "the Fourth of July", "el cinco de mayo". */
export const DAY_WORDS_SOURCE = `(?:(?:twenty|thirty)[- ])?${joinAlternatives([
  ...ORDINALS,
  ...SPANISH_CARDINALS,
  'primero',
  'treinta',
])}`;

/** Parses a match of NUMBER_WORDS_SOURCE, such as "one thousand four hundred". */
export function parseNumberWords(text) {
  const words = text
    .toLowerCase()
    .replace(/a half|half a/, 'half')
    .replace(/^(?=millón y medio)/, 'un ')
    .replace(/(\S+) y medio$/, 'medio $1')
    .split(/[- ]/);
  return words.reduce((total, word) => {
    const multiplier = MULTIPLIERS.get(word);
    if (!multiplier) return total + (WORD_VALUES.get(word) ?? (Number(word) || 0));
    // A multiplier applies to the part of the total that is smaller than itself.
    const multiplicand = word === 'dozen' ? total : total % multiplier;
    return total - multiplicand + (multiplicand || 1) * multiplier;
  }, 0);
}
