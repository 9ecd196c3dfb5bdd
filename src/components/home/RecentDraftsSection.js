import { useMemo } from 'react';
import { DRAFTS } from '../../../functions/domain/drafts/collections.js';
import { sortByRecency } from '../../../functions/domain/drafts/groupDrafts.js';
import ListSection from '../../design/ListSection.js';
import { useDraftNavigation } from '../../hooks/drafts/useDraftNavigation.js';
import { useNow } from '../../hooks/useNow.js';
import { useRecords } from '../../hooks/useRecords.js';
import { strings } from '../../i18n/strings.js';
import DraftItem from '../drafts/DraftItem.js';

const MAX_DRAFT_COUNT = 3;

export default function RecentDraftsSection() {
  const drafts = useRecords(DRAFTS);
  const now = useNow();
  const { openDraft } = useDraftNavigation();
  const recentDrafts = useMemo(
    () =>
      sortByRecency(drafts.filter(({ status }) => status === 'draft')).slice(0, MAX_DRAFT_COUNT),
    [drafts],
  );
  return (
    <ListSection title={strings.home.recentDrafts}>
      {recentDrafts.map((draft) => (
        <DraftItem key={draft.id} draft={draft} now={now} onPress={openDraft} />
      ))}
    </ListSection>
  );
}
