import { useSnackbar } from '../design/SnackbarProvider.js';
import { strings } from '../i18n/strings.js';
import { useCollectionStore } from './useRecords.js';

/** Returns `deleteWithUndo(ids, message)`, which deletes at once and offers Undo. */
export function useUndoableDelete(collection) {
  const store = useCollectionStore(collection);
  const showSnackbar = useSnackbar();
  return (ids, message) => {
    const records = store.deleteRecords(ids);
    const onAction = () => store.restoreRecords(records);
    showSnackbar({ message, actionLabel: strings.common.undo, onAction });
  };
}
