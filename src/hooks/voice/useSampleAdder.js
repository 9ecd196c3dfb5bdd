import { STYLE_SAMPLES } from '../../../functions/domain/voice/collections.js';
import { useWorkspace } from '../../contexts/WorkspaceContext.js';
import { useSnackbar } from '../../design/SnackbarProvider.js';
import { strings } from '../../i18n/strings.js';
import { addStyleSamples } from '../../stores/voice/addStyleSamples.js';
import { useAsyncAction } from '../useAsyncAction.js';

/**
 * Returns an async action that takes the arguments of addStyleSamples after `workspace`, and says
 * what was added and skipped. `onAdded` is called when at least one sample was stored.
 */
export function useSampleAdder(onAdded) {
  const workspace = useWorkspace();
  const showSnackbar = useSnackbar();
  return useAsyncAction(async (texts, options) => {
    const { records, ...skippedCounts } = await addStyleSamples(workspace, texts, options);
    const message = strings.voice.samples.outcome({ addedCount: records.length, ...skippedCounts });
    if (records.length === 0) {
      showSnackbar({ message });
      return;
    }
    const ids = records.map(({ id }) => id);
    const onAction = () => workspace.getStore(STYLE_SAMPLES).deleteRecords(ids);
    showSnackbar({ message, actionLabel: strings.common.undo, onAction });
    onAdded?.();
  });
}
