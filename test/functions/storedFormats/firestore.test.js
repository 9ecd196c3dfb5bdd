import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { difference, uniq } from 'es-toolkit/array';
import { mapValues } from 'es-toolkit/object';
import { COLLECTIONS } from '../../../functions/domain/collections.js';
import { CONTACTS } from '../../../functions/domain/contacts/collections.js';
import { ARTICLES } from '../../../functions/domain/news/collections.js';
import { PROFILE } from '../../../functions/domain/profile/collections.js';
import { DAY_MS, HOUR_MS } from '../../../functions/domain/time.js';
import { resumeAccountDeletions } from '../../../functions/handlers/account/deleteAccount.js';
import {
  getCollectionReference,
  parseRecord,
  queryRecords,
} from '../../../functions/server/records.js';
import { fetchText, postForm } from '../../support/createPageServer.js';
import { createReachServer } from '../../support/createReachServer.js';
import { readSourceFiles } from '../../support/readSourceFiles.js';
import { assertOpenedWhole, readFixture, SESSION } from './support.js';

const DOCUMENTS = readFixture('firestore');
/** What version 1 handed out and people still hold, and the secret that it was signed with. */
const ISSUED = readFixture('issued');
const OWNER = { uid: SESSION.profile_id, email: SESSION.email };

const getCollectionId = (path) => path.split('/').at(-2);
const listPaths = (collectionId) =>
  Object.keys(DOCUMENTS).filter((path) => getCollectionId(path) === collectionId);

function parseStoredValue(value) {
  if (value?._seconds !== undefined) return new Date(value._seconds * 1000);
  return value?._base64 === undefined ? value : Buffer.from(value._base64, 'base64');
}

async function createFilledServer() {
  const server = await createReachServer({ settings: { SIGNING_SECRET: ISSUED.signing_secret } });
  const { firestore, clock } = server.context;
  clock.setTime(ISSUED.issued_at);
  const batch = firestore.batch();
  for (const [path, data] of Object.entries(DOCUMENTS))
    batch.set(firestore.doc(path), mapValues(data, parseStoredValue));
  await batch.commit();
  const listRecords = (collection, { uid } = OWNER) =>
    queryRecords(collection, getCollectionReference(firestore, uid, collection));
  return { ...server, listRecords, readDocument: (path) => firestore.doc(path).get() };
}

/** For a test that changes the documents or the clock. */
async function startFilledServer(testContext) {
  const server = await createFilledServer();
  testContext.after(server.close);
  return server;
}

/** Server-only collections have no declaration, so this reads the ids passed to `.collection`. */
function findServerCollectionIds() {
  const source = readSourceFiles('functions/adapters', 'functions/handlers', 'functions/server')
    .map(({ text }) => text)
    .join('\n');
  const resolveConstant = (name) => source.match(new RegExp(`const ${name} = '(\\w+)'`))[1];
  const matches = [...source.matchAll(/\.collection\((?:'(\w+)'|([A-Z_]+))\)/g)];
  return uniq(matches.map(([, literal, constantName]) => literal ?? resolveConstant(constantName)));
}

const sharedServer = await createFilledServer();
after(sharedServer.close);

test('firestore.json has a document of every collection that the server uses', () => {
  const collectionIds = findServerCollectionIds();
  assert.ok(collectionIds.includes('published_pages'));
  assert.deepEqual(difference(collectionIds, Object.keys(DOCUMENTS).map(getCollectionId)), []);
});

for (const collection of [PROFILE, ...COLLECTIONS]) {
  test(`version 1 ${collection.name} open whole from Firestore`, async () => {
    const paths = listPaths(collection === PROFILE ? 'profiles' : collection.name);
    assert.notEqual(paths.length, 0, `firestore.json has no document of ${collection.name}`);
    for (const path of paths) {
      const record = parseRecord(collection, await sharedServer.readDocument(path));
      assertOpenedWhole(collection, record, DOCUMENTS[path]);
    }
  });
}

for (const path of listPaths('published_pages')) {
  test(`the version 1 page at ${path} is served`, async () => {
    const slug = path.split('/').at(-1);
    assert.match(await fetchText(`${sharedServer.baseUrl}/p/${slug}`), /Dana Reyes/);
  });
}

test('a version 1 page version opens', async () => {
  const [path] = listPaths('page_versions');
  const input = { version_id: path.split('/').at(-1) };
  const { snapshot } = await sharedServer.call('getPageVersion', input, OWNER);
  assert.equal(snapshot.page.bio, JSON.parse(DOCUMENTS[path].snapshot_json).page.bio);
});

test('a version 1 paid result is returned for its request_id', async () => {
  const { result } = DOCUMENTS[`profiles/${OWNER.uid}/paid_results/draft_request-1`];
  const input = { request_id: 'request-1', idea: 'Another idea' };
  assert.deepEqual(await sharedServer.call('draft', input, OWNER), result);
});

test('a version 1 sign-in code is accepted', async (testContext) => {
  const server = await startFilledServer(testContext);
  const input = { email: OWNER.email, code: ISSUED.sign_in_code };
  assert.ok((await server.call('verifyCode', input)).token);
});

test('a version 1 confirmation link adds its supporter', async (testContext) => {
  const server = await startFilledServer(testContext);
  await postForm(server.baseUrl + ISSUED.confirmation_path);
  const contacts = await server.listRecords(CONTACTS);
  assert.ok(contacts.find(({ email }) => email === 'ana@example.org').email_consent);
});

test('a version 1 unsubscribe link opts its reader out', async (testContext) => {
  const server = await startFilledServer(testContext);
  await postForm(server.baseUrl + ISSUED.unsubscribe_path, { 'List-Unsubscribe': 'One-Click' });
  const contacts = await server.listRecords(CONTACTS);
  assert.ok(contacts.find(({ id }) => id === 'contact-0').unsubscribed_email);
});

test('a version 1 scheduled campaign goes to all but its suppressed recipient', async (testContext) => {
  const server = await startFilledServer(testContext);
  await server.runAfter(DAY_MS);
  assert.deepEqual(
    server.smsGateway.messages.map(({ to }) => to),
    [DOCUMENTS[`profiles/${OWNER.uid}/contacts/contact-0`].phone],
  );
});

test('a version 1 cached feed is delivered while it is unmodified', async (testContext) => {
  const server = await startFilledServer(testContext);
  const reader = await server.createAccount();
  testContext.mock.method(server.context.feedClient, 'fetchDocument', async () => ({
    isModified: false,
  }));
  await server.call('refreshNews', {}, reader);
  assert.notDeepEqual(await server.listRecords(ARTICLES, reader), []);
});

test('a deletion that version 1 began is finished', async (testContext) => {
  const server = await startFilledServer(testContext);
  server.context.clock.advanceTime(HOUR_MS);
  await resumeAccountDeletions(server.context);
  const snapshot = await server.readDocument('profiles/deleted-account/contacts/contact-0');
  assert.equal(snapshot.exists, false);
});
