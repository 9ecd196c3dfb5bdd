import { confirmClaim } from '../assistant/factCheck.js';
import { hashBody } from './variants.js';

/** Returns the changes that replace `placeholder` in a document's body and in any variants. */
export function fillPlaceholder(document, placeholder, value) {
  const replaceInText = (text) => text.split(placeholder).join(value);
  const body = replaceInText(document.body);
  const variants = document.variants?.map((variant) => ({
    ...variant,
    text: replaceInText(variant.text),
    // A variant that was up to date stays so.
    body_hash: variant.body_hash === hashBody(document.body) ? hashBody(body) : variant.body_hash,
  }));
  return { body, ...confirmClaim(document, value), ...(variants && { variants }) };
}
