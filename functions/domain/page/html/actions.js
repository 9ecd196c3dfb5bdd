import { html } from 'hono/html';
import { formatPageDate } from './dates.js';
import { renderCollapsibleList, renderItemTitle } from './lists.js';
import { renderParagraphs } from './paragraphs.js';

export function renderActionDate({ date }, locale) {
  if (date === null) return null;
  return html`<time datetime="${date}">${formatPageDate(date, { locale, format: 'date' })}</time>`;
}

function renderAction(action, locale) {
  const heading = [renderActionDate(action, locale), renderItemTitle(action.title)];
  return html`<li>${heading}${renderParagraphs(action.text)}</li>`;
}

export function renderActions({ page, locale, strings }) {
  const items = page.actions.map((action) => renderAction(action, locale));
  return renderCollapsibleList(items, { className: 'actions', strings });
}
