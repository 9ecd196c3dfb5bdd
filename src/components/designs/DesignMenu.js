import { DESIGNS, getDesignCopyTitle } from '../../../functions/domain/designs/collections.js';
import { pickOwnerFields } from '../../../functions/domain/records/defineCollection.js';
import MenuSheet from '../../design/MenuSheet.js';
import { useSnackbar } from '../../design/SnackbarProvider.js';
import { useCollectionStore } from '../../hooks/useRecords.js';
import { useUndoableDelete } from '../../hooks/useUndoableDelete.js';
import { strings } from '../../i18n/strings.js';

const text = strings.designs.saved;

export default function DesignMenu({ design, onRename, onClose }) {
  const store = useCollectionStore(DESIGNS);
  const deleteWithUndo = useUndoableDelete(DESIGNS);
  const showSnackbar = useSnackbar();
  const title = design.title || text.untitled;

  function duplicateDesign() {
    store.createRecord({
      ...pickOwnerFields(DESIGNS, design),
      title: getDesignCopyTitle({ title }),
    });
    showSnackbar({ message: text.duplicated });
  }

  const items = [
    { icon: 'create-outline', title: text.rename, onPress: onRename },
    { icon: 'copy-outline', title: strings.common.duplicate, onPress: duplicateDesign },
    {
      icon: 'trash-outline',
      tone: 'error',
      title: strings.common.delete,
      onPress: () => deleteWithUndo([design.id], text.deleted),
    },
  ];
  return <MenuSheet title={title} items={items} onClose={onClose} />;
}
