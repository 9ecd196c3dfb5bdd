import { summarizeCommitments } from '../../../functions/domain/commitments/commitments.js';
import { usePageContent } from '../../hooks/home/usePageContent.js';
import { useOpenLink } from '../../hooks/useOpenLink.js';
import { strings } from '../../i18n/strings.js';
import SummaryCard from './SummaryCard.js';

const text = strings.home.progress;

export default function CommitmentSummary() {
  const { totalCount, counts } = summarizeCommitments(usePageContent());
  const openLink = useOpenLink();
  const openCommitments = () => openLink({ name: 'commitments' });
  if (totalCount === 0) {
    return (
      <SummaryCard
        icon="checkmark-done-outline"
        title={text.emptyTitle}
        subtitle={text.emptySubtitle}
        onPress={openCommitments}
      />
    );
  }
  return (
    <SummaryCard
      figure={counts.delivered}
      suffix={`/${totalCount}`}
      title={text.title}
      subtitle={text.openCounts(counts)}
      onPress={openCommitments}
    />
  );
}
