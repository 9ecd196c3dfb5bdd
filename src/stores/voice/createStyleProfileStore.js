// Keeps the style profiles of the current samples. They are rebuilt only when a sample changes.

import { chunk } from 'es-toolkit/array';
import { delay } from 'es-toolkit/promise';
import { shallow } from 'zustand/shallow';
import { createStore } from 'zustand/vanilla';
import { buildStyleProfiles, measureSample } from '../../../functions/domain/voice/buildVoice.js';
import { STYLE_SAMPLES } from '../../../functions/domain/voice/collections.js';
import { getScoringModel } from '../../../functions/domain/voice/styleProfile.js';

const SAMPLES_PER_TASK = 20;

export function createStyleProfileStore(workspace) {
  const sampleStore = workspace.getStore(STYLE_SAMPLES);
  const state = createStore(() => ({ samples: [], styleProfiles: null }));
  let latestSamples = null;

  async function rebuildProfiles(samples) {
    for (const [batchIndex, batch] of chunk(samples, SAMPLES_PER_TASK).entries()) {
      // Yields to the event loop, so touches are handled between batches.
      if (batchIndex > 0) await delay(0);
      if (samples !== latestSamples) return;
      batch.forEach((sample) => measureSample(sample));
    }
    const styleProfiles = buildStyleProfiles(samples);
    // Built now, or the first score would build them while the user types.
    if (samples.length > 0)
      Object.values(styleProfiles).forEach((profile) => getScoringModel(profile));
    state.setState({ samples, styleProfiles });
  }

  function handleSampleChange() {
    if (sampleStore.state.getState().status !== 'ready') return;
    const samples = sampleStore.getRecords();
    if (shallow(samples, latestSamples)) return;
    latestSamples = samples;
    // Starts after the render or the store update that caused it.
    Promise.resolve(samples)
      .then(rebuildProfiles)
      .catch((error) => workspace.services.crashReporter.reportError(error));
  }

  const unsubscribe = sampleStore.state.subscribe(handleSampleChange);
  handleSampleChange();

  return {
    state,
    close() {
      unsubscribe();
      latestSamples = null;
    },
  };
}
