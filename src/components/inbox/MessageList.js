import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { INBOX_MESSAGES, MESSAGE_STATUSES } from '../../../functions/domain/inbox/collections.js';
import {
  listMessagesByStatus,
  searchMessages,
} from '../../../functions/domain/inbox/listMessages.js';
import { summarizeInbox } from '../../../functions/domain/inbox/summarizeInbox.js';
import { isBlank } from '../../../functions/domain/text.js';
import { getCalendarDate } from '../../../functions/domain/time.js';
import GroupedList from '../../design/GroupedList.js';
import StatusView from '../../design/StatusView.js';
import { useNow } from '../../hooks/useNow.js';
import { useProfile } from '../../hooks/useProfile.js';
import { useRecords } from '../../hooks/useRecords.js';
import { useScope } from '../../hooks/useScope.js';
import { strings } from '../../i18n/strings.js';
import InboxSummary from './InboxSummary.js';
import MessageItem from './MessageItem.js';

function buildSections(messages, status, query) {
  if (isBlank(query)) return [{ items: listMessagesByStatus(messages, status) }];
  const matches = searchMessages(messages, query);
  return MESSAGE_STATUSES.map((name) => ({
    title: strings.inbox.statuses[name],
    items: listMessagesByStatus(matches, name),
  })).filter(({ items }) => items.length > 0);
}

/** Lists the messages with `status` or, when `query` is not blank, its matches of every status. */
export default function MessageList({ status, query, onStatusChange }) {
  const navigation = useNavigation();
  const messages = useRecords(INBOX_MESSAGES);
  const now = useNow();
  const timeZone = useProfile().time_zone;
  const { scopes } = useScope();
  const sections = useMemo(() => buildSections(messages, status, query), [messages, status, query]);

  const header = isBlank(query) && status === 'open' && (
    <InboxSummary
      summary={summarizeInbox(messages, { now, timeZone })}
      now={now}
      onShowFollowUps={() => onStatusChange('waiting')}
    />
  );
  const emptyView = isBlank(query) ? (
    <StatusView icon="mail-open-outline" {...strings.inbox.empty[status]} />
  ) : (
    <StatusView icon="search-outline" {...strings.inbox.noResults} />
  );

  return (
    <GroupedList
      key={status}
      sections={sections}
      ListHeaderComponent={header || null}
      ListEmptyComponent={emptyView}
      renderItem={(message) => (
        <MessageItem
          message={message}
          now={now}
          today={getCalendarDate(now, timeZone)}
          isScopeShown={scopes.length > 1}
          onPress={({ id }) => navigation.navigate('InboxMessage', { messageId: id })}
        />
      )}
    />
  );
}
