import { MAX_PROMPT_SAMPLES } from '../../domain/assistant/buildPrompt.js';
import { AppError } from '../../domain/errors.js';
import { STYLE_SAMPLES } from '../../domain/voice/collections.js';
import { getCollectionReference, queryRecords } from '../../server/records.js';

/** Loads what every prompt says about the user. Throws unless they have allowed the assistant. */
export async function loadAuthor({ firestore }, profile) {
  if (profile.assistant_consent_at === null) {
    throw new AppError('consent_required', 'profile.assistant_consent_at is null');
  }
  // Tombstones have no created_at, so the ordering excludes them.
  const recentSamples = getCollectionReference(firestore, profile.id, STYLE_SAMPLES)
    .orderBy('created_at', 'desc')
    .limit(MAX_PROMPT_SAMPLES);
  return { profile, samples: await queryRecords(STYLE_SAMPLES, recentSamples) };
}
