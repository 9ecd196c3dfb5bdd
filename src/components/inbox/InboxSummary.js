import Banner from '../../design/Banner.js';
import Column from '../../design/Column.js';
import { SPACING } from '../../design/tokens.js';
import { formatElapsedTime } from '../../i18n/formatElapsedTime.js';
import { strings } from '../../i18n/strings.js';

/** `summary` is the result of summarizeInbox. */
export default function InboxSummary({ summary, now, onShowFollowUps }) {
  const { openCount, oldestOpenAt, dueFollowUps } = summary;
  return (
    <Column gap="sm" style={{ paddingTop: SPACING.xs, paddingBottom: SPACING.md }}>
      {dueFollowUps.length > 0 && (
        <Banner
          icon="alarm-outline"
          message={strings.inbox.dueFollowUps(dueFollowUps.length)}
          actionLabel={strings.inbox.show}
          onAction={onShowFollowUps}
        />
      )}
      {openCount > 0 && (
        <Banner
          tone="primary"
          icon="time-outline"
          message={strings.inbox.oldestOpen(openCount, formatElapsedTime(oldestOpenAt, now))}
        />
      )}
    </Column>
  );
}
