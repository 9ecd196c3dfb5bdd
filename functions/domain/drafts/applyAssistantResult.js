// Decides how a model result enters a draft. A result never replaces text that the user typed
// after the request; that part is returned as `remainder`, for the user to accept or dismiss.

import { findVariant, upsertVariant } from './variants.js';

/** `context.body` is the body at the time of the request. */
function applyDraftResult(draft, { result, context }) {
  if (draft.body !== context.body) return { changes: {}, remainder: result };
  return { changes: { body: result.text, model_body: result.text }, remainder: null };
}

/** `context.texts` maps each requested channel to its text at the time of the request. */
function applyAdaptResult(draft, { result, context }) {
  const heldVariants = [];
  let { variants } = draft;
  for (const { channel, text } of result.variants) {
    if (findVariant(draft, channel)?.text === context.texts[channel]) {
      variants = upsertVariant({ ...draft, variants }, channel, {
        text,
        body_hash: context.body_hash,
        is_edited: false,
      });
    } else {
      heldVariants.push({ channel, text });
    }
  }
  const hasRemainder = heldVariants.length > 0 || result.failures.length > 0;
  return {
    changes: { variants },
    remainder: hasRemainder ? { ...result, variants: heldVariants } : null,
  };
}

const APPLIERS = { draft: applyDraftResult, adapt: applyAdaptResult };

/** Returns `{ changes, remainder }` for a succeeded paid request. */
export function applyAssistantResult(draft, request) {
  return APPLIERS[request.function_name](draft, request);
}
