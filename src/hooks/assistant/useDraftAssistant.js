import { pick } from 'es-toolkit/object';
import { useAssistant } from './useAssistant.js';

const BRIEF_FIELDS = [
  'kind',
  'scope',
  'idea',
  'purpose',
  'tone',
  'details',
  'source_text',
  'event_id',
];

export function useDraftAssistant(draft, updateDraft) {
  return useAssistant({
    targetKey: `draft/${draft.id}`,
    draftId: draft.id,
    document: draft,
    updateDocument: updateDraft,
    brief: pick(draft, BRIEF_FIELDS),
  });
}
