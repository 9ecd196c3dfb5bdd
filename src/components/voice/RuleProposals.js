import { useMemo } from 'react';
import { DRAFTS } from '../../../functions/domain/drafts/collections.js';
import { STYLE_RULES, VOICE_SETTINGS } from '../../../functions/domain/voice/collections.js';
import { proposeRules } from '../../../functions/domain/voice/edits/proposeRules.js';
import { useCollectionStatus, useRecords } from '../../hooks/useRecords.js';
import { useVoice } from '../../hooks/voice/useVoice.js';
import ProposalCard from './ProposalCard.js';

/** Shows the `maxCount` best-supported rules that the user's edits suggest. */
export default function RuleProposals({ maxCount }) {
  const voice = useVoice();
  const drafts = useRecords(DRAFTS);
  // Until these load, an accepted or dismissed proposal would look new.
  const statuses = [useCollectionStatus(STYLE_RULES), useCollectionStatus(VOICE_SETTINGS)];
  const isReady = voice !== null && statuses.every((status) => status === 'ready');
  const proposals = useMemo(
    () => (isReady ? proposeRules(drafts, voice) : []),
    [isReady, drafts, voice],
  );
  return proposals
    .slice(0, maxCount)
    .map((proposal) => <ProposalCard key={proposal.id} proposal={proposal} />);
}
