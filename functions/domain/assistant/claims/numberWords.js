// English number words, and Spanish ones below 100. Digits are recognised in every language.

const listValues = (words, getValue) =>
  words.split(' ').map((word, index) => [word, getValue(index)]);

const CARDINALS = new Map([
  ...listValues(
    'zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen',
    (index) => index,
  ),
  ...listValues(
    'twenty thirty forty fifty sixty seventy eighty ninety',
    (index) => 20 + 10 * index,
  ),
]);

const ORDINALS = new Map(
  listValues(
    'first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth thirteenth fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth twentieth',
    (index) => index + 1,
  ),
);

const SPANISH_CARDINALS = new Map([
  ...listValues(
    'uno dos tres cuatro cinco seis siete ocho nueve diez once doce trece catorce quince dieciséis diecisiete dieciocho diecinueve veinte veintiuno veintidós veintitrés veinticuatro veinticinco veintiséis veintisiete veintiocho veintinueve',
    (index) => index + 1,
  ),
  ...listValues(
    'treinta cuarenta cincuenta sesenta setenta ochenta noventa',
    (index) => 30 + 10 * index,
  ),
]);
// On their own these are also a Spanish pronoun, a Portuguese preposition and an English adverb.
const AMBIGUOUS_SPANISH_WORDS = ['uno', 'dos', 'once'];

const WORD_VALUES = new Map([...CARDINALS, ...ORDINALS, ...SPANISH_CARDINALS, ['half', 0.5]]);

export const MULTIPLIERS = new Map([
  ['dozen', 12],
  ['hundred', 100],
  ['thousand', 1e3],
  ['million', 1e6],
  ['billion', 1e9],
  ['trillion', 1e12],
]);

const joinAlternatives = (words) => `(?:${words.join('|')})\\b`;
const cardinalWords = [...CARDINALS.keys()];
const ordinalWords = [...ORDINALS.keys()];

const UNIT = joinAlternatives([...cardinalWords.slice(1, 10), ...ordinalWords.slice(0, 9)]);
const BELOW_HUNDRED = `(?:${joinAlternatives(cardinalWords.slice(20))}(?:[- ]${UNIT})?|${joinAlternatives(cardinalWords)})`;
const MULTIPLIER = joinAlternatives([...MULTIPLIERS.keys()]);

const spanishWords = [...SPANISH_CARDINALS.keys()];
const SPANISH_NUMBER = [
  `${joinAlternatives(spanishWords.slice(29))} y ${joinAlternatives(spanishWords.slice(0, 9))}`,
  joinAlternatives(spanishWords.filter((word) => !AMBIGUOUS_SPANISH_WORDS.includes(word))),
  `${joinAlternatives(AMBIGUOUS_SPANISH_WORDS)}(?= (?:mil|millones|por ciento)\\b)`,
].join('|');

export const NUMBER_WORDS_SOURCE = `(?:(?:(?:half )?a(?= ${MULTIPLIER})|${BELOW_HUNDRED}(?: and a half)?)(?:[- ]${MULTIPLIER}(?: (?:and )?${BELOW_HUNDRED})?)*|${joinAlternatives(ordinalWords)}|${SPANISH_NUMBER})`;

/** Parses a match of NUMBER_WORDS_SOURCE, such as "one thousand four hundred". */
export function parseNumberWords(text) {
  const words = text
    .toLowerCase()
    .replace(/a half|half a/, 'half')
    .split(/[- ]/);
  let total = 0;
  let groupValue = 0;
  for (const word of words) {
    const multiplier = MULTIPLIERS.get(word);
    if (multiplier >= 1000) {
      total += (groupValue || 1) * multiplier;
      groupValue = 0;
    } else if (multiplier) {
      groupValue = (groupValue || 1) * multiplier;
    } else {
      groupValue += WORD_VALUES.get(word) ?? 0;
    }
  }
  return total + groupValue;
}
