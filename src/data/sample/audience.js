export function buildAudienceSamples() {
  return [];
}
