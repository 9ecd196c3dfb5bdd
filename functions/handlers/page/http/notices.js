import { PAGE_LOCALES } from '../../../domain/page/collections.js';
import { getDisclaimer } from '../../../domain/page/disclaimer.js';
import { PAGE_STRINGS } from '../../../domain/page/strings/index.js';
import { CONFIRMATION_LIFETIME_HOURS } from '../../../domain/page/visitorForms.js';
import { sendNoticePage } from '../../../server/htmlResponse.js';

/** The response is the same for an unknown and an unpublished page, in the browser's language. */
export function sendNotFound({ request, response }) {
  const locale = request.acceptsLanguages(...PAGE_LOCALES) || PAGE_LOCALES[0];
  sendNoticePage(request, response, { status: 404, locale, ...PAGE_STRINGS[locale].notFound });
}

/** Sends a small page in the brand and locale of the published page, with a link back to it. */
export function sendPageNotice({ request, response, getView }, notice) {
  const { profile, page, name, locale, brandKit, fontUrl, pagePath, strings } = getView();
  sendNoticePage(request, response, {
    locale,
    brandKit,
    fontUrl,
    siteName: name,
    disclaimer: getDisclaimer({ profile, page }),
    link: { href: pagePath, label: strings.backToPage(name) },
    ...notice,
  });
}

export function sendPrivacyNotice({ config }, visit) {
  const { name, strings } = visit.getView();
  const text = strings.privacy.paragraphs({
    name,
    operatorEmail: config.operatorEmail,
    hourCount: CONFIRMATION_LIFETIME_HOURS,
  });
  sendPageNotice(visit, { title: strings.privacy.title, text });
}
