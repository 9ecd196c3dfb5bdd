// Groups articles about one story. Each article is compared with a bounded number of earlier
// stories, found through an index of title words, so the time is linear in the article count.

import { DAY_MS } from '../time.js';
import { countSharedWords } from './words.js';

const MAX_STORY_SPAN_MS = 3 * DAY_MS;
const MAX_STORIES_PER_WORD = 12;
const MIN_SHARED_TITLE_WORDS = 3;
const MIN_TITLE_SIMILARITY = 0.55;
const MIN_TEXT_SIMILARITY = 0.5;

/** The Sørensen–Dice coefficient of two sets. */
function computeSimilarity(words, otherWords) {
  return (2 * countSharedWords(words, otherWords)) / (words.size + otherWords.size);
}

/** "Crash on Route 4" and "Crash on Route 35" are different stories in almost the same words. */
function hasDifferentNumbers(words, otherWords) {
  const listNumbers = (titleWords) => [...titleWords].filter((word) => /^\d+$/.test(word));
  const numbers = listNumbers(words);
  return (
    numbers.length > 0 &&
    listNumbers(otherWords).length > 0 &&
    !numbers.some((number) => otherWords.has(number))
  );
}

function isSameStory(entry, other) {
  if (Math.abs(entry.publishedMs - other.publishedMs) > MAX_STORY_SPAN_MS) return false;
  // One outlet's similar titles are usually a series, such as a daily police report.
  if (entry.article.source === other.article.source)
    return entry.article.title === other.article.title;
  if (hasDifferentNumbers(entry.titleWords, other.titleWords)) return false;
  return (
    computeSimilarity(entry.titleWords, other.titleWords) >= MIN_TITLE_SIMILARITY ||
    computeSimilarity(entry.leadWords, other.leadWords) >= MIN_TEXT_SIMILARITY
  );
}

function findGroup(entry, groupsByWord) {
  const requiredCount = Math.min(MIN_SHARED_TITLE_WORDS, entry.titleWords.size);
  const sharedCounts = new Map();
  for (const word of entry.titleWords) {
    for (const group of groupsByWord.get(word) ?? []) {
      const sharedCount = (sharedCounts.get(group) ?? 0) + 1;
      if (sharedCount === requiredCount && isSameStory(entry, group[0])) return group;
      sharedCounts.set(group, sharedCount);
    }
  }
  return null;
}

/** Takes `{ article, publishedMs, titleWords, leadWords }` entries and returns arrays of them. */
export function groupStories(entries) {
  const groups = [];
  const groupsByWord = new Map();
  for (const entry of [...entries].sort(
    (first, second) => second.publishedMs - first.publishedMs,
  )) {
    const existingGroup = findGroup(entry, groupsByWord);
    if (existingGroup) {
      existingGroup.push(entry);
      continue;
    }
    const group = [entry];
    groups.push(group);
    for (const word of entry.titleWords) {
      if (!groupsByWord.has(word)) groupsByWord.set(word, []);
      const wordGroups = groupsByWord.get(word);
      wordGroups.push(group);
      if (wordGroups.length > MAX_STORIES_PER_WORD) wordGroups.shift();
    }
  }
  return groups;
}
