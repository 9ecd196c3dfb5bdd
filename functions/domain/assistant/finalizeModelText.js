import { replaceNonGsmPunctuation } from '../channels/gsmText.js';
import { AppError } from '../errors.js';
import { isBlank } from '../text.js';
import { enforceRules } from '../voice/enforceRules.js';
import { getRuleKind } from './buildPrompt.js';
import { MAX_BODY_LENGTH } from './documentFields.js';

/** Removes what models wrap around plain text, and reverses wrapData's escaping. */
function stripMarkup(text) {
  return text
    .replace(/^```\w*\n([\s\S]*)\n```$/, '$1')
    .replace(/^<text>\s*([\s\S]*)<\/text>$/, '$1')
    .replace(/^["“]([^"“”]*)["”]$/, '$1')
    .replace(/^#{1,6} /gm, '')
    .replace(/\*\*([^*\n]+)\*\*/g, '$1')
    .replaceAll('&lt;', '<')
    .trim();
}

/** Returns model output as plain text that obeys the rules that code can enforce. */
export function finalizeModelText(modelText, { voice, brief, isSms = brief.kind === 'sms' }) {
  const { text: repairedText } = enforceRules(stripMarkup(modelText), voice, {
    kind: getRuleKind(brief),
  });
  const text = isSms ? replaceNonGsmPunctuation(repairedText) : repairedText;
  const maxLength = brief.max_length ?? MAX_BODY_LENGTH;
  if (isBlank(text)) throw new AppError('model_empty', 'The completion holds only markup');
  if (text.length > maxLength) {
    throw new AppError('model_too_long', `Text length ${text.length} exceeds ${maxLength}`);
  }
  return text;
}
