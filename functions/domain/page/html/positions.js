import { html } from 'hono/html';
import { listBackingActions, summarizeCommitments } from '../../commitments/commitments.js';
import { isBlank } from '../../text.js';
import { renderActionDate } from './actions.js';
import { renderItemTitle } from './lists.js';
import { renderParagraphs } from './paragraphs.js';

/** Bounds the page's size: every position may name every action. */
const MAX_BACKING_ACTION_COUNT = 5;

function renderProgress(page, strings) {
  const { counts, totalCount } = summarizeCommitments(page);
  if (totalCount === 0) return null;
  return html`<label class="progress">
    ${strings.commitments.progress(counts.delivered, totalCount)}
    <progress value="${counts.delivered}" max="${totalCount}"></progress>
  </label>`;
}

function renderBackingActions(position, { page, locale, strings }) {
  const items = listBackingActions(page, position)
    .filter(({ title }) => !isBlank(title))
    .slice(0, MAX_BACKING_ACTION_COUNT)
    .map((action) => html`<li>${action.title} ${renderActionDate(action, locale)}</li>`);
  if (items.length === 0) return null;
  return html`<ul class="evidence" aria-label="${strings.commitments.evidence}">
    ${items}
  </ul>`;
}

function renderPosition(position, view) {
  const { status, title, text } = position;
  const label = view.page.is_progress_shown && view.strings.commitments.statuses[status];
  const badge = label && html`<span class="status ${status}">${label}</span>`;
  return html`<li>
    <div class="position-title">${renderItemTitle(title)}${badge}</div>
    ${renderParagraphs(text)}${badge && renderBackingActions(position, view)}
  </li>`;
}

export function renderPositions(view) {
  const { page, strings } = view;
  if (page.positions.length === 0) return null;
  const items = page.positions.map((position) => renderPosition(position, view));
  return html`${page.is_progress_shown && renderProgress(page, strings)}
    <ul class="positions">
      ${items}
    </ul>`;
}
