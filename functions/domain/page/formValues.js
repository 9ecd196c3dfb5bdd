import { normalizePhone } from '../contacts/phone.js';
import { isValidEmail, normalizeEmail } from '../email.js';

function listFormFields(form) {
  return [...form.fields, ...form.groups.flatMap((group) => group.fields)];
}

function readValue({ type }, postedValue) {
  const text = typeof postedValue === 'string' ? postedValue : '';
  if (type === 'checkbox') return text === 'on';
  // A browser posts a line break as CRLF but counts it once against maxlength.
  if (type === 'textarea') return text.replace(/\r\n?/g, '\n').trim();
  return text.replace(/[\s\p{Cc}]+/gu, ' ').trim();
}

function findFieldError({ type, isRequired, maxLength }, value, { strings, profile }) {
  const { errors } = strings.forms;
  if (type === 'checkbox') return null;
  if (value === '') return isRequired ? errors.required : null;
  if (value.length > maxLength) return errors.tooLong(maxLength);
  if (type === 'email' && !isValidEmail(normalizeEmail(value))) return errors.email;
  if (type === 'tel' && normalizePhone(value, profile.country) === null) return errors.phone;
  return null;
}

/** Returns `{ values, errors }` by field name. Entries of `body` that `form` lacks are ignored. */
export function parseFormValues(form, body, view) {
  const values = {};
  const errors = {};
  for (const field of listFormFields(form)) {
    values[field.name] = readValue(field, body[field.name]);
    const error = findFieldError(field, values[field.name], view);
    if (error) errors[field.name] = error;
  }
  if (values.sms_consent && values.phone === '') {
    errors.phone = view.strings.forms.errors.phoneRequired;
  }
  return { values, errors };
}

/** Returns `form` with each field's value and error, to be shown again. */
export function fillForm(form, { values, errors }) {
  const fillFields = (fields) =>
    fields.map((field) => ({ ...field, value: values[field.name], error: errors[field.name] }));
  return {
    ...form,
    fields: fillFields(form.fields),
    groups: form.groups.map((group) => ({ ...group, fields: fillFields(group.fields) })),
  };
}
