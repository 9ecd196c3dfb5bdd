import { useMemo, useState } from 'react';
import { DRAFTS } from '../../../functions/domain/drafts/collections.js';
import { groupDrafts, searchDrafts } from '../../../functions/domain/drafts/groupDrafts.js';
import GroupedList from '../../design/GroupedList.js';
import StatusView from '../../design/StatusView.js';
import { useDraftNavigation } from '../../hooks/drafts/useDraftNavigation.js';
import { useNow } from '../../hooks/useNow.js';
import { useRecords } from '../../hooks/useRecords.js';
import { strings } from '../../i18n/strings.js';
import DraftItem from './DraftItem.js';
import DraftMenu from './DraftMenu.js';

const { kindGroups, steps, longForm, list } = strings.drafts;

function buildSections(drafts, status, query) {
  const matches = searchDrafts(
    drafts.filter((draft) => draft.status === status),
    query,
  );
  return groupDrafts(matches).map(({ kind, step, drafts: items }) => ({
    title: step
      ? `${kindGroups[kind]} · ${(kind === 'post' ? steps : longForm.steps)[step]}`
      : kindGroups[kind],
    items,
  }));
}

export default function DraftList({ status, query }) {
  const drafts = useRecords(DRAFTS);
  const now = useNow();
  const { openDraft, startBlankPost } = useDraftNavigation();
  const [menuDraft, setMenuDraft] = useState(null);
  const sections = useMemo(() => buildSections(drafts, status, query), [drafts, status, query]);

  if (sections.length === 0 && query.trim() !== '')
    return <StatusView icon="search-outline" {...list.noResults} />;
  if (sections.length === 0) {
    return (
      <StatusView
        icon="create-outline"
        {...list.empty[status]}
        actionLabel={strings.drafts.newPost}
        onAction={startBlankPost}
      />
    );
  }
  return (
    <>
      <GroupedList
        sections={sections}
        renderItem={(draft) => (
          <DraftItem draft={draft} now={now} onPress={openDraft} onOpenMenu={setMenuDraft} />
        )}
      />
      {menuDraft && <DraftMenu draft={menuDraft} onClose={() => setMenuDraft(null)} />}
    </>
  );
}
