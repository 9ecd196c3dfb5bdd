import { DRAFTS } from '../../../functions/domain/drafts/collections.js';
import { STYLE_SAMPLES } from '../../../functions/domain/voice/collections.js';
import {
  listAdaptedTexts,
  listModelTexts,
} from '../../../functions/domain/voice/samples/modelOutput.js';
import { prepareSamples } from '../../../functions/domain/voice/samples/prepareSamples.js';

/**
 * Stores `texts` as samples, without duplicates and model output. Resolves to `{ records,
 * duplicateCount, modelOutputCount }`. Past MAX_SAMPLE_COUNT it rejects and stores nothing.
 */
export async function addStyleSamples(
  workspace,
  texts,
  { source = 'pasted', draftId = null, kind } = {},
) {
  const [sampleStore, draftStore] = await Promise.all([
    workspace.loadStore(STYLE_SAMPLES),
    workspace.loadStore(DRAFTS),
  ]);
  const { samples, ...skippedCounts } = prepareSamples(texts, {
    existingSamples: sampleStore.getRecords(),
    modelTexts: draftStore.getRecords().flatMap(listModelTexts),
    adaptedTexts: draftStore.getRecords().flatMap(listAdaptedTexts),
    kind,
  });
  const values = samples.map((sample) => ({ ...sample, source, draft_id: draftId }));
  return { records: sampleStore.saveRecords(values), ...skippedCounts };
}
