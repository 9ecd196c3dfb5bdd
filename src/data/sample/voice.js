import { DAY_MS } from '../../../functions/domain/time.js';
import { STYLE_RULES, STYLE_SAMPLES } from '../../../functions/domain/voice/collections.js';
import { candidateVoice } from './voice/candidate.js';
import { incumbentVoice } from './voice/incumbent.js';
import { officialVoice } from './voice/official.js';

const VOICES = { candidate: candidateVoice, official: officialVoice, both: incumbentVoice };
const RECORD_INTERVAL_MS = 4 * DAY_MS;

export function buildVoiceSamples({ profile, now }) {
  const { posts, longTexts, avoidedPhrases, swaps, instructions } = VOICES[profile.role];
  const buildRecords = (idPrefix, valuesList) =>
    valuesList.map((values, index) => ({
      id: `${idPrefix}-${index + 1}`,
      created_at: new Date(now.getTime() - (index + 1) * RECORD_INTERVAL_MS).toISOString(),
      ...values,
    }));
  const samples = [
    ...posts.map((text) => ({ text, kind: 'post', source: 'pasted' })),
    ...longTexts.map((text) => ({ text, kind: 'long', source: 'file' })),
  ];
  const rules = [
    ...avoidedPhrases.map((text) => ({ type: 'avoid', text })),
    ...Object.entries(swaps).map(([text, replacement]) => ({ type: 'replace', text, replacement })),
    ...instructions.map((text) => ({ type: 'instruction', text })),
  ];
  return [
    { collection: STYLE_SAMPLES, records: buildRecords('sample-writing', samples) },
    { collection: STYLE_RULES, records: buildRecords('sample-rule', rules) },
  ];
}
