import { memo, useState } from 'react';
import {
  MAX_REPORT_COMMENT_LENGTH,
  REPORT_REASONS,
} from '../../../functions/domain/assistant/reports.js';
import { useWorkspace } from '../../contexts/WorkspaceContext.js';
import AppText from '../../design/AppText.js';
import BottomSheet from '../../design/BottomSheet.js';
import Button from '../../design/Button.js';
import Chip from '../../design/Chip.js';
import ChipGroup from '../../design/ChipGroup.js';
import { useSnackbar } from '../../design/SnackbarProvider.js';
import TextField from '../../design/TextField.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { strings } from '../../i18n/strings.js';
import GuardPromptProvider from '../common/GuardPromptProvider.js';
import GuardedButton from '../common/GuardedButton.js';

const text = strings.assistant.report;

/** Sends `modelText` to the operator, with a reason. */
function ReportButton({ kind, modelText }) {
  const workspace = useWorkspace();
  const showSnackbar = useSnackbar();
  const [isOpen, setIsOpen] = useState(false);
  const [reason, setReason] = useState(null);
  const [comment, setComment] = useState('');
  const closeSheet = () => setIsOpen(false);
  const reporting = useAsyncAction(async () => {
    await workspace.callFunction('reportOutput', { kind, text: modelText, reason, comment });
    closeSheet();
    setReason(null);
    setComment('');
    showSnackbar({ message: text.sent });
  });

  const footer = (
    <GuardPromptProvider onLeave={closeSheet}>
      <GuardedButton
        kind="send"
        label={text.submit}
        disabledReason={reason === null && text.reasonRequired}
        isLoading={reporting.isRunning}
        onPress={reporting.runAction}
      />
    </GuardPromptProvider>
  );
  return (
    <>
      <Button
        isCompact
        variant="text"
        icon="flag-outline"
        label={text.open}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet title={text.title} isOpen={isOpen} onClose={closeSheet} footer={footer}>
        <AppText color="textSecondary">{text.message}</AppText>
        <ChipGroup>
          {REPORT_REASONS.map((value) => (
            <Chip
              key={value}
              role="radio"
              label={text.reasons[value]}
              isSelected={value === reason}
              onPress={() => setReason(value)}
            />
          ))}
        </ChipGroup>
        <TextField
          multiline
          label={text.comment}
          maxLength={MAX_REPORT_COMMENT_LENGTH}
          value={comment}
          onChangeText={setComment}
        />
      </BottomSheet>
    </>
  );
}

export default memo(ReportButton);
