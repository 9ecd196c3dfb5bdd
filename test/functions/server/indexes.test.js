// Every test server checks its own queries when it closes. These tests cover that check, the
// scheduled jobs' queries and the app's.

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { uniqBy } from 'es-toolkit/array';
import { FieldPath, Filter } from 'firebase-admin/firestore';
import { COLLECTIONS } from '../../../functions/domain/collections.js';
import { createTestServer } from '../../support/createTestServer.js';
import { findMissingIndexes } from '../../support/findMissingIndexes.js';
import { readSourceFiles } from '../../support/readSourceFiles.js';
import { INDEX_FILE } from '../../support/watchQueryIndexes.js';

const getRecords = (firestore, name) => firestore.collection(`profiles/owner/${name}`);

const UNINDEXED_QUERIES = {
  'an equality with a range on another field': (firestore) =>
    getRecords(firestore, 'drafts').where('status', '==', 'draft').where('updated_at', '>', ''),
  'a count of an equality with a range': (firestore) =>
    getRecords(firestore, 'drafts').where('status', '==', 'draft').where('title', '>', '').count(),
  'a range in one branch of an OR': (firestore) =>
    getRecords(firestore, 'drafts').where(
      Filter.or(
        Filter.where('kind', '==', 'post'),
        Filter.and(Filter.where('status', '==', 'draft'), Filter.where('title', '>', '')),
      ),
    ),
  'the reverse order of a composite index': (firestore) =>
    getRecords(firestore, 'articles')
      .where('is_mention', '==', true)
      .orderBy('published_at', 'desc'),
  'a filter on an exempt field': (firestore) =>
    getRecords(firestore, 'contact_lists').where('contact_ids', 'array-contains', 'contact-1'),
  'a filter on a collection group': (firestore) =>
    firestore.collectionGroup('drafts').where('status', '==', 'draft'),
  'descending document ids': (firestore) =>
    getRecords(firestore, 'drafts').orderBy(FieldPath.documentId(), 'desc'),
};

for (const [description, buildQuery] of Object.entries(UNINDEXED_QUERIES)) {
  test(`a test server reports the missing index for ${description}`, async () => {
    const server = await createTestServer();
    await assert.rejects(
      buildQuery(server.context.firestore).get().finally(server.close),
      /firestore\.indexes\.json lacks/,
    );
  });
}

test('the queries of the scheduled jobs have their indexes', async () => {
  const server = await createTestServer();
  await assert.doesNotReject(server.functions.runDueJobs.run().finally(server.close));
});

test("the pull is the app's only query", () => {
  const constraints = readSourceFiles('src')
    .filter(({ text }) => text.includes("from 'firebase/firestore"))
    .flatMap(({ text }) => text.match(/\b(where|orderBy|collectionGroup)\([^)]*\)+/g) ?? []);
  assert.notEqual(constraints.length, 0);
  for (const constraint of constraints)
    assert.match(constraint, /^orderBy\(('synced_at'|(\w+\.)?documentId\(\))\)$/);
});

test('the pull has its index in every collection', () => {
  const orderBy = ['synced_at', '__name__'].map((fieldPath) => ({
    field: { fieldPath },
    direction: 'ASCENDING',
  }));
  const missingIndexes = COLLECTIONS.flatMap(({ name }) =>
    findMissingIndexes({ from: [{ collectionId: name }], orderBy }, INDEX_FILE),
  );
  assert.deepEqual(missingIndexes, []);
});

test('no field has two overrides', () => {
  const { fieldOverrides } = INDEX_FILE;
  const getFieldKey = ({ collectionGroup, fieldPath }) => `${collectionGroup}.${fieldPath}`;
  assert.deepEqual(uniqBy(fieldOverrides, getFieldKey), fieldOverrides);
});
