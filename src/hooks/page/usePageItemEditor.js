import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import {
  isBlankItem,
  ITEM_DEFAULTS,
  removeItem,
} from '../../../functions/domain/page/editor/items.js';
import { useWorkspace } from '../../contexts/WorkspaceContext.js';
import { getCurrentPage, savePageChanges } from '../../stores/page/pageRecords.js';
import { usePaidRequest } from '../usePaidRequest.js';
import { usePageItems } from './usePageItems.js';

/**
 * Edits one item of the list `field`. An unknown `itemId` is a new item, which starts from
 * `initialValues` and is stored at its first edit. An item left blank is removed on leaving,
 * unless it has an assistant request, whose result is applied only when the item is open.
 */
export function usePageItemEditor(field, itemId, initialValues) {
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const { items, saveItem, deleteItem } = usePageItems(field);
  const newItem = { ...ITEM_DEFAULTS[field], ...initialValues, id: itemId };
  const storedItem = items.find(({ id }) => id === itemId);
  const targetKey = `${field}/${itemId}`;
  const hasAssistantRequest = usePaidRequest(`field/${targetKey}`).request !== null;

  function updateItem(changes) {
    const currentItem = getCurrentPage(workspace)[field].find(({ id }) => id === itemId);
    saveItem({ ...(currentItem ?? newItem), ...changes });
  }

  const storeItem = useEffectEvent(() => updateItem({}));
  useEffect(() => {
    if (hasAssistantRequest) storeItem();
  }, [hasAssistantRequest]);

  const removeBlankItem = useEffectEvent(() => {
    const currentItems = getCurrentPage(workspace)[field];
    const isBlank = currentItems.some((item) => item.id === itemId && isBlankItem(item));
    if (isBlank && !hasAssistantRequest) {
      savePageChanges(workspace, { [field]: removeItem(currentItems, itemId) });
    }
  });
  useEffect(() => navigation.addListener('beforeRemove', () => removeBlankItem()), [navigation]);

  return {
    field,
    targetKey,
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
