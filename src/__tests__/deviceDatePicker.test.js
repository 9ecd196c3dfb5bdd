import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';
import DateTimePicker from '../services/device/DateTimePicker.js';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const PICKED_DATE = new Date('2027-05-04T12:00:00Z');

const createPicker = (onChange = jest.fn()) => (
  <DateTimePicker mode="date" value={new Date(0)} onChange={onChange} onClose={jest.fn()} />
);

beforeEach(() => jest.clearAllMocks());

test('a render with new callbacks does not reopen Android’s dialog', () => {
  render(createPicker()).rerender(createPicker());
  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(Platform.select({ android: 1, ios: 0 }));
});

test('a picked date goes to the latest onChange', () => {
  const onChange = jest.fn();
  render(createPicker()).rerender(createPicker(onChange));
  const picker = Platform.select({
    android: DateTimePickerAndroid.open,
    ios: NativeDateTimePicker,
  });
  picker.mock.lastCall[0].onValueChange({}, PICKED_DATE);
  expect(onChange).toHaveBeenCalledWith(PICKED_DATE);
});
