import { useWorkspace } from '../../contexts/WorkspaceContext.js';
import ListItem from '../../design/ListItem.js';
import { useActionGuard } from '../../hooks/useActionGuard.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { strings } from '../../i18n/strings.js';
import { exportAccount } from '../../stores/account/exportAccount.js';

const text = strings.account.export;

export default function ExportItem() {
  const workspace = useWorkspace();
  const { blockReason, guardAction } = useActionGuard({ kind: 'server' });
  const { runAction, isRunning } = useAsyncAction(() => exportAccount(workspace));
  return (
    <ListItem
      icon="download-outline"
      title={text.title}
      subtitle={blockReason ?? (isRunning ? text.running : text.subtitle)}
      isDisabled={blockReason !== null}
      trailing={null}
      onPress={() => guardAction(runAction)}
    />
  );
}
