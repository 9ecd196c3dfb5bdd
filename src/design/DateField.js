import { lightFormat } from 'date-fns/lightFormat';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useServices } from '../contexts/ServicesContext.js';
import { formatCalendarDate, formatClockTime } from '../i18n/format.js';
import { strings } from '../i18n/strings.js';
import Column from './Column.js';
import IconButton from './IconButton.js';
import PickerField from './PickerField.js';
import { useColors } from './useColors.js';

// The picker works in the device's time zone. Noon and a January day avoid clock changes.
const MODES = {
  date: {
    icon: 'calendar-outline',
    pattern: 'yyyy-MM-dd',
    placeholder: strings.common.chooseDate,
    parseValue: (value) => new Date(`${value}T12:00:00`),
    formatValue: (value) => formatCalendarDate(value, 'full'),
  },
  time: {
    icon: 'time-outline',
    pattern: 'HH:mm',
    placeholder: strings.common.chooseTime,
    parseValue: (value) => new Date(`2027-01-15T${value}:00`),
    formatValue: formatClockTime,
  },
};

/** `value` is null, or 'YYYY-MM-DD' in mode 'date' and 'HH:mm' in mode 'time'. */
export default function DateField({
  mode = 'date',
  value,
  onChange,
  isClearable = false,
  ...fieldProps
}) {
  const { DateTimePicker, clock } = useServices();
  const colors = useColors();
  // Android reopens its dialog whenever the picker's value changes.
  const [initialDate] = useState(clock.now);
  const [isOpen, setIsOpen] = useState(false);
  const { icon, pattern, placeholder, parseValue, formatValue } = MODES[mode];
  const clearButton = (
    <IconButton
      icon="close"
      label={strings.common.clearField(fieldProps.label)}
      onPress={() => onChange(null)}
    />
  );

  function togglePicker() {
    Keyboard.dismiss();
    setIsOpen(!isOpen);
  }

  return (
    <Column gap="sm">
      <PickerField
        icon={icon}
        text={value ? formatValue(value) : null}
        placeholder={placeholder}
        accessory={isClearable && value ? clearButton : null}
        onPress={togglePicker}
        {...fieldProps}
      />
      {isOpen && (
        <DateTimePicker
          mode={mode}
          value={value ? parseValue(value) : initialDate}
          accentColor={colors.primary}
          onChange={(date) => onChange(lightFormat(date, pattern))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Column>
  );
}
