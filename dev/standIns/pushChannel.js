export function createPushChannelStandIn() {
  return {};
}
