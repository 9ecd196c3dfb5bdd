import { strings } from '../i18n/strings.js';
import { useSnackbar } from './SnackbarProvider.js';

/**
 * Returns an `onChangeText` handler that refuses a change past `maxLength` with a message, where
 * TextInput's own `maxLength` would truncate a paste silently. Deleting is always allowed.
 */
export function useLengthLimit({ value, maxLength = Infinity, onChangeText }) {
  const showSnackbar = useSnackbar();
  return (text) => {
    if (text.length <= maxLength || text.length < value.length) onChangeText(text);
    else showSnackbar({ message: strings.common.textTooLong(maxLength) });
  };
}
