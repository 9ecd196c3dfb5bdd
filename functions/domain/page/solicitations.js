// An official page, and a campaign page after election day, omit every sentence of the owner's
// that asks for votes or money.

import { findSolicitations } from '../roles/findSolicitations.js';
import { isBlank } from '../text.js';

/** Matches between sentences and between lines. It consumes nothing, so the parts rejoin exactly. */
const SENTENCE_BOUNDARY = /(?<=[.!?]["”)]? )(?=[\p{Lu}¿¡"“])|(?<=\n)|(?=\n)/u;

const hasSolicitation = (text) => findSolicitations(text).length > 0;

export function findSolicitingSentences(text) {
  const sentences = text.split(SENTENCE_BOUNDARY).filter(hasSolicitation);
  return sentences.map((sentence) => sentence.trim());
}

function removeSolicitingSentences(text) {
  if (!hasSolicitation(text)) return text;
  const sentences = text.split(SENTENCE_BOUNDARY);
  return sentences.filter((sentence) => !hasSolicitation(sentence)).join('');
}

function removeItemSolicitations(items) {
  return items
    .map((item) => ({
      ...item,
      title: removeSolicitingSentences(item.title),
      text: removeSolicitingSentences(item.text),
    }))
    .filter(({ title, text }) => !isBlank(title + text));
}

export function removeSolicitations(page) {
  return {
    ...page,
    donation_url: '',
    headline: removeSolicitingSentences(page.headline),
    bio: removeSolicitingSentences(page.bio),
    priorities: removeSolicitingSentences(page.priorities),
    positions: removeItemSolicitations(page.positions),
    actions: removeItemSolicitations(page.actions),
  };
}
