import { useState } from 'react';
import { useWorkspace } from '../../contexts/WorkspaceContext.js';
import Button from '../../design/Button.js';
import ConfirmSheet from '../../design/ConfirmSheet.js';
import { useSnackbar } from '../../design/SnackbarProvider.js';
import { strings } from '../../i18n/strings.js';
import { resetVoice } from '../../stores/voice/voiceActions.js';

const text = strings.voice.reset;

export default function ResetVoiceButton() {
  const workspace = useWorkspace();
  const showSnackbar = useSnackbar();
  const [isConfirming, setIsConfirming] = useState(false);

  function handleConfirm() {
    setIsConfirming(false);
    const onAction = resetVoice(workspace);
    showSnackbar({ message: text.done, actionLabel: strings.common.undo, onAction });
  }

  return (
    <>
      <Button
        variant="text"
        icon="refresh"
        label={text.action}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isDestructive
        isOpen={isConfirming}
        title={text.title}
        message={text.message}
        confirmLabel={text.confirm}
        onConfirm={handleConfirm}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
