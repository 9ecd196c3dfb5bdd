import { PAGE_LOCALES } from '../domain/page/collections.js';
import { PAGE_STRINGS } from '../domain/page/strings/index.js';
import { sendNoticePage } from './htmlResponse.js';

/** Answers with a notice in the browser's language that names no cause. */
export function sendFailurePage(request, response) {
  if (response.headersSent) {
    response.destroy();
    return;
  }
  const locale = request.acceptsLanguages(...PAGE_LOCALES) || PAGE_LOCALES[0];
  sendNoticePage(request, response, { status: 503, locale, ...PAGE_STRINGS[locale].unavailable });
}
