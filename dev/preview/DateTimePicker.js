import { lightFormat } from 'date-fns/lightFormat';

const MODES = {
  date: { pattern: 'yyyy-MM-dd', parseValue: (value) => new Date(`${value}T12:00`) },
  time: { pattern: 'HH:mm', parseValue: (value) => new Date(`2027-01-15T${value}`) },
};

export default function DateTimePicker({ mode, value, onChange, onClose }) {
  const { pattern, parseValue } = MODES[mode];
  return (
    <input
      type={mode}
      aria-label={`Pick a ${mode}`}
      autoFocus
      defaultValue={lightFormat(value, pattern)}
      onChange={({ target }) => target.value && onChange(parseValue(target.value))}
      onBlur={onClose}
      style={{ font: '16px sans-serif', padding: 12 }}
    />
  );
}
