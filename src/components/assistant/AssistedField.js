import TextField from '../../design/TextField.js';

export default function AssistedField({ label, placeholder, value, onChangeText, maxLength }) {
  return <TextField multiline {...{ label, placeholder, value, onChangeText, maxLength }} />;
}
