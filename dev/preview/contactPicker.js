// A browser has no address book, so the preview always picks this person.
export const contactPicker = {
  pickContact: async () => ({
    name: 'Jordan Whitlock',
    email: 'jordan.whitlock@example.org',
    phone: '\u202D(202) 555-0142\u202C',
  }),
};
