import { listOpenCommitments } from '../../../functions/domain/commitments/commitments.js';
import ListSection from '../../design/ListSection.js';
import { usePageContent } from '../../hooks/home/usePageContent.js';
import { strings } from '../../i18n/strings.js';
import CommitmentItem from '../commitments/CommitmentItem.js';

const MAX_COMMITMENT_COUNT = 3;

export default function OpenCommitmentsSection() {
  const page = usePageContent();
  const positions = listOpenCommitments(page).slice(0, MAX_COMMITMENT_COUNT);
  return (
    <ListSection title={strings.home.openCommitments}>
      {positions.map((position) => (
        <CommitmentItem key={position.id} page={page} position={position} />
      ))}
    </ListSection>
  );
}
