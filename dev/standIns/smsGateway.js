export function createSmsGatewayStandIn() {
  return {};
}
