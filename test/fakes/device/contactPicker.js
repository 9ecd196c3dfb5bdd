export function createFakeContactPicker() {
  return {};
}
