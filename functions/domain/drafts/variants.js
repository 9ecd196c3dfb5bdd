import { CHANNELS } from '../channels/channels.js';
import { measureChannelText } from '../channels/measureChannelText.js';
import { computeContentHash } from '../hash.js';
import { isBlank } from '../text.js';
import { appendFooter, getFooter } from './footer.js';

/** Identifies the body that a variant was made from. */
export function hashBody(body) {
  return computeContentHash(body.trim()).slice(0, 16);
}

export function findVariant(draft, channel) {
  return draft.variants.find((variant) => variant.channel === channel) ?? null;
}

/** Returns the draft's variants with `changes` applied to `channel`'s, which starts as the body. */
export function upsertVariant(draft, channel, changes = {}) {
  const current = findVariant(draft, channel) ?? {
    id: channel,
    draft_id: draft.id,
    channel,
    text: draft.body,
    body_hash: hashBody(draft.body),
    is_edited: false,
  };
  const variant = { ...current, ...changes };
  variant.char_limit = measureChannelText(channel, variant.text).limit;
  return CHANNELS.map((other) => (other === channel ? variant : findVariant(draft, other))).filter(
    Boolean,
  );
}

export function removeVariant(draft, channel) {
  return draft.variants.filter((variant) => variant.channel !== channel);
}

/** Returns what keeps the post from being marked published: `[{ type, channel? }]`. */
export function findPublishBlockers(draft) {
  if (isBlank(draft.body)) return [{ type: 'empty_body' }];
  return draft.variants.flatMap(({ channel, text }) => {
    if (isBlank(text)) return [{ type: 'empty_variant', channel }];
    const { isOverLimit } = measureChannelText(
      channel,
      appendFooter(text, getFooter(draft, channel)),
    );
    return isOverLimit ? [{ type: 'over_limit', channel }] : [];
  });
}
