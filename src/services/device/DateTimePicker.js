import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

const IOS_DISPLAYS = { date: 'inline', time: 'spinner' };

function InlinePicker({ mode, value, accentColor, onChange }) {
  return (
    <NativeDateTimePicker
      mode={mode}
      value={value}
      display={IOS_DISPLAYS[mode]}
      accentColor={accentColor}
      onValueChange={(event, date) => onChange(date)}
    />
  );
}

/** Opens once. The library's component resets the open dialog whenever a callback prop changes. */
function DialogPicker({ mode, value, onChange, onClose }) {
  const finishPicking = useEffectEvent((date) => {
    onClose();
    if (date) onChange(date);
  });
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      onValueChange: (event, date) => finishPicking(date),
      onDismiss: () => finishPicking(null),
    }),
  );
  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);
  return null;
}

/**
 * The system's picker for `mode` 'date' or 'time', shown while mounted. `value` is a Date in the
 * device's time zone.
 */
export default function DateTimePicker(props) {
  return Platform.OS === 'android' ? <DialogPicker {...props} /> : <InlinePicker {...props} />;
}
