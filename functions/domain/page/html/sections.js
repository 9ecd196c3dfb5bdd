import { html } from 'hono/html';
import { isBlank } from '../../text.js';
import { describeVisitorForm, listEnabledForms } from '../visitorForms.js';
import { renderActions } from './actions.js';
import { renderContacts } from './contacts.js';
import { renderEvents } from './events.js';
import { renderForm } from './form.js';
import { renderParagraphs } from './paragraphs.js';
import { renderPositions } from './positions.js';

/** Priorities up to this length are set in display type. */
const MAX_DISPLAY_TEXT_LENGTH = 240;

function renderPriorities({ page: { priorities } }) {
  if (isBlank(priorities)) return null;
  const sizeClass = priorities.length <= MAX_DISPLAY_TEXT_LENGTH ? 'short' : 'long';
  return html`<div class="priorities ${sizeClass}">${renderParagraphs(priorities)}</div>`;
}

function renderBio({ page }) {
  return !isBlank(page.bio) && html`<div class="bio">${renderParagraphs(page.bio)}</div>`;
}

const SECTION_RENDERERS = {
  priorities: renderPriorities,
  bio: renderBio,
  positions: renderPositions,
  actions: renderActions,
  events: renderEvents,
  contacts: renderContacts,
};

/** Returns `{ id, heading, content }` for each section that has content, in the owner's order. */
export function listContentSections(view) {
  const { page, mode, strings } = view;
  const headingKeys = { positions: mode.positionsHeading, actions: mode.actionsHeading };
  return page.section_order
    .map((id) => ({
      id,
      heading: strings.headings[headingKeys[id] ?? id],
      content: SECTION_RENDERERS[id](view),
    }))
    .filter(({ content }) => content);
}

export function renderSection({ id, heading, content }) {
  return html`<section id="${id}">
    <h2>${heading}</h2>
    <div>${content}</div>
  </section>`;
}

export function renderFormSections(view) {
  return listEnabledForms(view).map((formName) => {
    const form = describeVisitorForm(formName, view);
    return html`<section id="${formName}" class="form-section">
      <div>
        <h2>${form.title}</h2>
        <p>${form.introduction}</p>
      </div>
      ${renderForm({ ...form, isInert: view.isPreview })}
    </section>`;
  });
}
