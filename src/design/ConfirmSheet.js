import { strings } from '../i18n/strings.js';
import AppText from './AppText.js';
import BottomSheet from './BottomSheet.js';
import Button from './Button.js';
import Row from './Row.js';

/** Asks before an action that cannot be undone. */
export default function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel = strings.common.cancel,
  isDestructive = false,
  isLoading,
  onConfirm,
  children,
  ...sheetProps
}) {
  const footer = (
    <Row wrap>
      <Button grow variant="secondary" label={cancelLabel} onPress={sheetProps.onClose} />
      <Button
        grow
        variant={isDestructive ? 'destructive' : 'primary'}
        label={confirmLabel}
        isLoading={isLoading}
        onPress={onConfirm}
      />
    </Row>
  );
  return (
    <BottomSheet footer={footer} {...sheetProps}>
      <AppText color="textSecondary">{message}</AppText>
      {children}
    </BottomSheet>
  );
}
