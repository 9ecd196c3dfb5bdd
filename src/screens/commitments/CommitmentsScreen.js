import { useState } from 'react';
import {
  listPositions,
  summarizeCommitments,
} from '../../../functions/domain/commitments/commitments.js';
import { PUBLIC_PAGE } from '../../../functions/domain/page/collections.js';
import AddCommitmentSheet from '../../components/commitments/AddCommitmentSheet.js';
import CommitmentItem from '../../components/commitments/CommitmentItem.js';
import MonthlyUpdateSection from '../../components/commitments/MonthlyUpdateSection.js';
import RecordActionSheet from '../../components/commitments/RecordActionSheet.js';
import CollectionBoundary from '../../components/common/CollectionBoundary.js';
import ConnectionBanner from '../../components/common/ConnectionBanner.js';
import AppText from '../../design/AppText.js';
import Button from '../../design/Button.js';
import Card from '../../design/Card.js';
import IconButton from '../../design/IconButton.js';
import ListSection from '../../design/ListSection.js';
import ProgressBar from '../../design/ProgressBar.js';
import Screen from '../../design/Screen.js';
import StatusView from '../../design/StatusView.js';
import ToggleItem from '../../design/ToggleItem.js';
import { useSingleton } from '../../hooks/useRecords.js';
import { strings } from '../../i18n/strings.js';

const text = strings.home.commitments;
const GROUP_TITLES = {
  in_progress: text.statuses.in_progress,
  planned: text.statuses.planned,
  untracked: text.untracked,
  delivered: text.statuses.delivered,
  not_achieved: text.statuses.not_achieved,
};

function CommitmentList({ page, savePage }) {
  const { totalCount, counts } = summarizeCommitments(page);
  const listGroup = (group) =>
    listPositions(page).filter(({ status }) => (status ?? 'untracked') === group);
  return (
    <>
      {totalCount > 0 && (
        <Card>
          <AppText variant="title">{text.progress(counts.delivered, totalCount)}</AppText>
          <ProgressBar label={text.progressLabel} value={counts.delivered} max={totalCount} />
          <ToggleItem
            title={text.showProgress}
            subtitle={text.showProgressHint}
            value={page.is_progress_shown}
            onChange={(isShown) => savePage({ is_progress_shown: isShown })}
          />
        </Card>
      )}
      <MonthlyUpdateSection page={page} />
      {Object.entries(GROUP_TITLES).map(([group, title]) => (
        <ListSection key={group} title={title}>
          {listGroup(group).map((position) => (
            <CommitmentItem key={position.id} page={page} position={position} />
          ))}
        </ListSection>
      ))}
    </>
  );
}

function Commitments() {
  const [page, savePage] = useSingleton(PUBLIC_PAGE);
  const [openSheet, setOpenSheet] = useState(null);
  const isEmpty = listPositions(page).length === 0;
  const startAdding = () => setOpenSheet('commitment');
  const closeSheet = () => setOpenSheet(null);
  return (
    <Screen
      title={text.title}
      trailing={
        !isEmpty && <IconButton isFilled icon="add" label={text.add} onPress={startAdding} />
      }
      footer={
        !isEmpty && <Button label={text.action.record} onPress={() => setOpenSheet('action')} />
      }
    >
      <ConnectionBanner />
      {isEmpty ? (
        <StatusView
          icon="checkmark-done-outline"
          title={text.emptyTitle}
          message={text.emptyMessage}
          actionLabel={text.add}
          onAction={startAdding}
        />
      ) : (
        <CommitmentList page={page} savePage={savePage} />
      )}
      {isEmpty && page.actions.length > 0 && <MonthlyUpdateSection page={page} />}
      {openSheet === 'commitment' && <AddCommitmentSheet onClose={closeSheet} />}
      {openSheet === 'action' && <RecordActionSheet onClose={closeSheet} />}
    </Screen>
  );
}

export default function CommitmentsScreen() {
  return (
    <CollectionBoundary collections={[PUBLIC_PAGE]} screenTitle={text.title}>
      <Commitments />
    </CollectionBoundary>
  );
}
