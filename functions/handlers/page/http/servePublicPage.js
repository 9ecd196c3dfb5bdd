import { once } from 'es-toolkit/function';
import { findSlugProblem, getPageUrl } from '../../../domain/page/slug.js';
import { getPublishedPageReference, parseSnapshot } from '../publishedPages.js';
import { createPublishedView } from '../renderedPage.js';
import { confirmSignUp, sendConfirmationForm } from './confirmSignUp.js';
import { receiveForm, sendEmptyForm, sendFormResult } from './forms.js';
import { sendNotFound, sendPrivacyNotice } from './notices.js';
import { sendEventFile, sendFont, sendImage } from './resources.js';
import { sendPageHtml } from './sendPageHtml.js';

/** Paths under /p/<slug>. A handler takes `(context, visit, the pattern's named groups)`. */
const ROUTES = [
  [/^$/, { GET: sendPageHtml }],
  [/^images\/(?<imageName>photo|logo|share)\/(?<assetId>[\w-]+)$/, { GET: sendImage }],
  [/^fonts\/(?<fontId>[\w-]+)\.woff2$/, { GET: sendFont }],
  [/^events\/(?<eventId>[\w-]+)\.ics$/, { GET: sendEventFile }],
  [/^(?<formName>join|message|report)$/, { GET: sendEmptyForm, POST: receiveForm }],
  [/^(?<formName>join|message|report)\/sent$/, { GET: sendFormResult }],
  [/^confirm\/(?<token>[\w-]+)$/, { GET: sendConfirmationForm, POST: confirmSignUp }],
  [/^privacy$/, { GET: sendPrivacyNotice }],
];

/** Resolves to the document of the current slug. Only an earlier slug costs a second read. */
async function readPublishedDocument(firestore, slug) {
  const document = await getPublishedPageReference(firestore, slug).get();
  const currentSlug = document.get('redirect_slug');
  return currentSlug ? getPublishedPageReference(firestore, currentSlug).get() : document;
}

export async function servePublicPage(context, request, response) {
  response.set({ 'Cache-Control': 'no-store', 'X-Content-Type-Options': 'nosniff' });
  const [typedSlug = '', ...segments] = request.path.split('/').filter(Boolean);
  const path = segments.join('/');
  const route = ROUTES.find(([pattern]) => pattern.test(path));
  const requestedSlug = typedSlug.toLowerCase();
  if (!route || findSlugProblem(requestedSlug)) return sendNotFound({ request, response });

  const document = await readPublishedDocument(context.firestore, requestedSlug);
  const slug = document.id;
  const publication = document.data();
  const snapshot = parseSnapshot(publication);
  if (snapshot === null) return sendNotFound({ request, response });

  const [pattern, handlers] = route;
  const method = request.method === 'HEAD' ? 'GET' : request.method;
  if (!handlers[method]) {
    return response
      .status(405)
      .set('Allow', ['HEAD', ...Object.keys(handlers)].join(', '))
      .end();
  }
  const pageUrl = getPageUrl(context.config.publicBaseUrl, slug);
  // A form that was opened before the slug changed is accepted where it is posted.
  if (slug !== typedSlug && method === 'GET') {
    return response.redirect(301, [pageUrl, ...segments].join('/'));
  }

  const livePage = { pageUrl, publication, snapshot, now: context.clock.now() };
  const getView = once(() => createPublishedView(livePage));
  const visit = { ...livePage, request, response, slug, document, getView };
  return handlers[method](context, visit, pattern.exec(path).groups);
}
