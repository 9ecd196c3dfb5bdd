import { countBy, orderBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { isUnspacedScript, splitWords } from './splitWords.js';

export const MAX_RELEVANT_ITEMS = 4;
const STEM_LENGTH = 6;
const TITLE_WEIGHT = 2;
// An item far behind the best match shares only incidental words with the query.
const MIN_RELATIVE_SCORE = 0.35;

// English and Spanish, without accents, as splitWords returns them.
const STOP_WORDS = new Set(
  `about after again all also and any are because been before but can come could did does dont each
  every for from get had has have her here him his how into its just keep let like make many more most
  much must need new not now one only other our out over own said say see she should some such take
  than thank thanks that the their them then there these they this those through too very want was
  way were what when where which while who why will with would year years you your
  ano anos aqui cada como con cuando del desde donde entre esa ese esta estamos estan este esto fue
  gracias hace hacer han hasta hay hoy las les los mas mis muy nos nuestra nuestras nuestro nuestros
  nueva nuevo para pero por porque que ser sin sobre son sus tambien tiene toda todas todo todos una
  uno vamos`.split(/\s+/),
);

/** Returns crude stems, so that "buses" meets "bus"; unspaced scripts yield character pairs. */
function listTerms(text) {
  const terms = splitWords(text).flatMap((word, index, words) => {
    if (isUnspacedScript(word)) return word + (words[index + 1] ?? '');
    if (word.length < 3 || STOP_WORDS.has(word)) return [];
    return word.replace(/(?<=.{3})(?:ing|ies|es|ed|e|s|y)$/, '').slice(0, STEM_LENGTH);
  });
  return new Set(terms);
}

/** Returns the `{ title, text }` items that share the rarest words with `query`, best first. */
export function selectRelevantItems(items, query) {
  const queryTerms = listTerms(query);
  const candidates = items.map((item) => ({
    item,
    titleTerms: listTerms(item.title),
    sharedTerms: [...listTerms(`${item.title} ${item.text}`)].filter((term) =>
      queryTerms.has(term),
    ),
  }));
  const itemCounts = countBy(
    candidates.flatMap(({ sharedTerms }) => sharedTerms),
    (term) => term,
  );
  const scoredItems = candidates.map(({ item, titleTerms, sharedTerms }) => ({
    item,
    score: sumBy(
      sharedTerms,
      (term) => (titleTerms.has(term) ? TITLE_WEIGHT : 1) / itemCounts[term],
    ),
  }));
  const rankedItems = orderBy(scoredItems, ['score'], ['desc']);
  return rankedItems
    .filter(({ score }) => score > 0 && score >= MIN_RELATIVE_SCORE * rankedItems[0].score)
    .slice(0, MAX_RELEVANT_ITEMS)
    .map(({ item }) => item);
}
