export function buildInboxSamples() {
  return [];
}
