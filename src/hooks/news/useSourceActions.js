import { MINUTE_MS } from '../../../functions/domain/time.js';
import { useWorkspace } from '../../contexts/WorkspaceContext.js';
import { useSnackbar } from '../../design/SnackbarProvider.js';
import { strings } from '../../i18n/strings.js';
import { useAsyncAction } from '../useAsyncAction.js';

const DISCOVERY_TIMEOUT_MS = MINUTE_MS;
const text = strings.news.sources;

/** Both functions reject with an AppError, so run them through useAsyncAction. */
export function useSourceActions() {
  const workspace = useWorkspace();
  const showSnackbar = useSnackbar();

  async function addSource(address) {
    const { name } = await workspace.callFunction(
      'addNewsSource',
      { address },
      { timeoutMs: DISCOVERY_TIMEOUT_MS },
    );
    showSnackbar({ message: text.added(name) });
  }
  const { runAction: restoreSource } = useAsyncAction(addSource);

  async function removeSource({ id, name, url }) {
    await workspace.callFunction('removeNewsSource', { source_id: id });
    showSnackbar({
      message: text.removed(name),
      actionLabel: strings.common.undo,
      onAction: () => restoreSource(url),
    });
  }

  return { addSource, removeSource };
}
