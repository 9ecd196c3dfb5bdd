import { findEntry, getCurrentEntry } from '../../../functions/domain/assistant/history.js';
import Banner from '../../design/Banner.js';
import { strings } from '../../i18n/strings.js';
import PaidRequestError from '../common/PaidRequestError.js';

const text = strings.assistant;

/** A call in progress, its failure, or the label of a prepared example. */
export default function AssistantStatus({ assistant: { document, paidRequest } }) {
  const modelEntry = findEntry(document, getCurrentEntry(document)?.model_entry_id);
  if (paidRequest.isRunning)
    return <Banner tone="primary" icon="sparkles" message={text.writing} />;
  if (paidRequest.error) return <PaidRequestError paidRequest={paidRequest} />;
  return modelEntry?.origin === 'example' ? <Banner tone="primary" message={text.example} /> : null;
}
