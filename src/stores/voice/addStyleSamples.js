import { STYLE_SAMPLES } from '../../../functions/domain/voice/collections.js';

/** Stores each non-blank text of `texts` that is not a sample yet. */
export async function addStyleSamples(workspace, texts) {
  const store = await workspace.loadStore(STYLE_SAMPLES);
  const newTexts = new Set(texts.map((text) => text.trim()).filter(Boolean));
  store.getRecords().forEach((sample) => newTexts.delete(sample.text));
  return store.saveRecords([...newTexts].map((text) => ({ text })));
}
