// Server access to the records under profiles/{uid}. Every write must set synced_at, or no
// device pulls it, so build document data with the functions here.

import { FieldValue } from 'firebase-admin/firestore';
import { PROFILE } from '../domain/profile/collections.js';
import {
  applyDefaults,
  createRecordMetadata,
  createTombstone,
} from '../domain/records/defineCollection.js';

export function getProfileReference(firestore, profileId) {
  return firestore.collection('profiles').doc(profileId);
}

export function getCollectionReference(firestore, profileId, collection) {
  return getProfileReference(firestore, profileId).collection(collection.name);
}

/** Returns the record in `snapshot`, or null when it is absent or a tombstone. */
export function parseRecord(collection, snapshot) {
  if (!snapshot.exists || snapshot.get('is_deleted')) return null;
  const { synced_at, ...data } = snapshot.data();
  return applyDefaults(collection, data);
}

export async function readProfile(firestore, profileId) {
  return parseRecord(PROFILE, await getProfileReference(firestore, profileId).get());
}

export async function readRecord(firestore, profileId, collection, id) {
  const snapshot = await getCollectionReference(firestore, profileId, collection).doc(id).get();
  return parseRecord(collection, snapshot);
}

/** Runs `query` and returns its records, without tombstones. */
export async function queryRecords(collection, query) {
  const { docs } = await query.get();
  return docs.map((snapshot) => parseRecord(collection, snapshot)).filter(Boolean);
}

export function buildCreateData(collection, { id, profileId, now }, values) {
  return {
    ...collection.defaults,
    ...createRecordMetadata({ id, profileId, now }),
    ...(collection.syncStrategy === 'revision' && { local_rev: 1 }),
    ...values,
    synced_at: FieldValue.serverTimestamp(),
  };
}

export function buildUpdateData(now, changes) {
  return { ...changes, updated_at: now.toISOString(), synced_at: FieldValue.serverTimestamp() };
}

export function buildTombstoneData({ id, profileId, now }) {
  return { ...createTombstone({ id, profileId, now }), synced_at: FieldValue.serverTimestamp() };
}
