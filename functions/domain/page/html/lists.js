import { html } from 'hono/html';
import { isBlank } from '../../text.js';

const EXPANDED_ITEM_COUNT = 6;
const MIN_COLLAPSED_ITEM_COUNT = 3;

/** Renders `items`, which are list item elements. The tail of a long list is collapsed. */
export function renderCollapsibleList(items, { className, strings }) {
  if (items.length === 0) return null;
  const renderList = (listItems) =>
    html`<ul class="${className}">
      ${listItems}
    </ul>`;
  const collapsedItems = items.slice(EXPANDED_ITEM_COUNT);
  if (collapsedItems.length < MIN_COLLAPSED_ITEM_COUNT) return renderList(items);
  return html`${renderList(items.slice(0, EXPANDED_ITEM_COUNT))}
    <details>
      <summary>${strings.showMore(collapsedItems.length)}</summary>
      ${renderList(collapsedItems)}
    </details>`;
}

export function renderItemTitle(title) {
  return !isBlank(title) && html`<h3 dir="auto">${title}</h3>`;
}
