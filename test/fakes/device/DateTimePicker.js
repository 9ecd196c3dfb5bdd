import { TextInput } from 'react-native';

/** Type 'YYYY-MM-DD' or 'HH:mm' into "Pick a date" or "Pick a time". */
export default function DateTimePicker({ mode, onChange, onClose }) {
  function handleChangeText(text) {
    onClose();
    onChange(new Date(mode === 'date' ? `${text}T12:00` : `2027-01-15T${text}`));
  }
  return <TextInput aria-label={`Pick a ${mode}`} onChangeText={handleChangeText} />;
}
