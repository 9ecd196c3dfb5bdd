// Simulated users. An editor is a function from the model's text to the text that is published.

import { flow } from 'es-toolkit/function';
import { upperFirst } from 'es-toolkit/string';
import { generatePost } from './simulatedModel.js';

const createSwap = (word, replacement) => (text) =>
  text.replaceAll(word, replacement).replaceAll(upperFirst(word), upperFirst(replacement));
const createSignOff = (signOff) => (text) =>
  text.endsWith(signOff) ? text : `${text}\n\n${signOff}`;
const removeEmoji = (text) => text.replace(/ \p{Extended_Pictographic}/gu, '');
const removeHashtags = (text) => text.replace(/ #\w+/g, '');
const keepThreeSentences = (text) => text.replace(/^((?:[^.!]+[.!]){3})(?:[^.!]+[.!])+/, '$1');

export const HABITUAL_EDITORS = {
  'swaps three words': flow(
    createSwap('citizens', 'neighbors'),
    createSwap('utilize', 'use'),
    createSwap('children', 'kids'),
  ),
  'removes emoji, hashtags and "!"': flow(removeEmoji, removeHashtags, createSwap('!', '.')),
  'adds a sign-off': createSignOff('See you out there.'),
  'shortens posts': keepThreeSentences,
  'has four habits': flow(
    createSwap('citizens', 'residents'),
    createSwap('do not', 'don’t'),
    removeEmoji,
    createSignOff('Onward, together.'),
  ),
};

const RANDOM_EDITS = [
  (tokens, index) => tokens.toSpliced(index, 1),
  (tokens, index, newToken) => tokens.toSpliced(index, 1, newToken),
  (tokens, index, newToken) => tokens.toSpliced(index + 1, 0, newToken),
  (tokens, index) => tokens.toSpliced(index, 5),
];

/** Deletes, replaces or inserts words at `editCount` random positions. */
export function editAtRandom(text, random, editCount) {
  const vocabulary = generatePost(random).split(' ');
  let tokens = text.split(' ');
  for (let editIndex = 0; editIndex < editCount; editIndex += 1) {
    const applyEdit = random.drawItem(RANDOM_EDITS);
    tokens = applyEdit(tokens, random.drawIndex(tokens), random.drawItem(vocabulary));
  }
  return tokens.join(' ');
}
