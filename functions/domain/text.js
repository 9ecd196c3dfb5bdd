/** Normalises `text` for comparisons that ignore case, accents and apostrophe style. */
export function normalizeForSearch(text) {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[‘’]/g, "'")
    .toLowerCase();
}

export function isBlank(text) {
  return !/\S/.test(text ?? '');
}

/** Cuts `text` to `maxLength` UTF-16 units without splitting a surrogate pair. */
export function truncateText(text, maxLength) {
  return text.slice(0, maxLength).replace(/[\ud800-\udbff]$/, '');
}
