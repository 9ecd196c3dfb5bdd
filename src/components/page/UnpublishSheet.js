import { useWorkspace } from '../../contexts/WorkspaceContext.js';
import { strings } from '../../i18n/strings.js';
import GuardedSheet from './GuardedSheet.js';

const texts = strings.page.unpublish;

export default function UnpublishSheet({ onClose }) {
  const workspace = useWorkspace();
  return (
    <GuardedSheet
      variant="destructive"
      title={texts.title}
      message={texts.message}
      confirmLabel={texts.confirm}
      successMessage={texts.done}
      onConfirm={() => workspace.callFunction('unpublishPage', {})}
      onClose={onClose}
    />
  );
}
