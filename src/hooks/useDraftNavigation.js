import { useNavigation } from '@react-navigation/native';
import { DRAFTS } from '../../functions/domain/drafts/collections.js';
import { useServices } from '../contexts/ServicesContext.js';
import { useCollectionStore } from './useRecords.js';
import { useScope } from './useScope.js';

/** The one way into the composers. */
export function useDraftNavigation() {
  const navigation = useNavigation();
  const { createId } = useServices();
  const store = useCollectionStore(DRAFTS);
  const { scope } = useScope();
  const openDraft = (draft) => navigation.navigate('PostComposer', { draftId: draft.id });

  return {
    openDraft,
    /** Opens an empty post, which is stored at its first edit. */
    startBlankPost: () => openDraft({ id: createId(), kind: 'post' }),
    /** Stores a draft with `values` (any DRAFTS fields), opens it and returns it. */
    startDraft(values) {
      const draft = store.createRecord({ scope, ...values });
      openDraft(draft);
      return draft;
    },
  };
}
