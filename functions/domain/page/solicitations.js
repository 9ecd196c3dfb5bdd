// An official page, and a campaign page after election day, omit every sentence of the owner's
// that asks for votes or money.

import { findSolicitations } from '../roles/findSolicitations.js';
import { isBlank } from '../text.js';

/** Matches between sentences and between lines. It consumes nothing, so the parts rejoin exactly. */
const SENTENCE_BOUNDARY = /(?<=[.!?]["”)]? )(?=[\p{Lu}¿¡"“])|(?<=\n)|(?=\n)/u;

/** Requests are found in the whole text, because a nearby sentence can name a charity. */
function splitSentences(text) {
  const requests = findSolicitations(text);
  const sentences = [];
  for (const content of text.split(SENTENCE_BOUNDARY)) {
    const start = sentences.at(-1)?.end ?? 0;
    const end = start + content.length;
    const isSoliciting = requests.some((request) => request.start < end && request.end > start);
    sentences.push({ content, start, end, isSoliciting });
  }
  return sentences;
}

function joinAllowedSentences(sentences) {
  const allowedSentences = sentences.filter(({ isSoliciting }) => !isSoliciting);
  return allowedSentences.map(({ content }) => content).join('');
}

export function findSolicitingSentences(text) {
  const sentences = splitSentences(text).filter(({ isSoliciting }) => isSoliciting);
  return sentences.map(({ content }) => content.trim()).filter(Boolean);
}

const removeSolicitingSentences = (text) => joinAllowedSentences(splitSentences(text));

/** Checks the title and the text together, as the review before publishing does. */
function removeItemSolicitations(item) {
  const sentences = splitSentences(`${item.title}\n${item.text}`);
  return {
    ...item,
    title: joinAllowedSentences(sentences.filter(({ start }) => start < item.title.length)),
    text: joinAllowedSentences(sentences.filter(({ start }) => start > item.title.length)),
  };
}

function listAllowedItems(items) {
  return items.map(removeItemSolicitations).filter(({ title, text }) => !isBlank(title + text));
}

export function removeSolicitations(page) {
  return {
    ...page,
    donation_url: '',
    headline: removeSolicitingSentences(page.headline),
    bio: removeSolicitingSentences(page.bio),
    priorities: removeSolicitingSentences(page.priorities),
    positions: listAllowedItems(page.positions),
    actions: listAllowedItems(page.actions),
  };
}
