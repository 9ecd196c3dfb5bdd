import { once } from 'es-toolkit/function';
import { createPageView } from '../../../domain/page/html/createPageView.js';
import { findSlugProblem, getPageUrl } from '../../../domain/page/slug.js';
import { getPublishedPageReference, parseSnapshot } from '../publishedPages.js';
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

async function readPublication(firestore, slug) {
  return (await getPublishedPageReference(firestore, slug).get()).data();
}

/** Resolves to `{ slug, publication }`. Only an earlier slug costs a second read. */
async function findPublication(firestore, requestedSlug) {
  const publication = await readPublication(firestore, requestedSlug);
  const slug = publication?.redirect_slug;
  if (!slug) return { slug: requestedSlug, publication };
  return { slug, publication: await readPublication(firestore, slug) };
}

export async function servePublicPage(context, request, response) {
  response.set({ 'Cache-Control': 'no-store', 'X-Content-Type-Options': 'nosniff' });
  const [typedSlug = '', ...segments] = request.path.split('/').filter(Boolean);
  const path = segments.join('/');
  const route = ROUTES.find(([pattern]) => pattern.test(path));
  const requestedSlug = typedSlug.toLowerCase();
  if (!route || findSlugProblem(requestedSlug)) return sendNotFound({ request, response });

  const { slug, publication } = await findPublication(context.firestore, requestedSlug);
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

  const now = context.clock.now();
  const shareImageId = publication.share_image_id;
  const getView = once(() => createPageView(snapshot, { pageUrl, now, shareImageId }));
  const visit = { request, response, slug, pageUrl, publication, snapshot, now, getView };
  return handlers[method](context, visit, pattern.exec(path).groups);
}
