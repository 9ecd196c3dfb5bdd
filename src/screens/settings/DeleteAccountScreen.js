import { useState } from 'react';
import { MINUTE_MS } from '../../../functions/domain/time.js';
import GuardedButton from '../../components/common/GuardedButton.js';
import ExportItem from '../../components/settings/ExportItem.js';
import { useSession } from '../../contexts/SessionContext.js';
import { useWorkspace } from '../../contexts/WorkspaceContext.js';
import AppText from '../../design/AppText.js';
import ConfirmSheet from '../../design/ConfirmSheet.js';
import ListGroup from '../../design/ListGroup.js';
import ListItem from '../../design/ListItem.js';
import Screen from '../../design/Screen.js';
import { useSnackbar } from '../../design/SnackbarProvider.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { strings } from '../../i18n/strings.js';

const text = strings.account.deletion;

export default function DeleteAccountScreen() {
  const session = useSession();
  const { email, services } = useWorkspace();
  const showSnackbar = useSnackbar();
  const [isConfirming, setIsConfirming] = useState(false);
  const deleting = useAsyncAction(async () => {
    await services.backend.callFunction('deleteAccount', {}, { timeoutMs: 5 * MINUTE_MS });
    await session.signOut();
    showSnackbar({ message: text.done });
  });

  return (
    <Screen
      title={text.title}
      footer={
        <GuardedButton
          kind="server"
          variant="destructive"
          label={text.title}
          onPress={() => setIsConfirming(true)}
        />
      }
    >
      <AppText color="textSecondary">{text.message}</AppText>
      <ListGroup>
        {text.consequences.map((consequence) => (
          <ListItem key={consequence.title} tone="warning" {...consequence} />
        ))}
      </ListGroup>
      <ListGroup>
        <ExportItem />
      </ListGroup>
      <ConfirmSheet
        isDestructive
        isOpen={isConfirming}
        title={text.confirmTitle}
        message={text.confirmMessage(email)}
        confirmLabel={text.confirm}
        isLoading={deleting.isRunning}
        onConfirm={deleting.runAction}
        onClose={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
