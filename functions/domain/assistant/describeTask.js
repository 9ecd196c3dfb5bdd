// The user message of each request, as lines. Falsy lines are left out of the prompt.

import { getTargetLength } from '../channels/getTargetLength.js';
import { MAX_INSTAGRAM_HASHTAGS } from '../channels/measureChannelText.js';
import { DEFAULT_DETAILS, getTargetWordCount } from '../drafts/longForm.js';
import { getPurpose } from '../roles/purposes.js';
import { REWRITES } from './rewrites.js';
import { TEXT_KINDS } from './textKinds.js';
import { wrapData } from './wrapData.js';

const CHANNEL_INSTRUCTIONS = {
  x: 'X: Lead with the point. A link counts as 23 characters.',
  facebook: 'Facebook: Conversational, in short paragraphs.',
  instagram: `Instagram: The first line must stand alone. Use at most ${MAX_INSTAGRAM_HASHTAGS} hashtags.`,
  linkedin: 'LinkedIn: Professional, with the context spelled out.',
  sms: 'SMS: Name the sender first. No emoji, hashtags or curly quotes.',
};

export const STANCE_INSTRUCTIONS = {
  thank: 'Thank the writer for something specific in their text.',
  answer: 'Answer the writer’s question directly, from the author’s positions.',
  disagree: 'Disagree with the argument, give the reason, and stay respectful of the person.',
  correct:
    'Correct the error calmly. State the accurate fact first, and do not repeat the false one.',
  decline: 'Decline politely and clearly, and leave no false hope.',
};

const wrapOptional = (tagName, text) => text && wrapData(tagName, text);
const describeMaxLength = ({ max_length }) =>
  max_length && `Never exceed ${max_length} characters.`;

const DETAIL_DESCRIBERS = {
  speech: ({ occasion, audience }) => [
    wrapOptional('occasion', occasion),
    wrapOptional('audience', audience),
  ],
  press_release: ({ headline, quote }) => [
    headline
      ? `Do not repeat this headline.\n${wrapData('headline', headline)}`
      : 'Start with a headline on a line of its own, without a final period.',
    quote
      ? `Include this quotation from the author word for word, and no other.\n${wrapData('quote', quote)}`
      : 'Include one quotation from the author, in their voice. Quote nobody else.',
  ],
  reply: ({ stance }) => [STANCE_INSTRUCTIONS[stance]],
};

function describeDetails(brief) {
  const describeKind = DETAIL_DESCRIBERS[brief.kind];
  if (!describeKind) return [];
  const details = { ...DEFAULT_DETAILS[brief.kind], ...brief.details };
  return [`Aim for ${getTargetWordCount(brief.kind, details)} words.`, ...describeKind(details)];
}

export function describeDraftTask(brief, angle) {
  return [
    `Write ${TEXT_KINDS[brief.kind].description}.`,
    getPurpose(brief.purpose)?.instruction,
    angle,
    describeMaxLength(brief),
    ...describeDetails(brief),
    wrapOptional('source', brief.source_text),
    wrapOptional('idea', brief.idea),
  ];
}

export function describeRewriteTask(brief) {
  return [
    `Rewrite the text element. ${REWRITES[brief.rewrite]}`,
    'Unless asked otherwise, keep its facts, quotations, grammatical person, [placeholders] and {fields} as they are, and add no fact.',
    describeMaxLength(brief),
    wrapOptional('source', brief.source_text),
    wrapOptional('change_request', brief.instruction),
    wrapData('text', brief.text),
  ];
}

export function describeAdaptTask(brief, channel) {
  return [
    `Adapt the text element for ${CHANNEL_INSTRUCTIONS[channel]}`,
    describeMaxLength({ max_length: getTargetLength(channel, brief.text, brief.footer_length) }),
    'Keep its language and its [placeholders], and add no fact.',
    wrapData('text', brief.text),
  ];
}
