import { normalizeWording } from '../assistant/claims/quotations.js';
import { isBlank } from '../text.js';
import { getFooter } from './footer.js';
import { getPublishedWording } from './publishedWording.js';

// A first line that stands alone and has no final period.
const HEADLINE_PATTERN = /^(.{1,199}[^.\s]) *\n\s*([\s\S]+)$/;

function layOutPressRelease({ body, details }, profile) {
  const wording = getPublishedWording(profile);
  const headlineMatch = isBlank(details.headline) && body.trim().match(HEADLINE_PATTERN);
  const [headline, text] = headlineMatch ? headlineMatch.slice(1) : [details.headline, body.trim()];
  const layOutSection = (heading, sectionText) =>
    isBlank(sectionText)
      ? []
      : [
          { type: 'heading', text: heading },
          { type: 'body', text: sectionText },
        ];
  return [
    { type: 'overline', text: wording.releaseLine },
    { type: 'title', text: headline },
    { type: 'body', text: isBlank(details.dateline) ? text : `${details.dateline} — ${text}` },
    ...layOutSection(wording.about(profile.display_name), details.boilerplate),
    ...layOutSection(wording.pressContact, details.press_contact),
    { type: 'note', text: '###' },
  ];
}

function layOutSpeech({ body, details }, profile) {
  return [
    { type: 'overline', text: profile.display_name },
    { type: 'title', text: details.occasion },
    { type: 'body', text: body },
  ];
}

const LAYOUTS = {
  speech: layOutSpeech,
  press_release: layOutPressRelease,
  reply: ({ body }) => [{ type: 'body', text: body }],
};

/**
 * Returns a long-form draft as `[{ type, text }]` blocks, from which the preview, the copied text
 * and the printed page are all made.
 */
export function layOutDocument(draft, profile) {
  return [...LAYOUTS[draft.kind](draft, profile), { type: 'note', text: getFooter(draft) }]
    .filter(({ text }) => !isBlank(text))
    .map(({ type, text }) => ({ type, text: text.trim() }));
}

export function isQuoteMissing({ body, details }) {
  return (
    !isBlank(details.quote) && !normalizeWording(body).includes(normalizeWording(details.quote))
  );
}

export function renderPlainText(blocks) {
  return blocks.map(({ text }) => text).join('\n\n');
}
