import { useState } from 'react';
import { useWorkspace } from '../../contexts/WorkspaceContext.js';
import Banner from '../../design/Banner.js';
import BottomSheet from '../../design/BottomSheet.js';
import { useSnackbar } from '../../design/SnackbarProvider.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useProfile } from '../../hooks/useProfile.js';
import { strings } from '../../i18n/strings.js';
import { changeRole } from '../../stores/roles/changeRole.js';
import GuardPromptProvider from '../common/GuardPromptProvider.js';
import GuardedButton from '../common/GuardedButton.js';
import RoleChoices from './RoleChoices.js';

const text = strings.roles.correction;

export default function RoleCorrectionSheet({ onClose }) {
  const workspace = useWorkspace();
  const showSnackbar = useSnackbar();
  const currentRole = useProfile().role;
  const [role, setRole] = useState(currentRole);

  async function saveRole() {
    await changeRole(workspace, { role });
    onClose();
    showSnackbar({ message: text.done });
  }
  const saving = useAsyncAction(saveRole, { isErrorInline: true });

  const footer = (
    <GuardPromptProvider>
      {saving.errorMessage && <Banner tone="error" message={saving.errorMessage} />}
      <GuardedButton
        kind="server"
        label={text.confirm}
        disabledReason={role === currentRole ? text.unchanged : null}
        isLoading={saving.isRunning}
        onPress={saving.runAction}
      />
    </GuardPromptProvider>
  );
  return (
    <BottomSheet title={text.title} footer={footer} onClose={onClose}>
      <RoleChoices value={role} onChange={setRole} />
    </BottomSheet>
  );
}
