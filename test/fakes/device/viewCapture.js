export function createFakeViewCapture() {
  return {};
}
