/** `stubPickedContact` sets what `pickContact` returns; until then the user cancels. */
export function createFakeContactPicker() {
  let pickedContact = null;
  return {
    stubPickedContact: (contact) => (pickedContact = contact),
    pickContact: async () => pickedContact,
  };
}
