import { sortActionsByDate } from '../../../functions/domain/page/editor/items.js';
import ActionFromPostButton from '../../components/page/ActionFromPostButton.js';
import PageListFrame from '../../components/page/PageListFrame.js';
import Button from '../../design/Button.js';
import { usePageEditor } from '../../hooks/page/usePageEditor.js';
import { strings } from '../../i18n/strings.js';

const texts = strings.page.items;

export default function PageActionsScreen() {
  const { page, savePageWithUndo } = usePageEditor();
  const sortActions = () =>
    savePageWithUndo({ actions: sortActionsByDate(page.actions) }, texts.sorted);
  return (
    <PageListFrame
      field="actions"
      addSibling={<ActionFromPostButton />}
      reorderSibling={
        <Button grow variant="secondary" label={texts.sortByDate} onPress={sortActions} />
      }
    />
  );
}
