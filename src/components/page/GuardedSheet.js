import AppText from '../../design/AppText.js';
import Banner from '../../design/Banner.js';
import BottomSheet from '../../design/BottomSheet.js';
import Button from '../../design/Button.js';
import { useSnackbar } from '../../design/SnackbarProvider.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { strings } from '../../i18n/strings.js';
import GuardPromptProvider from '../common/GuardPromptProvider.js';
import GuardedButton from '../common/GuardedButton.js';

/** Confirms a change to the live page. It closes when `onConfirm` resolves, and shows a failure. */
export default function GuardedSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = strings.common.cancel,
  successMessage,
  variant,
  onConfirm,
  onClose,
  children,
}) {
  const showSnackbar = useSnackbar();

  async function confirmChange() {
    await onConfirm();
    onClose();
    showSnackbar({ message: successMessage });
  }

  const action = useAsyncAction(confirmChange, { isErrorInline: true });
  const footer = (
    <GuardPromptProvider onLeave={onClose}>
      {action.errorMessage && <Banner tone="error" message={action.errorMessage} />}
      <GuardedButton
        kind="publish"
        variant={variant}
        label={confirmLabel}
        isLoading={action.isRunning}
        sibling={<Button grow variant="secondary" label={cancelLabel} onPress={onClose} />}
        onPress={action.runAction}
      />
    </GuardPromptProvider>
  );

  return (
    <BottomSheet title={title} footer={footer} onClose={onClose}>
      <AppText color="textSecondary">{message}</AppText>
      {children}
    </BottomSheet>
  );
}
