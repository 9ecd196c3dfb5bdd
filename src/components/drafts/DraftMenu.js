import { DRAFTS } from '../../../functions/domain/drafts/collections.js';
import { getCopyTitle, getDraftTitle } from '../../../functions/domain/drafts/draftTitle.js';
import { pickOwnerFields } from '../../../functions/domain/records/defineCollection.js';
import { useServices } from '../../contexts/ServicesContext.js';
import MenuSheet from '../../design/MenuSheet.js';
import { useSnackbar } from '../../design/SnackbarProvider.js';
import { useCollectionStore } from '../../hooks/useRecords.js';
import { useUndoableDelete } from '../../hooks/useUndoableDelete.js';
import { strings } from '../../i18n/strings.js';

const { common } = strings;
const text = strings.drafts.list;

export default function DraftMenu({ draft, onClose }) {
  const { createId } = useServices();
  const store = useCollectionStore(DRAFTS);
  const deleteWithUndo = useUndoableDelete(DRAFTS);
  const showSnackbar = useSnackbar();
  const isArchived = draft.status === 'archived';

  function duplicateDraft() {
    const id = createId();
    const variants = draft.variants.map((variant) => ({ ...variant, draft_id: id }));
    store.createRecord({
      ...pickOwnerFields(DRAFTS, draft),
      id,
      variants,
      title: getCopyTitle(draft),
      status: 'draft',
      published_at: null,
    });
    showSnackbar({ message: text.duplicated });
  }

  function toggleArchived() {
    const activeStatus = draft.published_at === null ? 'draft' : 'published';
    store.updateRecord(draft.id, { status: isArchived ? activeStatus : 'archived' });
    showSnackbar({
      message: isArchived ? text.unarchived : text.archived,
      actionLabel: common.undo,
      onAction: () => store.updateRecord(draft.id, { status: draft.status }),
    });
  }

  const items = [
    { icon: 'copy-outline', title: common.duplicate, onPress: duplicateDraft },
    {
      icon: 'archive-outline',
      title: isArchived ? text.unarchive : text.archive,
      onPress: toggleArchived,
    },
    {
      icon: 'trash-outline',
      tone: 'error',
      title: common.delete,
      onPress: () => deleteWithUndo([draft.id], text.deleted),
    },
  ];
  return (
    <MenuSheet
      title={getDraftTitle(draft) || strings.drafts.untitled}
      items={items}
      onClose={onClose}
    />
  );
}
