import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import {
  isBlankItem,
  ITEM_DEFAULTS,
  removeItem,
} from '../../../functions/domain/page/editor/items.js';
import { useWorkspace } from '../../contexts/WorkspaceContext.js';
import { getCurrentPage, savePageChanges } from '../../stores/page/pageRecords.js';
import { usePageItems } from './usePageItems.js';

/**
 * Edits one item of the list `field`. An unknown `itemId` is a new item, which starts from
 * `initialValues` and is stored at its first edit. An item left blank is removed on leaving.
 */
export function usePageItemEditor(field, itemId, initialValues) {
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const { items, saveItem, deleteItem } = usePageItems(field);
  const newItem = { ...ITEM_DEFAULTS[field], ...initialValues, id: itemId };
  const storedItem = items.find(({ id }) => id === itemId);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        const currentItems = getCurrentPage(workspace)[field];
        if (currentItems.some((item) => item.id === itemId && isBlankItem(item))) {
          savePageChanges(workspace, { [field]: removeItem(currentItems, itemId) });
        }
      }),
    [navigation, workspace, field, itemId],
  );

  function updateItem(changes) {
    const currentItem = getCurrentPage(workspace)[field].find(({ id }) => id === itemId);
    saveItem({ ...(currentItem ?? newItem), ...changes });
  }

  return {
    field,
    item: storedItem ?? newItem,
    isStored: storedItem !== undefined,
    updateItem,

    finishEditing() {
      if (!storedItem && !isBlankItem(newItem)) saveItem(newItem);
      navigation.goBack();
    },

    deleteItem() {
      deleteItem(itemId);
      navigation.goBack();
    },
  };
}
