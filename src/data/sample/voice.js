export function buildVoiceSamples() {
  return [];
}
