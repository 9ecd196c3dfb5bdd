import { createPageView } from './html/createPageView.js';
import { renderDocument } from './html/document.js';
import { getLayout } from './html/layouts.js';
import { renderMetadata } from './html/metadata.js';
import { buildPageSnapshot } from './publication.js';
import { CONTENT_STYLES } from './styles/content.js';
import { PREVIEW_STYLES, PRINT_STYLES } from './styles/print.js';

/** Renders the result of buildPageSnapshot. `options` are those of createPageView. */
export function renderSnapshot(snapshot, options) {
  const view = createPageView(snapshot, options);
  const layout = getLayout(snapshot.page.layout);
  return renderDocument({
    locale: view.locale,
    title: view.summary.title,
    siteName: view.name,
    brandKit: snapshot.brand_kit,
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
  return renderSnapshot(snapshot, { ...options, now });
}
