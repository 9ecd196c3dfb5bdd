// Decides how a model result enters a document. A result never replaces text that the user typed
// after the request.

import { trackModelClaims } from '../assistant/factCheck.js';
import { addModelTexts } from '../assistant/history.js';
import { findVariant, upsertVariant } from './variants.js';

/** `context.body` is the body that the result may replace, or null. */
function applyTextResult(document, { input, result, context }, now) {
  const changes = addModelTexts(document, {
    texts: result.versions ?? [result.text],
    origin: input.rewrite ?? 'draft',
    instruction: input.instruction,
    replaceableBody: context.body,
    now,
  });
  return { changes, remainder: null };
}

/** `context.texts` maps each requested channel to the text that its result may replace, or null. */
function applyAdaptResult(draft, { result, context }) {
  const heldVariants = [];
  let { variants } = draft;
  for (const { channel, text } of result.variants) {
    const variant = findVariant(draft, channel);
    if (variant?.text === context.texts[channel]) {
      variants = upsertVariant({ ...draft, variants }, channel, {
        text,
        body_hash: context.body_hash,
        is_edited: false,
        ...(variant.is_edited && { typed_text: variant.text }),
      });
    } else {
      heldVariants.push({ channel, text });
    }
  }
  const listTexts = (items) => items.map(({ text }) => text);
  const claimChanges = trackModelClaims(draft, listTexts(result.variants), [
    draft.body,
    ...listTexts(draft.variants),
  ]);
  const hasRemainder = heldVariants.length > 0 || result.failures.length > 0;
  return {
    changes: { variants, ...claimChanges },
    remainder: hasRemainder ? { ...result, variants: heldVariants } : null,
  };
}

const APPLIERS = { draft: applyTextResult, rewrite: applyTextResult, adapt: applyAdaptResult };

/**
 * Returns `{ changes, remainder }` for a succeeded paid request. `remainder` holds the channels that
 * failed or await the user's choice, or is null.
 */
export function applyAssistantResult(document, request, now) {
  return APPLIERS[request.function_name](document, request, now);
}
