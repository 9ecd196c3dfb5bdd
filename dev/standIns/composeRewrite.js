import { findKey } from 'es-toolkit/object';
import { REWRITES } from '../../functions/domain/assistant/rewrites.js';
import { truncateAtSentence } from '../../functions/domain/assistant/selectSamples.js';
import { findWording } from './wording.js';

const REWRITERS = {
  shorter: (text) => truncateAtSentence(text, Math.ceil(0.7 * text.length)),
  warmer: (text, { wording }) => `${text}\n\n${wording.warmer}`,
  bolder: (text, { wording }) =>
    `${wording.bolder} ${text.replace(/\b(?:I think|maybe) /g, '').replace(/\b(?:can|should) /g, 'will ')}`,
  simpler: (text, { wording }) =>
    `${wording.simpler} ${text.replace(/(?:;|, and|, but) (\p{L})/gu, (match, letter) => `. ${letter.toUpperCase()}`)}`,
  more_like_me: (text, { wording }) => `${text}\n\n${wording.moreLikeMe}`,
  // A template cannot do these, so it leaves a placeholder that says what was asked.
  translate: (text, { readElement }) => `[In ${readElement('language')}] ${text}`,
  custom: (text, { readElement }) => `${text}\n\n[${readElement('change_request')}]`,
};

export function composeRewrite({ task, readElement }) {
  const rewrite = findKey(REWRITES, (instruction) => task.includes(instruction));
  return REWRITERS[rewrite](readElement('text'), {
    readElement,
    wording: findWording(readElement),
  });
}

export function composeAdaptation({ task, readElement }) {
  const maxLength = Number(task.match(/Never exceed (\d+)/)[1]);
  return truncateAtSentence(readElement('text'), maxLength);
}
