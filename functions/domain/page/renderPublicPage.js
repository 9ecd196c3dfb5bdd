import { createPageView } from './html/createPageView.js';
import { renderDocument } from './html/document.js';
import { getLayout } from './html/layouts.js';
import { renderMetadata } from './html/metadata.js';
import { buildPageSnapshot } from './publication.js';
import { CONTENT_STYLES } from './styles/content.js';
import { PREVIEW_STYLES, PRINT_STYLES } from './styles/print.js';

/** Renders the result of createPageView. */
export function renderPageView(view) {
  const layout = getLayout(view.page.layout);
  return renderDocument({
    locale: view.locale,
    title: view.summary.title,
    siteName: view.name,
    brandKit: view.brandKit,
    fontUrl: view.fontUrl,
    styles: [CONTENT_STYLES, layout.styles, view.isPreview ? PREVIEW_STYLES : PRINT_STYLES],
    head: renderMetadata(view),
    body: layout.renderBody(view),
  });
}

/**
 * Returns the public page as an HTML string. Every record field is optional, and `page` and
 * `brandKit` may be null.
 *
 * @param events Calendar records; the public ones that have not ended are listed.
 * @param options `pageUrl`, and the optional `imageUrls`, `fontUrl` and `isPreview`.
 */
export function renderPublicPage({ profile, page, brandKit, events, now: instant, ...options }) {
  const now = new Date(instant);
  const snapshot = buildPageSnapshot({ profile, page, brandKit, events, now });
  return renderPageView(createPageView(snapshot, { ...options, now }));
}
