import { randomUUID } from 'node:crypto';
import { chunk } from 'es-toolkit/array';
import { PROFILE } from '../../functions/domain/profile/collections.js';
import {
  buildCreateData,
  getCollectionReference,
  getProfileReference,
  readProfile,
} from '../../functions/server/records.js';
import { buildSampleRecords } from '../../src/data/sample/index.js';
import { buildSampleProfile } from '../../src/data/sample/profile.js';
import { SERVER_SEEDERS } from './serverSeeders.js';

const WRITE_BATCH_SIZE = 500;

/** Writes `records`, each `{ id, ...values }`, as the server would. */
export async function writeRecords({ firestore, clock }, profileId, collection, records) {
  const reference = getCollectionReference(firestore, profileId, collection);
  for (const batchRecords of chunk(records, WRITE_BATCH_SIZE)) {
    const batch = firestore.batch();
    for (const { id, ...values } of batchRecords) {
      batch.set(
        reference.doc(id),
        buildCreateData(collection, { id, profileId, now: clock.now() }, values),
      );
    }
    await batch.commit();
  }
}

/** Creates a user with the sample profile for `role` and, unless `isEmpty`, its sample records. */
export async function seedAccount(
  context,
  { email, role = 'candidate', isEmpty = false, profile: overrides },
) {
  const { auth, firestore, clock } = context;
  const now = clock.now();
  const { uid } = await auth.createUser({ uid: randomUUID(), email, emailVerified: true });
  const usage = isEmpty && { ai_credits_used: 0, ai_credits_by_type: {} };
  const values = { ...buildSampleProfile(role, now), ...usage, user_id: uid, ...overrides };
  await getProfileReference(firestore, uid).set(
    buildCreateData(PROFILE, { id: uid, profileId: uid, now }, values),
  );
  const profile = await readProfile(firestore, uid);
  if (!isEmpty) {
    await Promise.all(
      buildSampleRecords({ profile, now }).map(({ collection, records }) =>
        writeRecords(context, uid, collection, records),
      ),
    );
    for (const seedFeature of SERVER_SEEDERS) await seedFeature(context, { profile, email });
  }
  return { uid, email, profile };
}
