import { useNavigation } from '@react-navigation/native';
import { DRAFTS } from '../../../functions/domain/drafts/collections.js';
import { fitBriefTexts } from '../../../functions/domain/drafts/fitBriefTexts.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { useCollectionStore } from '../useRecords.js';
import { useScope } from '../useScope.js';

/** The one way into the composers. */
export function useDraftNavigation() {
  const navigation = useNavigation();
  const { createId } = useServices();
  const store = useCollectionStore(DRAFTS);
  const { scope } = useScope();
  const openDraft = ({ id, kind }) =>
    navigation.navigate(kind === 'post' ? 'PostComposer' : 'LongFormComposer', {
      draftId: id,
      kind,
    });
  /** Opens an empty draft, which is stored at its first edit. */
  const startBlankDraft = (kind) => openDraft({ id: createId(), kind });

  return {
    openDraft,
    startBlankDraft,
    startBlankPost: () => startBlankDraft('post'),
    /** Stores a draft with `values` (any DRAFTS fields), opens it and returns it. */
    startDraft(values) {
      const draft = store.createRecord({ scope, ...values, ...fitBriefTexts(values) });
      openDraft(draft);
      return draft;
    },
  };
}
