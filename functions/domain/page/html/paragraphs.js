import { html } from 'hono/html';
import { isBlank } from '../../text.js';

/** A blank line starts a paragraph. The `text` class keeps single line breaks. */
export function renderParagraphs(text) {
  return text
    .split(/\n[^\S\n]*\n/)
    .filter((paragraph) => !isBlank(paragraph))
    .map((paragraph) => html`<p class="text" dir="auto">${paragraph.trim()}</p>`);
}
