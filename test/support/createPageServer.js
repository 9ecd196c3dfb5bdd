// A test server with real SMTP and the actions of a page's owner and visitors.

import { randomUUID } from 'node:crypto';
import { buildReviewInput } from '../../dev/seed/seedPage.js';
import { ASSETS, BRAND_KIT } from '../../functions/domain/brand/collections.js';
import { EVENTS } from '../../functions/domain/calendar/collections.js';
import { PUBLIC_PAGE } from '../../functions/domain/page/collections.js';
import { SINGLETON_ID } from '../../functions/domain/records/defineCollection.js';
import { getCollectionReference, queryRecords } from '../../functions/server/records.js';
import { startSmtpServer } from '../fakes/startSmtpServer.js';
import { createTestServer } from './createTestServer.js';

/** Creates an account on `server` with an unpublished page. */
export async function createPageOwner(server, options = {}) {
  const { page, brandKit, events = [], assets = [], ...accountOptions } = options;
  const account = await server.createAccount(accountOptions);
  await Promise.all([
    server.writeRecords(account, PUBLIC_PAGE, [{ ...page, id: SINGLETON_ID }]),
    server.writeRecords(account, BRAND_KIT, [{ ...brandKit, id: SINGLETON_ID }]),
    server.writeRecords(account, EVENTS, events),
    server.writeRecords(account, ASSETS, assets),
  ]);
  const getReference = (collection) =>
    getCollectionReference(server.context.firestore, account.uid, collection);
  const callFunction = (name, input) => server.call(name, input, account);
  const reviewPage = () => buildReviewInput(server.context, account.uid);
  return {
    ...account,
    callFunction,
    reviewPage,
    publishPage: async (input) =>
      callFunction('publishPage', { ...(await reviewPage()), ...input }),
    editPage: (changes) => getReference(PUBLIC_PAGE).doc(SINGLETON_ID).update(changes),
    readRecords: (collection) => queryRecords(collection, getReference(collection)),
  };
}

/** Creates an owner whose page is live at `url`. */
export async function createPublishedPage(server, { shareImageId, ...options } = {}) {
  const owner = await createPageOwner(server, options);
  const { url, slug } = await owner.publishPage({
    slug: createUniqueSlug(),
    share_image_id: shareImageId,
  });
  return { ...owner, url, slug };
}

export async function createPageServer({ adapters } = {}) {
  const smtp = await startSmtpServer();
  const server = await createTestServer({ adapters, settings: smtp.settings });
  return { ...server, smtp, close: () => Promise.all([server.close(), smtp.close()]) };
}

export function createUniqueSlug() {
  return `page-${randomUUID().slice(0, 8)}`;
}

export async function fetchText(url) {
  return (await fetch(url)).text();
}

export async function fetchStatus(url) {
  return (await fetch(url, { redirect: 'manual' })).status;
}

export function postForm(url, values = {}) {
  return fetch(url, { method: 'POST', body: new URLSearchParams(values) });
}
