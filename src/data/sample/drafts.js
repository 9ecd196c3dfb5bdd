export function buildDraftsSamples() {
  return [];
}
