import { useState } from 'react';
import { EVENTS } from '../../../functions/domain/calendar/collections.js';
import { CONTACT_SUMMARY } from '../../../functions/domain/contacts/collections.js';
import { DRAFTS } from '../../../functions/domain/drafts/collections.js';
import { INBOX_MESSAGES } from '../../../functions/domain/inbox/collections.js';
import ListItem from '../../design/ListItem.js';
import ListSection from '../../design/ListSection.js';
import { useCommitmentDrafts } from '../../hooks/commitments/useCommitmentDrafts.js';
import { useRoleState } from '../../hooks/roles/useRoleState.js';
import { useDeviceValue } from '../../hooks/useDeviceValue.js';
import { useOpenLink } from '../../hooks/useOpenLink.js';
import { useRecords, useSingleton } from '../../hooks/useRecords.js';
import { useScope } from '../../hooks/useScope.js';
import { strings } from '../../i18n/strings.js';
import RecordActionSheet from '../commitments/RecordActionSheet.js';
import { listTodayItems } from './todayItems.js';

const text = strings.home.today;
// An action is offered for a week, so older dismissals no longer matter.
const MAX_DISMISSED_ID_COUNT = 100;

export default function TodaySection() {
  const state = useRoleState();
  const openLink = useOpenLink();
  const [actionOffer, setActionOffer] = useState(null);
  const [dismissedIds, setDismissedIds] = useDeviceValue('dismissed_event_ids', []);
  const [contactSummary, saveContactSummary] = useSingleton(CONTACT_SUMMARY);
  const items = listTodayItems({
    ...state,
    scope: useScope().scope,
    messages: useRecords(INBOX_MESSAGES),
    events: useRecords(EVENTS),
    drafts: useRecords(DRAFTS),
    contactSummary,
    saveContactSummary,
    dismissedIds,
    openLink,
    openActionOffer: setActionOffer,
    startMonthlyUpdate: useCommitmentDrafts(state.page).startMonthlyUpdate,
  });

  function dismissOffer() {
    setDismissedIds([actionOffer.id, ...dismissedIds].slice(0, MAX_DISMISSED_ID_COUNT));
    setActionOffer(null);
  }

  return (
    <>
      <ListSection title={text.heading}>
        {items.map(({ id, ...item }) => (
          <ListItem key={id} {...item} />
        ))}
      </ListSection>
      {actionOffer && (
        <RecordActionSheet
          initialValues={actionOffer.values}
          onDismiss={dismissOffer}
          onClose={() => setActionOffer(null)}
        />
      )}
    </>
  );
}
