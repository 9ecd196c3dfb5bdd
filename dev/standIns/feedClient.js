export function createFeedClientStandIn() {
  return {};
}
