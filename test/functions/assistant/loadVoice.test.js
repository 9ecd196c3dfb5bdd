import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { range } from 'es-toolkit/math';
import { DAY_MS } from '../../../functions/domain/time.js';
import { buildStyleProfiles } from '../../../functions/domain/voice/buildVoice.js';
import { MAX_SAMPLE_COUNT, STYLE_SAMPLES } from '../../../functions/domain/voice/collections.js';
import { loadStyleSummary } from '../../../functions/handlers/assistant/loadStyleSummary.js';
import { loadVoice } from '../../../functions/handlers/assistant/loadVoice.js';
import { buildTombstoneData, getCollectionReference } from '../../../functions/server/records.js';
import { createOperationCounter } from '../../support/createOperationCounter.js';
import { createTestServer } from '../../support/createTestServer.js';

const { counts, observeCall } = createOperationCounter();
const server = await createTestServer({ transformFirestoreCall: observeCall });
const { firestore, clock } = server.context;
after(() => server.close());

const buildSamples = (count) =>
  range(count).map((index) => ({
    id: `sample-${index}`,
    kind: 'post',
    text: `Neighbors, street ${index} is open.`,
  }));
const loadPostVoice = (account, options) =>
  loadVoice(server.context, account.profile, { sampleKind: 'post', ...options });

/** Creates an account whose summary of `sampleCount` samples is already stored. */
async function createSummarizedAccount(sampleCount) {
  const account = await server.createAccount();
  await server.writeRecords(account, STYLE_SAMPLES, buildSamples(sampleCount));
  await loadPostVoice(account);
  return account;
}

function deleteSample({ uid }, id, overrides) {
  const tombstone = buildTombstoneData({ id, profileId: uid, now: clock.now() });
  return getCollectionReference(firestore, uid, STYLE_SAMPLES)
    .doc(id)
    .set({ ...tombstone, ...overrides });
}

// The last write, the count, the summary, the rules and the settings, plus 3 or 40 samples.
for (const [isScoring, expectedReadCount] of [
  [false, 8],
  [true, 45],
]) {
  test(`MAX_SAMPLE_COUNT samples cost ${expectedReadCount} reads when isScoring is ${isScoring}`, async () => {
    const account = await createSummarizedAccount(MAX_SAMPLE_COUNT);
    const startCount = counts.readCount;
    await loadPostVoice(account, { isScoring });
    assert.equal(counts.readCount - startCount, expectedReadCount);
  });
}

test('the stored summary gives the profile that the device builds from all samples', async () => {
  const voice = await loadPostVoice(await createSummarizedAccount(60), { isScoring: true });
  assert.deepEqual(voice.styleProfiles.post, buildStyleProfiles(buildSamples(60)).post);
});

test('an added sample is in the next profile', async () => {
  const account = await createSummarizedAccount(3);
  await server.writeRecords(account, STYLE_SAMPLES, [{ id: 'added', text: 'We won.' }]);
  assert.equal((await loadPostVoice(account)).styleProfiles.post.sampleCount, 4);
});

test('a trait that loses its evidence is gone from the next profile', async () => {
  const account = await createSummarizedAccount(3);
  await deleteSample(account, 'sample-0');
  assert.deepEqual((await loadPostVoice(account)).styleProfiles.post.traits, []);
});

test('a deletion with an earlier synced_at than the last write invalidates the summary', async () => {
  const account = await createSummarizedAccount(3);
  await deleteSample(account, 'sample-0', { synced_at: new Date(0) });
  assert.deepEqual((await loadPostVoice(account)).styleProfiles.post.traits, []);
});

test('the summary holds no sample text', async () => {
  const account = await createSummarizedAccount(3);
  assert.doesNotMatch(JSON.stringify(await loadStyleSummary(firestore, account.uid)), /street \d/);
});

test('the stored summary expires after 7 days', async () => {
  const { uid } = await createSummarizedAccount(3);
  const summary = await firestore.doc(`profiles/${uid}/style_summaries/main`).get();
  const ttlMs = summary.get('expires_at').toMillis() - summary.updateTime.toMillis();
  assert.equal(Math.round(ttlMs / DAY_MS), 7);
});
