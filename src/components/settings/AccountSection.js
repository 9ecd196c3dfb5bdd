import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { withTimeout } from '../../../functions/domain/withTimeout.js';
import { useSession } from '../../contexts/SessionContext.js';
import { useWorkspace } from '../../contexts/WorkspaceContext.js';
import ConfirmSheet from '../../design/ConfirmSheet.js';
import ListGroup from '../../design/ListGroup.js';
import ListItem from '../../design/ListItem.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { strings } from '../../i18n/strings.js';
import ExportItem from './ExportItem.js';

const text = strings.account;
const FINAL_PUSH_TIMEOUT_MS = 4000;

export default function AccountSection() {
  const navigation = useNavigation();
  const session = useSession();
  const workspace = useWorkspace();
  const [unsyncedCount, setUnsyncedCount] = useState(0);
  const signingOut = useAsyncAction(async () => {
    // A failed push leaves its changes pending, and the sheet below then warns of them.
    await Promise.allSettled([withTimeout(workspace.flushOutbox(), FINAL_PUSH_TIMEOUT_MS)]);
    const { pendingCount } = workspace.status.getState();
    if (pendingCount === 0) await session.signOut();
    else setUnsyncedCount(pendingCount);
  });

  return (
    <>
      <ListGroup>
        <ExportItem />
        <ListItem
          icon="log-out-outline"
          title={text.signOut.title}
          subtitle={signingOut.isRunning ? text.signOut.running : workspace.email}
          trailing={null}
          onPress={signingOut.runAction}
        />
        <ListItem
          icon="trash-outline"
          tone="error"
          title={text.deletion.title}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListGroup>
      <ConfirmSheet
        isDestructive
        isOpen={unsyncedCount > 0}
        title={text.signOut.unsyncedTitle}
        message={text.signOut.unsyncedMessage(unsyncedCount)}
        confirmLabel={text.signOut.confirm}
        onConfirm={session.signOut}
        onClose={() => setUnsyncedCount(0)}
      />
    </>
  );
}
