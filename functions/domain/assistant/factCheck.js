// Tracks which claims in a document came from the model. What the user typed is never marked.

import { union } from 'es-toolkit/array';
import { findSolicitations } from '../roles/findSolicitations.js';
import { SCOPE_TABLE } from '../roles/roleTable.js';
import { MAX_TRACKED_CLAIMS } from './documentFields.js';
import { findPlaceholders } from './findPlaceholders.js';
import { findClaims, selectUnsupportedClaims } from './findUnsupportedClaims.js';

const appendDistinct = (values, newValues) => union(values, newValues).slice(-MAX_TRACKED_CLAIMS);
const listClaimKeys = (text) => findClaims(text).map(({ key }) => key);

/** Returns the changes that track the claims of `modelTexts` and trust those typed in `currentTexts`. */
export function trackModelClaims(document, modelTexts, currentTexts = [document.body]) {
  const typedClaims = currentTexts.flatMap((text) =>
    findClaims(text)
      .filter(({ key }) => !document.model_claims.includes(key))
      .map(({ start, end }) => text.slice(start, end)),
  );
  return {
    model_claims: appendDistinct(document.model_claims, modelTexts.flatMap(listClaimKeys)),
    typed_claims: appendDistinct(document.typed_claims, typedClaims),
  };
}

export function confirmClaim(document, claimText) {
  return { confirmed_claims: appendDistinct(document.confirmed_claims, [claimText]) };
}

/** Returns the changes that submit the user's own claims in the body to the check too. */
export function trackTypedClaims(document) {
  return trackModelClaims({ ...document, typed_claims: [] }, [document.body], []);
}

/** `excerpt` names the mark: a figure with the word that it counts, or a quotation's content. */
function buildMark(documentText, { start, end, type }) {
  const text = documentText.slice(start, end);
  const countedWord = documentText.slice(end, end + 30).match(/^ \p{Ll}{4,}/u)?.[0] ?? '';
  const excerpts = {
    figure: text + countedWord,
    quotation: text.slice(1, -1).replace(/[,.]$/, ''),
  };
  return { start, end, type, text, excerpt: excerpts[type] ?? text };
}

/**
 * Returns what needs review in `text`: `[{ start, end, type, text, excerpt }]` by position.
 * `type` is a claim's, 'placeholder' or 'solicitation'.
 *
 * @param trustedClaims The typed and confirmed claims, which `sourceIndex` must include too.
 */
export function findMarks(text, { modelClaims, trustedClaims, sourceIndex, scope }) {
  const modelKeys = new Set(modelClaims);
  // "June" parses as a date only after a word such as "in", so the index alone cannot clear it.
  const needsSource = ({ key, start, end }) =>
    modelKeys.has(key) && !trustedClaims.includes(text.slice(start, end));
  const claims = modelKeys.size > 0 ? findClaims(text).filter(needsSource) : [];
  const solicitations = SCOPE_TABLE[scope].allowsSolicitation ? [] : findSolicitations(text);
  return [
    ...selectUnsupportedClaims(claims, sourceIndex),
    ...findPlaceholders(text),
    ...solicitations.map((span) => ({ ...span, type: 'solicitation' })),
  ]
    .sort((first, second) => first.start - second.start)
    .map((span) => buildMark(text, span));
}

/** Moves `marks` found in `previousText` across one edit, and drops those that it changed. */
export function shiftMarks(marks, previousText, text) {
  const lengthChange = text.length - previousText.length;
  return marks.flatMap((mark) => {
    const offset = [0, lengthChange].find(
      (candidate) =>
        mark.start + candidate >= 0 && text.startsWith(mark.text, mark.start + candidate),
    );
    return offset === undefined
      ? []
      : { ...mark, start: mark.start + offset, end: mark.end + offset };
  });
}
