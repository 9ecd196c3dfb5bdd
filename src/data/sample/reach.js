export function buildReachSamples() {
  return [];
}
