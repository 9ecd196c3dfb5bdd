// The legacy picker returns the chosen contact's data. The current one returns only an id, whose
// details need access to the whole address book on iOS too.
import { presentContactPickerAsync, requestPermissionsAsync } from 'expo-contacts/legacy';
import { Platform } from 'react-native';
import { AppError } from '../../../functions/domain/errors.js';

function findVoiceNumber(phoneNumbers) {
  const hasLabel =
    (pattern) =>
    ({ label }) =>
      pattern.test(label ?? '');
  const entry =
    phoneNumbers.find(hasLabel(/mobile|cell|iphone/i)) ??
    phoneNumbers.find(hasLabel(/^(?!.*(fax|pager))/i));
  return entry?.number ?? '';
}

export const contactPicker = {
  /** Resolves to `{ name, email, phone }` as the phone stores them, or to null when cancelled. */
  async pickContact() {
    if (Platform.OS === 'android') {
      const { granted, status } = await requestPermissionsAsync();
      if (!granted) throw new AppError('contacts_permission_denied', `READ_CONTACTS is ${status}`);
    }
    const contact = await presentContactPickerAsync();
    if (!contact) return null;
    return {
      name: contact.name || [contact.firstName, contact.lastName].filter(Boolean).join(' '),
      email: contact.emails?.[0]?.email ?? '',
      phone: findVoiceNumber(contact.phoneNumbers ?? []),
    };
  },
};
