import { findMentions } from './findMentions.js';

const MAX_CHARACTERS_BEFORE = 110;
const MAX_CHARACTERS_AFTER = 190;
const ABBREVIATIONS = 'Mr|Mrs|Ms|Dr|St|Sen|Rep|Gov|Lt|Cllr|Ald|Hon|Prof|Rev|Jr|Sr|Ave|No|[A-Z]';
const SENTENCE_END = new RegExp(
  `(?<!\\b(?:${ABBREVIATIONS}))[.!?]["”’)]*\\s+(?!\\p{Ll})|[。\\n]+`,
  'gu',
);

export function isActiveMention(article) {
  return article.is_mention && !article.is_mention_dismissed;
}

export function countUnreadMentions(articles) {
  return articles.filter((article) => isActiveMention(article) && !article.opened_at).length;
}

function extractSentence(text, { start, end }) {
  const boundaries = Array.from(
    text.matchAll(SENTENCE_END),
    (match) => match.index + match[0].length,
  );
  let before = text.slice(boundaries.findLast((offset) => offset <= start) ?? 0, start);
  let after = text
    .slice(
      end,
      boundaries.find((offset) => offset > end),
    )
    .trimEnd();
  if (before.length > MAX_CHARACTERS_BEFORE) {
    before = `…${before.slice(-MAX_CHARACTERS_BEFORE).replace(/^\S*\s/, '')}`;
  }
  if (after.length > MAX_CHARACTERS_AFTER) {
    after = `${after.slice(0, MAX_CHARACTERS_AFTER).replace(/\s\S*$/, '')}…`;
  }
  const name = text.slice(start, end);
  return { text: before + name + after, start: before.length, end: before.length + name.length };
}

/** Returns `{ text, start, end }` for the first sentence that names the user, or null. */
export function findMentionContext({ title, text }, names) {
  // The title comes last, because the card already shows it.
  for (const searchedText of [text, title]) {
    const [mention] = findMentions(searchedText, names);
    if (mention) return extractSentence(searchedText, mention);
  }
  return null;
}
