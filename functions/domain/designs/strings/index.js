import { enGB } from './enGB.js';
import { enUS } from './enUS.js';
import { es } from './es.js';

/** The words that templates put on an image, by page locale. */
export const DESIGN_STRINGS = { 'en-US': enUS, 'en-GB': enGB, es };

const PROMPTS = new Set(
  Object.values(DESIGN_STRINGS).flatMap(({ prompts }) => Object.values(prompts)),
);

/** Returns true for an instruction, in any locale, that the user is meant to replace. */
export const isPrompt = (text) => PROMPTS.has(text);
