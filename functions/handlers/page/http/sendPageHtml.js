import { GrpcStatus } from 'firebase-admin/firestore';
import { sendEncodedDocument } from '../../../server/htmlResponse.js';
import { buildRenderKey, isStorable, renderLivePage } from '../renderedPage.js';

/** The page is served even if this fails. A failed precondition means that a newer write won. */
async function storeRenderedPage({ logger }, { ref, updateTime }, rendered) {
  try {
    await ref.update({ rendered }, { lastUpdateTime: updateTime });
  } catch (error) {
    if (error.code === GrpcStatus.FAILED_PRECONDITION) return;
    logger.error(`Storing the HTML of ${ref.path} failed`, error);
  }
}

async function getRenderedPage(context, visit) {
  const stored = visit.publication.rendered;
  if (stored?.key === buildRenderKey(visit)) return stored;
  const rendered = renderLivePage(visit);
  if (isStorable(rendered)) await storeRenderedPage(context, visit.document, rendered);
  return rendered;
}

export async function sendPageHtml(context, visit) {
  sendEncodedDocument(visit.request, visit.response, await getRenderedPage(context, visit));
}
