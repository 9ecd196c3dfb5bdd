// A published document stores its compressed HTML in `rendered`, under a key of everything that the
// HTML depends on. A request renders the page only when that key is out of date.

import { fileURLToPath } from 'node:url';
import { once } from 'es-toolkit/function';
import { createPageView } from '../../domain/page/html/createPageView.js';
import { isUpcomingEvent } from '../../domain/page/publication.js';
import { renderPageView } from '../../domain/page/renderPublicPage.js';
import { getSnapshotMode } from '../../domain/page/visibleContent.js';
import { getCalendarDate } from '../../domain/time.js';
import { encodeHtmlDocument } from '../../server/htmlResponse.js';
import { computeRendererHash } from './computeRendererHash.js';

/** What Firestore's document size limit leaves beside a snapshot of MAX_PAGE_BYTES. */
const MAX_STORED_GZIP_BYTES = 100_000;
const FUNCTIONS_DIRECTORY = fileURLToPath(new URL('../../', import.meta.url));

const getRendererHash = once(() => computeRendererHash(FUNCTIONS_DIRECTORY));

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
