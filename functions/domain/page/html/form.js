import { html } from 'hono/html';

/** A field that people neither see nor reach. Automated senders fill it. */
export const HONEYPOT_FIELD_NAME = 'homepage';

function renderAttributes(attributes) {
  return Object.entries(attributes)
    .filter(([, value]) => value)
    .map(([name, value]) => (value === true ? html` ${name}` : html` ${name}="${value}"`));
}

function renderControl(field, id) {
  const { type = 'text', value = '' } = field;
  const descriptionIds = [field.hint && `${id}-hint`, field.error && `${id}-error`];
  const attributes = renderAttributes({
    id,
    name: field.name,
    required: field.isRequired,
    maxlength: field.maxLength,
    autocomplete: field.autocomplete,
    inputmode: field.inputMode,
    checked: type === 'checkbox' && value === true,
    'aria-invalid': field.error && 'true',
    'aria-describedby': descriptionIds.filter(Boolean).join(' '),
  });
  if (type === 'textarea') return html`<textarea rows="5" ${attributes}>${value}</textarea>`;
  if (type === 'checkbox') return html`<input type="checkbox" ${attributes} />`;
  return html`<input type="${type}" value="${value}" ${attributes} />`;
}

function renderField(field, formName) {
  const id = `${formName}-${field.name}`;
  const control = renderControl(field, id);
  const hint = field.hint && html`<p class="note" id="${id}-hint">${field.hint}</p>`;
  const error = field.error && html`<p class="error" id="${id}-error">${field.error}</p>`;
  return field.type === 'checkbox'
    ? html`<div><label class="checkbox">${control}${field.label}</label>${hint}${error}</div>`
    : html`<div><label for="${id}">${field.label}</label>${hint}${control}${error}</div>`;
}

/** A group of optional fields is collapsed until one of them has a value. */
function renderGroup({ label, fields }, formName) {
  const isOpen = fields.some(({ value }) => value);
  return html`<details ${renderAttributes({ open: isOpen })}>
    <summary>${label}</summary>
    ${fields.map((field) => renderField(field, formName))}
  </details>`;
}

function renderHoneypot(label) {
  const input = html`<input name="${HONEYPOT_FIELD_NAME}" tabindex="-1" autocomplete="off" />`;
  return html`<label class="secondary-field">${label}${input}</label>`;
}

/**
 * Renders a form that needs no script. Without an `action` it posts to the current URL.
 *
 * @param form.fields Each `{ name, label, type, value, error, hint, isRequired, maxLength, … }`.
 * @param form.groups Each `{ label, fields }`.
 * @param form.isInert Submitting does nothing: the "dialog" method has no effect outside a dialog.
 */
export function renderForm(form) {
  const { name = 'form', fields = [], groups = [], hiddenValues = {}, privacyLink } = form;
  const attributes = { method: form.isInert ? 'dialog' : 'post', action: form.action };
  const hiddenInputs = Object.entries(hiddenValues).map(
    ([fieldName, value]) => html`<input type="hidden" name="${fieldName}" value="${value}" />`,
  );
  const link = privacyLink && html`<a href="${privacyLink.href}">${privacyLink.label}</a>`;
  return html`<form ${renderAttributes(attributes)}>
    ${form.error && html`<p class="error alert" role="alert">${form.error}</p>`}
    ${fields.map((field) => renderField(field, name))}
    ${groups.length > 0 && html`<div>${groups.map((group) => renderGroup(group, name))}</div>`}
    ${hiddenInputs} ${form.honeypotLabel && renderHoneypot(form.honeypotLabel)}
    ${form.notice && html`<p class="note">${form.notice} ${link}</p>`}
    <button class="button">${form.submitLabel}</button>
  </form>`;
}
