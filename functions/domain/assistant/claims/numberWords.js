// English number words. Digits are recognised in every language.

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

export const NUMBER_WORDS_SOURCE = `(?:(?:(?:half )?a(?= ${MULTIPLIER})|${BELOW_HUNDRED}(?: and a half)?)(?:[- ]${MULTIPLIER}(?: (?:and )?${BELOW_HUNDRED})?)*|${joinAlternatives(ordinalWords)})`;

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
      groupValue += word === 'half' ? 0.5 : (CARDINALS.get(word) ?? ORDINALS.get(word) ?? 0);
    }
  }
  return total + groupValue;
}
