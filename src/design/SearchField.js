import { strings } from '../i18n/strings.js';
import Icon from './Icon.js';
import IconButton from './IconButton.js';
import TextField from './TextField.js';

export default function SearchField({ label, value, onChangeText, autoFocus }) {
  const clearButton = (
    <IconButton
      icon="close-circle"
      color="textSecondary"
      label={strings.common.clearSearch}
      onPress={() => onChangeText('')}
    />
  );
  return (
    <TextField
      label={label}
      isLabelHidden
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      autoFocus={autoFocus}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon name="search-outline" color="textSecondary" size={20} />}
      trailing={value !== '' && clearButton}
    />
  );
}
