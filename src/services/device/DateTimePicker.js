import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

const IOS_DISPLAYS = { date: 'inline', time: 'spinner' };

/**
 * The system's picker for `mode` 'date' or 'time', shown while mounted: a dialog on Android and
 * an inline control on iOS. `value` is a Date in the device's time zone.
 */
export default function DateTimePicker({ mode, value, accentColor, onChange, onClose }) {
  function handleValueChange(event, date) {
    if (Platform.OS === 'android') onClose();
    onChange(date);
  }
  return (
    <NativeDateTimePicker
      mode={mode}
      value={value}
      display={Platform.OS === 'ios' ? IOS_DISPLAYS[mode] : 'default'}
      accentColor={accentColor}
      onValueChange={handleValueChange}
      onDismiss={onClose}
    />
  );
}
