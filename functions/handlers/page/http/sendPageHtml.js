import QuickLRU from 'quick-lru';
import { isUpcomingEvent } from '../../../domain/page/publication.js';
import { renderPageView } from '../../../domain/page/renderPublicPage.js';
import { getCalendarDate } from '../../../domain/time.js';
import { encodeHtmlDocument, sendEncodedDocument } from '../../../server/htmlResponse.js';

const MAX_MEMOIZED_PAGE_COUNT = 100;

// This memoizes rendering only. Every request still reads the published document.
const encodedPages = new QuickLRU({ maxSize: MAX_MEMOIZED_PAGE_COUNT });

/** The HTML depends on the time only through the date and the events that have not ended. */
function buildRenderKey({ pageUrl, publication, snapshot, now }) {
  return [
    pageUrl,
    publication.version_id,
    publication.share_image_id,
    getCalendarDate(now, snapshot.profile.time_zone),
    snapshot.events.filter((event) => isUpcomingEvent(event, now)).length,
  ].join(' ');
}

export function sendPageHtml(context, visit) {
  const key = buildRenderKey(visit);
  if (!encodedPages.has(key)) {
    encodedPages.set(key, encodeHtmlDocument(renderPageView(visit.getView())));
  }
  sendEncodedDocument(visit.request, visit.response, encodedPages.get(key));
}
