import { useNavigation } from '@react-navigation/native';
import { PUBLIC_PAGE } from '../../../functions/domain/page/collections.js';
import {
  insertItem,
  moveItem,
  removeItem,
  upsertItem,
} from '../../../functions/domain/page/editor/items.js';
import { ITEM_ROUTES } from '../../components/page/pageRoutes.js';
import { useWorkspace } from '../../contexts/WorkspaceContext.js';
import { useSnackbar } from '../../design/SnackbarProvider.js';
import { strings } from '../../i18n/strings.js';
import { getCurrentPage } from '../../stores/page/pageRecords.js';
import { useListTexts } from './useListTexts.js';
import { usePageEditor } from './usePageEditor.js';

/** Reads and edits the list `field`: 'positions', 'actions' or 'contacts'. */
export function usePageItems(field) {
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const showSnackbar = useSnackbar();
  const { page, savePage } = usePageEditor();
  const listTexts = useListTexts(field);
  const maxCount = PUBLIC_PAGE.fields[field].maxSize;
  const limitMessage = strings.page.items.limitReached(maxCount);
  const getItems = () => getCurrentPage(workspace)[field];

  function saveItems(items) {
    if (items.length > maxCount) showSnackbar({ message: limitMessage });
    else savePage({ [field]: items });
  }

  function deleteItem(id) {
    const index = getItems().findIndex((item) => item.id === id);
    if (index === -1) return;
    const deletedItem = getItems()[index];
    saveItems(removeItem(getItems(), id));
    showSnackbar({
      message: listTexts.deleted,
      actionLabel: strings.common.undo,
      onAction: () => saveItems(insertItem(removeItem(getItems(), id), deletedItem, index)),
    });
  }

  const openItem = (itemId, params) =>
    navigation.navigate(ITEM_ROUTES[field], { itemId, ...params });

  return {
    items: page[field],
    limitReason: page[field].length >= maxCount ? limitMessage : null,
    openItem,
    openNewItem: (values) => openItem(workspace.services.createId(), { values }),
    saveItem: (item) => saveItems(upsertItem(field, getItems(), item)),
    reorderItem: (fromIndex, toIndex) => saveItems(moveItem(getItems(), fromIndex, toIndex)),
    deleteItem,
  };
}
