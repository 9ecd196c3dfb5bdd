import { findKey } from 'es-toolkit/object';
import { REWRITES } from '../../functions/domain/assistant/rewrites.js';
import { truncateAtSentence } from '../../functions/domain/assistant/selectSamples.js';

const REWRITERS = {
  shorter: (text) => truncateAtSentence(text, Math.ceil(0.7 * text.length)),
  warmer: (text) => `${text}\n\nThank you for caring about this place as much as I do.`,
  bolder: (text) =>
    `Let’s be clear. ${text.replace(/\b(?:I think|maybe) /g, '').replace(/\b(?:can|should) /g, 'will ')}`,
  simpler: (text) =>
    `In short: ${text.replace(/(?:;|, and|, but) (\p{L})/gu, (match, letter) => `. ${letter.toUpperCase()}`)}`,
  more_like_me: (text) => `${text}\n\nThat’s how I see it.`,
  // A template cannot do these, so it leaves a placeholder that says what was asked.
  translate: (text, readElement) => `[In ${readElement('language')}] ${text}`,
  custom: (text, readElement) => `${text}\n\n[${readElement('change_request')}]`,
};

export function composeRewrite({ task, readElement }) {
  const rewrite = findKey(REWRITES, (instruction) => task.includes(instruction));
  return REWRITERS[rewrite](readElement('text'), readElement);
}

export function composeAdaptation({ task, readElement }) {
  const maxLength = Number(task.match(/at most ([\d,]+)/)[1].replace(',', ''));
  return truncateAtSentence(readElement('text'), maxLength);
}
