import { EVENTS } from '../../../functions/domain/calendar/collections.js';
import { truncateText } from '../../../functions/domain/text.js';
import IconButton from '../../design/IconButton.js';
import ListGroup from '../../design/ListGroup.js';
import ListItem from '../../design/ListItem.js';
import { useRecord } from '../../hooks/useRecords.js';
import { strings } from '../../i18n/strings.js';

const text = strings.drafts.idea;
const PREVIEW_LENGTH = 200;

/** The article and the event whose facts the assistant may use. */
export default function DraftSources({ draft, updateDraft }) {
  const event = useRecord(EVENTS, draft.event_id);
  // A reply shows its source as an editable field.
  const hasSource = draft.source_text !== '' && draft.kind !== 'reply';
  if (!hasSource && !event) return null;

  const renderRemoveButton = (label, changes) => (
    <IconButton
      icon="close"
      color="textSecondary"
      label={label}
      onPress={() => updateDraft(changes)}
    />
  );
  return (
    <ListGroup>
      {hasSource && (
        <ListItem
          icon="newspaper-outline"
          title={draft.source_article_id ? text.article : text.source}
          subtitle={truncateText(draft.source_text, PREVIEW_LENGTH).replace(/\s+/g, ' ')}
          numberOfLines={2}
          accessory={renderRemoveButton(text.removeSource, {
            source_text: '',
            source_article_id: null,
          })}
        />
      )}
      {event && (
        <ListItem
          icon="calendar-outline"
          title={text.event}
          subtitle={event.title}
          accessory={renderRemoveButton(text.removeEvent, { event_id: null })}
        />
      )}
    </ListGroup>
  );
}
