export function createFeedClient() {
  return {};
}
