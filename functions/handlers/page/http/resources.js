import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { ASSETS } from '../../../domain/brand/collections.js';
import { getBrandFont } from '../../../domain/brand/fonts.js';
import { buildIcsFile } from '../../../domain/calendar/buildIcsFile.js';
import { getPageImageIds } from '../../../domain/page/pageImages.js';
import { readRecord } from '../../../server/records.js';
import { sendNotFound } from './notices.js';

const require = createRequire(import.meta.url);

/** Sends an image only while the published page names it. */
export async function sendImage({ firestore }, visit, { imageName, assetId }) {
  const { request, response, publication, snapshot } = visit;
  const shareImageId = imageName === 'share' ? visit.getView().shareImageId : null;
  if (getPageImageIds(snapshot, shareImageId)[imageName] !== assetId) return sendNotFound(visit);
  // A browser revalidates on every use, so an unpublished image is gone at the next request.
  response.set({ 'Cache-Control': 'private, no-cache', ETag: `"${assetId}"` });
  if (request.fresh) return response.status(304).end();
  const asset = await readRecord(firestore, publication.profile_id, ASSETS, assetId);
  if (asset === null) return sendNotFound(visit);
  return response.type(asset.mime_type).end(Buffer.from(asset.data, 'base64'));
}

export async function sendFont(context, visit, { fontId }) {
  const font = getBrandFont(fontId);
  if (font.id !== fontId) return sendNotFound(visit);
  const bytes = await readFile(require.resolve(font.woff2Path));
  visit.response.set('Cache-Control', 'public, max-age=31536000, immutable');
  return visit.response.type('font/woff2').end(bytes);
}

export function sendEventFile(context, visit, { eventId }) {
  const event = visit.getView().events.find(({ id }) => id === eventId);
  if (event === undefined) return sendNotFound(visit);
  return visit.response.attachment('event.ics').end(buildIcsFile([event], visit.now));
}
