import { getDraftTitle } from '../../../functions/domain/drafts/draftTitle.js';
import AppText from '../../design/AppText.js';
import BottomSheet from '../../design/BottomSheet.js';
import Card from '../../design/Card.js';
import { strings } from '../../i18n/strings.js';
import Excerpt from './Excerpt.js';

const text = strings.voice.proposals;
const MAX_EXCERPT_LINES = 12;

/** Shows each draft behind a proposal: the changed words in context, or else both whole texts. */
export default function ProposalEvidenceSheet({ proposal, onClose }) {
  return (
    <BottomSheet title={text.evidenceTitle} onClose={onClose}>
      {proposal.evidence.map(({ draft, example }) => (
        <Card key={draft.id}>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {getDraftTitle(draft)}
          </AppText>
          <Excerpt
            label={text.before}
            text={example?.before ?? draft.model_body}
            numberOfLines={MAX_EXCERPT_LINES}
          />
          <Excerpt
            tone="primary"
            label={text.after}
            text={example?.after ?? draft.body}
            numberOfLines={MAX_EXCERPT_LINES}
          />
        </Card>
      ))}
    </BottomSheet>
  );
}
