import { useEffect, useEffectEvent, useState } from 'react';
import { EVENTS } from '../../../functions/domain/calendar/collections.js';
import { PUBLIC_PAGE } from '../../../functions/domain/page/collections.js';
import {
  computeReviewHash,
  selectPublicEvents,
} from '../../../functions/domain/page/publication.js';
import { useWorkspace } from '../../contexts/WorkspaceContext.js';
import AppText from '../../design/AppText.js';
import Banner from '../../design/Banner.js';
import ListGroup from '../../design/ListGroup.js';
import ListItem from '../../design/ListItem.js';
import { useCollectionStatus } from '../../hooks/useRecords.js';
import { strings } from '../../i18n/strings.js';
import { getCurrentPage } from '../../stores/page/pageRecords.js';
import GuardedSheet from './GuardedSheet.js';
import { formatEventStart } from './formatEventStart.js';

const MAX_LISTED_COUNT = 3;
const texts = strings.page.eventSheet;

function buildEventReview(workspace, eventIds) {
  const now = workspace.services.clock.now();
  const page = getCurrentPage(workspace);
  const records = eventIds.map(workspace.getStore(EVENTS).getRecord).filter(Boolean);
  const events = selectPublicEvents({
    profile: workspace.getProfile(),
    page,
    events: records,
    now,
  });
  const removedIds = eventIds.filter(
    (id) => page.published_event_ids.includes(id) && !events.some((event) => event.id === id),
  );
  return { now, page, events, removedCount: removedIds.length };
}

function EventReviewSheet({ eventIds, onClose }) {
  const workspace = useWorkspace();
  const [{ now, page, events, removedCount }] = useState(() =>
    buildEventReview(workspace, eventIds),
  );
  const hasChange = page.status === 'published' && events.length + removedCount > 0;
  const closeSheet = useEffectEvent(onClose);

  useEffect(() => {
    if (!hasChange) closeSheet();
  }, [hasChange]);

  const publishEvents = () =>
    workspace.callFunction('publishPageEvents', {
      event_ids: eventIds,
      reviewed_at: now.toISOString(),
      review_hash: computeReviewHash(events),
    });

  if (!hasChange) return null;
  return (
    <GuardedSheet
      title={texts.title}
      message={texts.message}
      confirmLabel={texts.publish}
      cancelLabel={texts.later}
      successMessage={texts.done}
      onConfirm={publishEvents}
      onClose={onClose}
    >
      {events.length > 0 && (
        <ListGroup>
          {events.slice(0, MAX_LISTED_COUNT).map((event) => (
            <ListItem
              key={event.id}
              icon="calendar-outline"
              title={event.title}
              subtitle={[formatEventStart(event), event.location].filter(Boolean).join(' · ')}
            />
          ))}
        </ListGroup>
      )}
      {events.length > MAX_LISTED_COUNT && (
        <AppText color="textSecondary">{texts.more(events.length - MAX_LISTED_COUNT)}</AppText>
      )}
      {removedCount > 0 && <Banner message={texts.removed(removedCount)} />}
      {page.hidden_sections.includes('events') && <Banner tone="neutral" message={texts.hidden} />}
    </GuardedSheet>
  );
}

/**
 * Offers to publish the change to the events `eventIds` without any other edit. It calls `onClose`
 * at once when the live page would stay the same.
 */
export default function PublishEventSheet(props) {
  return useCollectionStatus(PUBLIC_PAGE) === 'loading' ? null : <EventReviewSheet {...props} />;
}
