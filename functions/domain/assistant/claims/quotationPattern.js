// A quotation of several paragraphs repeats a quotation mark at the start of each.
const buildContentSource = (character, repeatedMark) =>
  `${character}{1,2000}(?:(?<=\\n)${repeatedMark}${character}{1,2000}){0,9}`;

const SOURCES = [
  `[“„]${buildContentSource('[^“”„"]', '“')}(?:[”"]|(?<=\\S)“)`,
  '(?<!\\w)"[^"“”\\n]{1,2000}["”]',
  `(?<!\\S)"(?=\\S)${buildContentSource('[^"“”]', '"')}(?<=\\S)["”](?!\\w)`,
  `«${buildContentSource('[^«»]', '[«»]')}»`,
  '»[^«»\\n]{1,2000}«',
  '「[^「」]{1,2000}」',
  // Between letters, and in "'tis" or "'em", a single quotation mark is an apostrophe.
  "(?<![^\\s(])['‘](?=\\p{L})(?!(?:[Tt](?:is|was|il)|em) )(?:[^'‘’\\n]|(?<=\\S)['’](?=\\p{L})){1,2000}['’](?![\\p{L}\\d])",
];

export const QUOTATION_PATTERN = new RegExp(SOURCES.join('|'), 'gu');
