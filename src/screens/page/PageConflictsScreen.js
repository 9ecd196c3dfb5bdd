import ConflictCard from '../../components/page/ConflictCard.js';
import PageEditorFrame from '../../components/page/PageEditorFrame.js';
import AppText from '../../design/AppText.js';
import StatusView from '../../design/StatusView.js';
import { usePageEditor } from '../../hooks/page/usePageEditor.js';
import { strings } from '../../i18n/strings.js';

/** Later conflicts appear as earlier ones are resolved. */
const MAX_LISTED_COUNT = 20;
const texts = strings.page.conflicts;

export default function PageConflictsScreen() {
  const { conflicts } = usePageEditor().page;
  return (
    <PageEditorFrame title={texts.title} trailing={null}>
      {conflicts.length === 0 ? (
        <StatusView icon="checkmark-done-outline" {...texts.empty} />
      ) : (
        <AppText color="textSecondary">{texts.explanation}</AppText>
      )}
      {conflicts.slice(0, MAX_LISTED_COUNT).map((conflict) => (
        <ConflictCard key={conflict.id} conflict={conflict} />
      ))}
    </PageEditorFrame>
  );
}
