import { findQuotations, normalizeWording } from './claims/quotations.js';
import { scanValues } from './claims/scanValues.js';

/** Returns the checkable statements of `text` by position. Equal statements have the same `key`. */
export function findClaims(text) {
  const values = scanValues(text)
    .filter(({ acceptedKeys }) => acceptedKeys.length > 0)
    .map((value) => ({ ...value, key: value.acceptedKeys[0] }));
  return [...findQuotations(text), ...values].sort((first, second) => first.start - second.start);
}

/** Parses `sourceTexts` once, for any number of checks. */
export function buildSourceIndex(sourceTexts) {
  const texts = sourceTexts.filter(Boolean);
  return {
    keys: new Set(texts.flatMap(scanValues).flatMap(({ providedKeys }) => providedKeys)),
    wording: texts.map(normalizeWording).join('\n'),
  };
}

function isSupported(claim, { keys, wording }) {
  if (claim.type === 'quotation') {
    return claim.passages.every((passage) => wording.includes(passage));
  }
  return [claim.acceptedKeys, claim.qualifierKeys].every(
    (alternatives) => alternatives.length === 0 || alternatives.some((key) => keys.has(key)),
  );
}

/** Keeps the unsupported `claims`, except those inside an unsupported quotation. */
export function selectUnsupportedClaims(claims, sourceIndex) {
  const unsupportedClaims = [];
  for (const claim of claims) {
    const isNested = claim.start < unsupportedClaims.at(-1)?.end;
    if (!isNested && !isSupported(claim, sourceIndex)) unsupportedClaims.push(claim);
  }
  return unsupportedClaims;
}

/**
 * Returns `[{ start, end, type }]`, ascending and without overlaps, for each 'figure', 'date',
 * 'quotation' and 'url' in `text` that is in none of `sourceTexts`.
 */
export function findUnsupportedClaims(text, sourceTexts) {
  return selectUnsupportedClaims(findClaims(text), buildSourceIndex(sourceTexts)).map(
    ({ start, end, type }) => ({ start, end, type }),
  );
}
