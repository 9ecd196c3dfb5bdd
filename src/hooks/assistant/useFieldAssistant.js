import { useEffect, useEffectEvent } from 'react';
import { MAX_BODY_LENGTH } from '../../../functions/domain/assistant/documentFields.js';
import { applyAssistantResult } from '../../../functions/domain/drafts/applyAssistantResult.js';
import { fitBriefTexts } from '../../../functions/domain/drafts/fitBriefTexts.js';
import { isBlank } from '../../../functions/domain/text.js';
import { FIELD_DOCUMENTS, pruneFieldDocuments } from '../../stores/assistant/fieldDocuments.js';
import { useCollectionStatus, useCollectionStore, useRecord } from '../useRecords.js';
import { useScope } from '../useScope.js';
import { useAssistant } from './useAssistant.js';

/** useAssistant for a text that another feature stores. It takes AssistedField's props. */
export function useFieldAssistant(props) {
  const { targetKey, kind, scope, value, onChangeText, maxLength, brief, sourceText } = props;
  const id = encodeURIComponent(targetKey);
  const store = useCollectionStore(FIELD_DOCUMENTS);
  const isReady = useCollectionStatus(FIELD_DOCUMENTS) === 'ready';
  const { scope: defaultScope } = useScope();
  const document = { ...FIELD_DOCUMENTS.defaults, ...useRecord(FIELD_DOCUMENTS, id), body: value };

  function updateDocument(getChanges) {
    const { body = value, ...changes } = getChanges(document);
    store.saveRecords([{ id, ...changes }]);
    if (body !== value) onChangeText(body);
  }

  const idea = [...document.answers, brief].filter((text) => !isBlank(text)).join('\n');
  const assistant = useAssistant({
    targetKey: `field/${targetKey}`,
    document,
    updateDocument,
    brief: {
      kind,
      scope: scope ?? defaultScope,
      ...fitBriefTexts({ idea, source_text: sourceText }),
      max_length: maxLength < MAX_BODY_LENGTH ? maxLength : null,
    },
  });

  // A result waits in its request until the field is on screen again.
  const { request, result, dismissRequest } = assistant.paidRequest;
  const applyResult = useEffectEvent(() => {
    const now = new Date(request.updated_at);
    updateDocument((current) => applyAssistantResult(current, request, now).changes);
    pruneFieldDocuments(store);
    store.persistChanges();
    dismissRequest();
  });
  useEffect(() => {
    if (isReady && result) applyResult();
  }, [isReady, result]);

  return { ...assistant, isReady, setAnswers: (answers) => updateDocument(() => ({ answers })) };
}
