// slugs/{keyed hash} marks a slug as used. It names no one, so it outlives the account and the slug
// is never given to another person. published_pages/{slug} says whose it is.

import { randomInt } from 'node:crypto';
import { range } from 'es-toolkit/math';
import { GrpcStatus } from 'firebase-admin/firestore';
import { AppError } from '../../domain/errors.js';
import { findSlugProblem, getPageUrl, MAX_SLUG_COUNT } from '../../domain/page/slug.js';
import { normalizeSlug, suggestSlug } from '../../domain/page/suggestSlug.js';
import { computeKeyedHash } from '../../server/keyedHash.js';
import { buildUpdateData, getProfileReference } from '../../server/records.js';
import {
  getPublishedPageReference,
  PUBLISHED_PAGES,
  readPageState,
  writePageStatus,
} from './publishedPages.js';

const MAX_CLAIM_ATTEMPT_COUNT = 5;

function getReservationReference({ firestore, config }, slug) {
  return firestore.collection('slugs').doc(computeKeyedHash(config, 'slug', slug));
}

/** Reads outside any transaction, because read locks on one slug make its claimants deadlock. */
async function isSlugAvailable({ firestore, config, profileId }, slug) {
  const [reservation, publication] = await firestore.getAll(
    getReservationReference({ firestore, config }, slug),
    getPublishedPageReference(firestore, slug),
    { fieldMask: ['profile_id'] },
  );
  return publication.exists ? publication.get('profile_id') === profileId : !reservation.exists;
}

/** Returns `slug`, or else `slug` with the first free numeric suffix. */
export async function findAvailableSlug(lookup, slug) {
  const suffixes = [...range(2, 10), randomInt(100, 1000), randomInt(1e7, 1e8)];
  for (const candidate of [slug, ...suffixes.map((suffix) => `${suggestSlug(slug)}-${suffix}`)]) {
    if (await isSlugAvailable(lookup, candidate)) return candidate;
  }
  throw new Error(`Every suffix tried for slug ${slug} is taken`);
}

function parseSlug(input) {
  const slug = normalizeSlug(input);
  const problem = findSlugProblem(slug);
  if (problem) throw new AppError('slug_invalid', `slug is ${problem}`, { problem });
  return slug;
}

/** Returns `input` as a slug, or throws 'slug_invalid' or 'slug_taken'. */
export async function requireAvailableSlug(lookup, input) {
  const slug = parseSlug(input);
  const suggestion = await findAvailableSlug(lookup, slug);
  if (suggestion === slug) return slug;
  throw new AppError('slug_taken', `slug ${slug} is taken`, { suggestion });
}

/** Runs a transaction that calls reserveSlug, and repeats it if another claim committed first. */
export async function runClaimTransaction(firestore, updateFunction) {
  for (let attemptCount = 1; ; attemptCount += 1) {
    try {
      return await firestore.runTransaction(updateFunction);
    } catch (error) {
      const isLostClaim = error.code === GrpcStatus.ALREADY_EXISTS;
      if (!isLostClaim || attemptCount === MAX_CLAIM_ATTEMPT_COUNT) throw error;
    }
  }
}

/** The commit fails with ALREADY_EXISTS if `slug` is reserved, which decides a race. */
export function reserveSlug(context, transaction, slug) {
  transaction.create(getReservationReference(context, slug), { is_reserved: true });
}

/** The caller writes published_pages/{slug} in the same transaction. */
export function assignSlug({ firestore, clock }, transaction, profileId, slug) {
  transaction.update(
    getProfileReference(firestore, profileId),
    buildUpdateData(clock.now(), { slug }),
  );
}

export async function checkPageSlug({ firestore, config }, { input, uid }) {
  const slug = parseSlug(input.slug);
  const suggestion = await findAvailableSlug({ firestore, config, profileId: uid }, slug);
  const url = getPageUrl(config.publicBaseUrl, suggestion);
  return { is_available: suggestion === slug, suggestion, url };
}

export function changePageSlug(context, { input, uid }) {
  const { firestore, config } = context;
  return runClaimTransaction(firestore, async (transaction) => {
    const state = await readPageState(firestore, transaction, uid);
    const slug = await requireAvailableSlug({ firestore, config, profileId: uid }, input.slug);
    // The lock on the profile already serializes its slug changes. Outside the transaction, this
    // query takes no range lock that other profiles' claims would contend for.
    const { docs } = await firestore
      .collection(PUBLISHED_PAGES)
      .where('profile_id', '==', uid)
      .select()
      .get();
    const earlierDocuments = docs.filter(({ id }) => id !== slug);
    if (earlierDocuments.length >= MAX_SLUG_COUNT) {
      throw new AppError('slug_limit_reached', `A profile may hold ${MAX_SLUG_COUNT} slugs`, {
        max_count: MAX_SLUG_COUNT,
      });
    }

    const url = getPageUrl(config.publicBaseUrl, slug);
    if (!docs.some(({ id }) => id === slug)) reserveSlug(context, transaction, slug);
    assignSlug(context, transaction, uid, slug);
    transaction.set(getPublishedPageReference(firestore, slug), {
      ...state.publication,
      profile_id: uid,
    });
    for (const { ref } of earlierDocuments) {
      transaction.set(ref, { profile_id: uid, redirect_slug: slug });
    }
    if (state.publication?.snapshot_json) {
      writePageStatus(context, transaction, state, { published_url: url });
    }
    return { slug, url };
  });
}
