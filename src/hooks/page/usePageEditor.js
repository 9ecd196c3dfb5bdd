import { pick } from 'es-toolkit/object';
import { PUBLIC_PAGE } from '../../../functions/domain/page/collections.js';
import { useWorkspace } from '../../contexts/WorkspaceContext.js';
import { useSnackbar } from '../../design/SnackbarProvider.js';
import { strings } from '../../i18n/strings.js';
import { getCurrentPage, savePageChanges } from '../../stores/page/pageRecords.js';
import { usePageContent } from '../home/usePageContent.js';

export function usePageEditor() {
  const workspace = useWorkspace();
  const showSnackbar = useSnackbar();
  const page = usePageContent();
  const savePage = (changes) => savePageChanges(workspace, changes);

  function savePageWithUndo(changes, message) {
    const previousValues = pick(getCurrentPage(workspace), Object.keys(changes));
    savePage(changes);
    showSnackbar({
      message,
      actionLabel: strings.common.undo,
      onAction: () => savePage(previousValues),
    });
  }

  /** Returns the props that bind a text input to the page's field `name`. */
  const getTextProps = (name) => ({
    value: page[name],
    maxLength: PUBLIC_PAGE.fields[name].maxSize,
    onChangeText: (text) => savePage({ [name]: text }),
  });

  return { page, savePage, savePageWithUndo, getTextProps };
}
