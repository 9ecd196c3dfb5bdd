export function buildPageSamples() {
  return [];
}
