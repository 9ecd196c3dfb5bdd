import { html } from 'hono/html';
import { parseContactMethod } from '../contactMethods.js';
import { NETWORK_NAMES } from '../networkNames.js';
import { renderParagraphs } from './paragraphs.js';

/** A value that does not parse is listed as text, without a link. */
export function listContactMethods({ page, profile }) {
  return page.contacts.map(({ type, value }) => {
    const method = parseContactMethod(value, { type, country: profile.country });
    return method ?? { type: 'other', label: value, url: null };
  });
}

function renderContact({ type, label, url }, strings) {
  return html`<div>
    <dt>${NETWORK_NAMES[type] ?? strings.contactTypes[type]}</dt>
    <dd>${url ? html`<a href="${url}" rel="me">${label}</a>` : renderParagraphs(label)}</dd>
  </div>`;
}

export function renderContacts(view) {
  const contacts = listContactMethods(view).map((method) => renderContact(method, view.strings));
  return contacts.length > 0 && html`<dl class="contacts">${contacts}</dl>`;
}
