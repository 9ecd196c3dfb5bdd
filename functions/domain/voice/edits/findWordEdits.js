import { diffArrays } from 'diff';
import {
  classifyCapitalization,
  findProtectedRanges,
  overlapsAny,
} from '../rules/protectedRanges.js';
import { findRanges, HASHTAG_PATTERN, normalizePhrase, WORD_PATTERN } from '../tokenize.js';
import { isFactWord, isGrammarWord } from './wordClasses.js';

const MAX_PHRASE_WORD_COUNT = 3;
// Bounds the diff's quadratic time. A text with more changed words is a rewrite, not an edit.
const MAX_EDIT_LENGTH = 400;
const CONTEXT_WORD_COUNT = 4;

function listTokens(text) {
  const excludedRanges = [...findProtectedRanges(text, []), ...findRanges(text, HASHTAG_PATTERN)];
  return findRanges(text, WORD_PATTERN).map((range) => ({
    ...range,
    key: normalizePhrase(text.slice(range.start, range.end)),
    isExcluded:
      overlapsAny(range, excludedRanges) || classifyCapitalization(text, range) !== 'word',
  }));
}

/** Returns each run of changed words as `{ index, count }` in the model's and the final tokens. */
function listHunks(modelTokens, finalTokens) {
  const getKeys = (tokens) => tokens.map(({ key }) => key);
  const options = { maxEditLength: MAX_EDIT_LENGTH };
  const changes = diffArrays(getKeys(modelTokens), getKeys(finalTokens), options) ?? [];
  const hunks = [];
  let modelIndex = 0;
  let finalIndex = 0;
  changes.forEach((change, changeIndex) => {
    const nextChange = changes[changeIndex + 1];
    if (change.removed) {
      hunks.push({
        removed: { index: modelIndex, count: change.count },
        added: { index: finalIndex, count: nextChange?.added ? nextChange.count : 0 },
      });
    }
    if (!change.added) modelIndex += change.count;
    if (!change.removed) finalIndex += change.count;
  });
  return hunks;
}

function readHunkSide(text, allTokens, { index, count }) {
  const sliceText = (tokens) =>
    tokens.length === 0 ? '' : text.slice(tokens[0].start, tokens.at(-1).end);
  const tokens = allTokens.slice(index, index + count);
  const contextTokens = allTokens.slice(
    Math.max(0, index - CONTEXT_WORD_COUNT),
    index + count + CONTEXT_WORD_COUNT,
  );
  return {
    tokens,
    phrase: sliceText(tokens),
    excerpt: `…${sliceText(contextTokens).replace(/\s+/g, ' ')}…`,
  };
}

function isStylePhrase({ tokens, phrase }, language) {
  return (
    tokens.length <= MAX_PHRASE_WORD_COUNT &&
    !/[^\p{L}\p{M}'’ -]/u.test(phrase) &&
    !tokens.some(({ key, isExcluded }) => isExcluded || isFactWord(key, language))
  );
}

function isStyleEdit(removed, added, language) {
  const isContraction = removed.tokens.length === 2 && /^\S+['’]\S+$/.test(added.phrase);
  const isGrammarEdit = removed.tokens.every(({ key }) => isGrammarWord(key)) && !isContraction;
  return !isGrammarEdit && isStylePhrase(removed, language) && isStylePhrase(added, language);
}

/** Returns the phrases of `modelText` that `finalText` replaces or drops for reasons of style. */
export function findWordEdits(modelText, finalText, language) {
  const modelTokens = listTokens(modelText);
  const finalTokens = listTokens(finalText);
  return listHunks(modelTokens, finalTokens).flatMap((hunk) => {
    const removed = readHunkSide(modelText, modelTokens, hunk.removed);
    const added = readHunkSide(finalText, finalTokens, hunk.added);
    if (!isStyleEdit(removed, added, language)) return [];
    return {
      type: added.phrase === '' ? 'avoid' : 'replace',
      phrase: removed.phrase.toLowerCase(),
      replacement: added.phrase.toLowerCase().replace(/^i(?=['’ ]|$)/, () => added.phrase[0]),
      // At the start of a sentence, a capital does not tell a name from an ordinary word.
      mayBeName: [removed, added].every(({ phrase }) => /^(?:\p{Lu}\S*)?$/u.test(phrase)),
      example: { before: removed.excerpt, after: added.excerpt },
    };
  });
}
