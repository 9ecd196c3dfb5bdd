import { truncateText } from '../../../functions/domain/text.js';
import AppText from '../../design/AppText.js';
import Badge from '../../design/Badge.js';
import BottomSheet from '../../design/BottomSheet.js';
import Card from '../../design/Card.js';
import Row from '../../design/Row.js';
import { useNow } from '../../hooks/useNow.js';
import { formatElapsedTime } from '../../i18n/formatElapsedTime.js';
import { strings } from '../../i18n/strings.js';

const text = strings.assistant.history;
const PREVIEW_LENGTH = 300;

export default function HistorySheet({ assistant, onClose }) {
  const now = useNow();
  const { history, current_entry_id, body } = assistant.document;

  function renderEntry(entry) {
    const isCurrent = entry.id === current_entry_id && entry.text === body;
    const name = text.origins[entry.origin];
    const preview = truncateText(entry.text, PREVIEW_LENGTH).replace(/\s+/g, ' ');
    return (
      <Card
        key={entry.id}
        variant={isCurrent ? 'selected' : 'default'}
        label={`${text.restoreLabel(name)}: ${preview}`}
        onPress={() => {
          assistant.restoreEntry(entry.id);
          onClose();
        }}
      >
        <Row wrap justify="space-between">
          <AppText variant="captionStrong" color="textSecondary">
            {name} · {formatElapsedTime(entry.created_at, now)}
          </AppText>
          {isCurrent ? (
            <Badge icon="checkmark" label={text.current} />
          ) : (
            <AppText variant="label" color="primary">
              {text.restore}
            </AppText>
          )}
        </Row>
        <AppText numberOfLines={3}>{preview}</AppText>
      </Card>
    );
  }

  return (
    <BottomSheet title={text.title} onClose={onClose}>
      {history.map(renderEntry).reverse()}
    </BottomSheet>
  );
}
