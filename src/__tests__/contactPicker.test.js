import { presentContactPickerAsync, requestPermissionsAsync } from 'expo-contacts/legacy';
import { Platform } from 'react-native';
import { contactPicker } from '../services/device/contactPicker.js';

jest.mock('expo-contacts/legacy', () => ({
  presentContactPickerAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
}));

const EXPECTED_CONTACT = { name: 'Jo Kim', email: '', phone: '202-555-0142' };

beforeEach(() => {
  presentContactPickerAsync.mockResolvedValue({
    name: 'Jo Kim',
    phoneNumbers: [
      { label: 'home fax', number: '202-555-0100' },
      { label: 'mobile', number: '202-555-0142' },
    ],
  });
});

test('with permission granted, the picked contact has its mobile number', async () => {
  requestPermissionsAsync.mockResolvedValue({ granted: true });
  expect(await contactPicker.pickContact()).toEqual(EXPECTED_CONTACT);
});

test("with permission denied, Android reports it and iOS's picker still works", async () => {
  requestPermissionsAsync.mockResolvedValue({ granted: false, status: 'denied' });
  const [outcome] = await Promise.allSettled([contactPicker.pickContact()]);
  expect(outcome).toMatchObject(
    Platform.select({
      ios: { value: EXPECTED_CONTACT },
      android: { reason: { code: 'contacts_permission_denied' } },
    }),
  );
});
