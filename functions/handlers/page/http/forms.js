import { fillForm, parseFormValues } from '../../../domain/page/formValues.js';
import { HONEYPOT_FIELD_NAME } from '../../../domain/page/html/form.js';
import {
  describeVisitorForm,
  FORM_RATE_LIMITS,
  listEnabledForms,
  MAX_FORM_BYTES,
} from '../../../domain/page/visitorForms.js';
import { enforceRateLimit, getCallerAddress } from '../../../server/rateLimit.js';
import { sendNotFound, sendPageNotice } from './notices.js';
import { submitMessage, submitReport, submitSignUp } from './submissions.js';

const SUBMIT_HANDLERS = { join: submitSignUp, message: submitMessage, report: submitReport };

/** Returns null for a form that is switched off. The owner cannot switch reporting off. */
function findForm(visit, formName) {
  const view = visit.getView();
  const isEnabled = formName === 'report' || listEnabledForms(view).includes(formName);
  return isEnabled ? describeVisitorForm(formName, view) : null;
}

function sendForm(visit, form, status) {
  sendPageNotice(visit, { status, title: form.title, text: form.introduction, form });
}

export function sendEmptyForm(context, visit, { formName }) {
  const form = findForm(visit, formName);
  return form ? sendForm(visit, form, 200) : sendNotFound(visit);
}

export function sendFormResult(context, visit, { formName }) {
  const form = findForm(visit, formName);
  return form ? sendPageNotice(visit, form.result) : sendNotFound(visit);
}

/** The caller's limit comes first, so one caller cannot use up the page's. */
async function enforceFormRateLimits(context, { request, publication }, formName) {
  const name = `page_${formName}`;
  const profileId = publication.profile_id;
  const callerSubject = `${profileId} ${getCallerAddress(request)}`;
  await enforceRateLimit(context, { name, subject: callerSubject, ...FORM_RATE_LIMITS.caller });
  await enforceRateLimit(context, { name, subject: profileId, ...FORM_RATE_LIMITS.page });
}

export async function receiveForm(context, visit, { formName }) {
  const { request, response } = visit;
  const form = findForm(visit, formName);
  if (form === null) return sendNotFound(visit);
  const messages = visit.getView().strings.forms.errors;
  if (request.rawBody?.length > MAX_FORM_BYTES) {
    return sendForm(visit, { ...form, error: messages.tooLarge }, 413);
  }

  const body = request.body ?? {};
  const submission = parseFormValues(form, body, visit.getView());
  const sendError = (status, error) =>
    sendForm(visit, { ...fillForm(form, submission), error }, status);
  const sendSuccess = () => response.redirect(303, `${form.action}/sent`);
  // An automated sender gets the usual response, so it cannot tell that it was detected.
  if (body[HONEYPOT_FIELD_NAME]) return sendSuccess();
  if (Object.keys(submission.errors).length > 0) return sendError(400, messages.summary);

  try {
    await enforceFormRateLimits(context, visit, formName);
    await SUBMIT_HANDLERS[formName](context, visit, submission.values);
  } catch (error) {
    if (error.code === 'rate_limited') return sendError(429, messages.rateLimited);
    context.logger.error(`Form ${formName} failed on page ${visit.slug}`, error);
    return sendError(503, messages.unavailable);
  }
  return sendSuccess();
}
