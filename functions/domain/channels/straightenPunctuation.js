const GSM_REPLACEMENTS = [
  [/[‘’‚′´`]/g, "'"],
  [/[“”„″«»]/g, '"'],
  [/[‐‑–—−•]/g, '-'],
  [/…/g, '...'],
  [/[\u00a0\u2002-\u200a\u202f]/g, ' '],
  [/[\u200b\ufeff]/g, ''],
];

/** Replaces typographic punctuation, which forces an SMS into UCS-2, with GSM-7 equivalents. */
export function straightenPunctuation(text) {
  return GSM_REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text,
  );
}
