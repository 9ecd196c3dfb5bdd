// Folds text for name matching: no case, accents, apostrophe styles or HTML character references.

// Letters that Unicode does not decompose into a base letter and an accent.
const LETTER_FOLDS = {
  ł: 'l',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  ı: 'i',
  ħ: 'h',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ﬀ: 'ff',
  ﬁ: 'fi',
  ﬂ: 'fl',
  ς: 'σ',
};
// Only the references that occur inside names. The full table is too large for the app's bundle.
const NAMED_REFERENCES = {
  '&nbsp;': ' ',
  '&thinsp;': ' ',
  '&ensp;': ' ',
  '&shy;': '',
  '&apos;': "'",
  '&lsquo;': "'",
  '&rsquo;': "'",
};
const ACCENT_REFERENCE = /^&([a-z])(?:acute|grave|circ|uml|tilde|cedil|ring|slash|caron);$/i;
const NUMERIC_REFERENCE = /^&#(\d{1,5}|x[\da-f]{1,4});$/i;
// A character reference, or one character that lowercasing alone does not fold.
const FOLDED_TOKEN = /&#?\w{2,6};|[^ -~]|`/gu;

function decodeReference(token) {
  return (NAMED_REFERENCES[token] ?? token)
    .replace(ACCENT_REFERENCE, '$1')
    .replace(NUMERIC_REFERENCE, (reference, digits) => String.fromCodePoint(Number(`0${digits}`)));
}

function foldToken(token) {
  return decodeReference(token)
    .replace(/[‘’‛ʼʻ′`´]/, "'")
    .replace(/[‐‑]/, '-')
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]|\p{Cf}/gu, '')
    .replace(/./gu, (letter) => LETTER_FOLDS[letter] ?? letter);
}

export function foldText(text) {
  return text.replace(FOLDED_TOKEN, foldToken).toLowerCase();
}

/** Entry `i` is the offset in `text` of what produced `foldText(text)[i]`; the last is its length. */
export function listOriginalOffsets(text) {
  const tokens = text.matchAll(new RegExp(`${FOLDED_TOKEN.source}|.`, 'gu'));
  const offsets = Array.from(tokens, (token) => Array(foldText(token[0]).length).fill(token.index));
  return [...offsets.flat(), text.length];
}
