import { useState } from 'react';
import { listOpenCommitments } from '../../../functions/domain/commitments/commitments.js';
import ListItem from '../../design/ListItem.js';
import ListSection from '../../design/ListSection.js';
import { usePageContent } from '../../hooks/home/usePageContent.js';
import { strings } from '../../i18n/strings.js';
import CommitmentItem from '../commitments/CommitmentItem.js';
import RecordActionSheet from '../commitments/RecordActionSheet.js';

const text = strings.home;
const MAX_COMMITMENT_COUNT = 3;

export default function OpenCommitmentsSection() {
  const page = usePageContent();
  const [isRecording, setIsRecording] = useState(false);
  const positions = listOpenCommitments(page).slice(0, MAX_COMMITMENT_COUNT);
  return (
    <>
      <ListSection title={text.openCommitments}>
        {positions.map((position) => (
          <CommitmentItem key={position.id} page={page} position={position} />
        ))}
        <ListItem icon="add" {...text.addAction} onPress={() => setIsRecording(true)} />
      </ListSection>
      {isRecording && <RecordActionSheet onClose={() => setIsRecording(false)} />}
    </>
  );
}
