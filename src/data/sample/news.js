export function buildNewsSamples() {
  return [];
}
