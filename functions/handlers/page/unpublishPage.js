import { getPublishedPageReference, readPageState, writePageStatus } from './publishedPages.js';

/** Removes the snapshot. The document stays, because it records whose slug this is. */
function writeUnpublishedState(context, transaction, state, isTakenDown) {
  transaction.set(getPublishedPageReference(context.firestore, state.profile.slug), {
    profile_id: state.profile.id,
    is_taken_down: isTakenDown,
  });
  writePageStatus(context, transaction, state, {
    status: 'draft',
    published_at: null,
    published_url: null,
    published_version_id: null,
    published_event_ids: [],
    is_taken_down: isTakenDown,
  });
}

export async function unpublishPage(context, { uid }) {
  await context.firestore.runTransaction(async (transaction) => {
    const state = await readPageState(context.firestore, transaction, uid);
    if (state.publication?.snapshot_json) writeUnpublishedState(context, transaction, state, false);
  });
  return {};
}

/**
 * For the operator. A takedown unpublishes the page at `slug`, current or earlier, and makes
 * publishing fail. Lifting it lets the owner publish again.
 */
export async function setPageTakedown(context, { slug, isTakenDown }) {
  const { firestore } = context;
  await firestore.runTransaction(async (transaction) => {
    const document = await transaction.get(getPublishedPageReference(firestore, slug));
    if (!document.exists) throw new Error(`No page has the slug ${slug}`);
    const state = await readPageState(firestore, transaction, document.get('profile_id'));
    if (Boolean(state.publication.is_taken_down) === isTakenDown) return;
    writeUnpublishedState(context, transaction, state, isTakenDown);
  });
}
