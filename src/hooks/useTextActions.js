import { useServices } from '../contexts/ServicesContext.js';
import { useSnackbar } from '../design/SnackbarProvider.js';
import { strings } from '../i18n/strings.js';
import { useAsyncAction } from './useAsyncAction.js';

/** Copying, sharing and opening, each with its feedback and error handling. */
export function useTextActions() {
  const { clipboard, sharing, links } = useServices();
  const showSnackbar = useSnackbar();
  const copying = useAsyncAction(async (text) => {
    await clipboard.copyText(text);
    showSnackbar({ message: strings.common.copied });
  });
  return {
    copyText: copying.runAction,
    shareText: useAsyncAction(sharing.shareText).runAction,
    openUrl: useAsyncAction(links.openUrl).runAction,
  };
}
