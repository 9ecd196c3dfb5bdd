export function buildDesignsSamples() {
  return [];
}
