import { compact, union } from 'es-toolkit/array';
import { SINGLETON_ID } from '../../domain/records/defineCollection.js';
import { buildVoice } from '../../domain/voice/buildVoice.js';
import {
  MAX_RULE_COUNT,
  STYLE_RULES,
  STYLE_SAMPLES,
  VOICE_SETTINGS,
} from '../../domain/voice/collections.js';
import {
  getCollectionReference,
  parseRecord,
  queryRecords,
  readRecord,
} from '../../server/records.js';
import { loadStyleSummary } from './loadStyleSummary.js';

async function readSamples(firestore, profileId, ids) {
  if (ids.length === 0) return [];
  const reference = getCollectionReference(firestore, profileId, STYLE_SAMPLES);
  const snapshots = await firestore.getAll(...ids.map((id) => reference.doc(id)));
  return compact(snapshots.map((snapshot) => parseRecord(STYLE_SAMPLES, snapshot)));
}

async function loadStyle(firestore, profileId, { sampleKind, isScoring }) {
  const summary = (await loadStyleSummary(firestore, profileId))[sampleKind];
  const scoringIds = isScoring ? summary.scoring_sample_ids : [];
  const sampleIds = union(scoringIds, summary.prompt_sample_ids);
  const samples = await readSamples(firestore, profileId, sampleIds);
  const recentTexts = samples.filter(({ id }) => scoringIds.includes(id)).map(({ text }) => text);
  return { samples, styleProfiles: { [sampleKind]: { ...summary.style_profile, recentTexts } } };
}

/**
 * Loads the voice for texts of `options.sampleKind`, with the samples that a prompt quotes.
 * `options.isScoring` adds the samples that scoreStyleMatch compares with.
 */
export async function loadVoice({ firestore }, profile, options) {
  const rulesQuery = getCollectionReference(firestore, profile.id, STYLE_RULES)
    .orderBy('created_at', 'desc')
    .limit(MAX_RULE_COUNT);
  const [style, rules, settings] = await Promise.all([
    loadStyle(firestore, profile.id, options),
    queryRecords(STYLE_RULES, rulesQuery),
    readRecord(firestore, profile.id, VOICE_SETTINGS, SINGLETON_ID),
  ]);
  return buildVoice({ ...style, rules, settings, profile });
}
