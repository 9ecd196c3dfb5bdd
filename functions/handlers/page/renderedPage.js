// A published document stores its compressed HTML in `rendered`, under a key of everything that the
// HTML depends on. A request renders the page only when that key is out of date.

import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { once } from 'es-toolkit/function';
import { createPageView } from '../../domain/page/html/createPageView.js';
import { isUpcomingEvent } from '../../domain/page/publication.js';
import { renderPageView } from '../../domain/page/renderPublicPage.js';
import { getSnapshotMode } from '../../domain/page/visibleContent.js';
import { getCalendarDate } from '../../domain/time.js';
import { encodeHtmlDocument } from '../../server/htmlResponse.js';

/** What Firestore's document size limit leaves beside a snapshot of MAX_PAGE_BYTES. */
const MAX_STORED_GZIP_BYTES = 100_000;
const RENDERER_DIRECTORIES = ['../../domain/page/', '../../domain/brand/'].map(
  (path) => new URL(path, import.meta.url),
);

/** Changes with the renderer's source, so a deployment replaces the stored HTML. */
const getRendererHash = once(() => {
  const hash = createHash('sha256');
  for (const directory of RENDERER_DIRECTORIES) {
    const paths = readdirSync(directory, { recursive: true }).filter((path) =>
      path.endsWith('.js'),
    );
    for (const path of paths.sort()) hash.update(readFileSync(new URL(path, directory)));
  }
  return hash.digest('base64');
});

/** The HTML depends on `now` only through the mode, the year and the events that have not ended. */
export function buildRenderKey({ pageUrl, publication, snapshot, now }) {
  const { titleKey, isAskingForVotes } = getSnapshotMode(snapshot, now);
  return [
    getRendererHash(),
    pageUrl,
    publication.version_id,
    titleKey,
    isAskingForVotes,
    getCalendarDate(now, snapshot.profile.time_zone).slice(0, 4),
    snapshot.events.filter((event) => isUpcomingEvent(event, now)).length,
  ].join(' ');
}

export function createPublishedView({ pageUrl, publication, snapshot, now }) {
  const shareImage = { id: publication.share_image_id, text: publication.share_image_text };
  return createPageView(snapshot, { pageUrl, now, shareImage });
}

/** @param livePage `{ pageUrl, publication, snapshot, now }` */
export function renderLivePage(livePage) {
  const document = renderPageView(createPublishedView(livePage));
  return { key: buildRenderKey(livePage), ...encodeHtmlDocument(document) };
}

export function isStorable(rendered) {
  return rendered.gzip_bytes.length <= MAX_STORED_GZIP_BYTES;
}
