import { useState } from 'react';
import { useWorkspace } from '../../contexts/WorkspaceContext.js';
import AppText from '../../design/AppText.js';
import Button from '../../design/Button.js';
import Card from '../../design/Card.js';
import Row from '../../design/Row.js';
import { useSnackbar } from '../../design/SnackbarProvider.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { strings } from '../../i18n/strings.js';
import { acceptProposal, dismissProposal } from '../../stores/voice/voiceActions.js';
import ProposalEvidenceSheet from './ProposalEvidenceSheet.js';

const text = strings.voice.proposals;

export default function ProposalCard({ proposal }) {
  const workspace = useWorkspace();
  const showSnackbar = useSnackbar();
  const [isEvidenceOpen, setIsEvidenceOpen] = useState(false);
  const { runAction: resolveProposal } = useAsyncAction((applyDecision, message) => {
    const onAction = applyDecision(workspace, proposal);
    showSnackbar({ message, actionLabel: strings.common.undo, onAction });
  });

  return (
    <Card variant="suggestion">
      <AppText role="heading" variant="overline" color="textSecondary">
        {text.heading}
      </AppText>
      <AppText>
        {text.descriptions[proposal.type](proposal).map((part, index) => (
          <AppText key={index} variant={index % 2 === 1 ? 'bodyStrong' : 'body'}>
            {part}
          </AppText>
        ))}
      </AppText>
      <Row wrap>
        <Button
          isCompact
          label={text.accept}
          onPress={() => resolveProposal(acceptProposal, text.accepted)}
        />
        <Button
          isCompact
          variant="secondary"
          label={text.dismiss}
          onPress={() => resolveProposal(dismissProposal, text.dismissed)}
        />
        <Button
          isCompact
          variant="text"
          label={text.showEvidence}
          onPress={() => setIsEvidenceOpen(true)}
        />
      </Row>
      {isEvidenceOpen && (
        <ProposalEvidenceSheet proposal={proposal} onClose={() => setIsEvidenceOpen(false)} />
      )}
    </Card>
  );
}
