import { useDeferredValue, useState } from 'react';
import { INBOX_MESSAGES, MESSAGE_STATUSES } from '../../../functions/domain/inbox/collections.js';
import { isBlank } from '../../../functions/domain/text.js';
import CollectionBoundary from '../../components/common/CollectionBoundary.js';
import ConnectionBanner from '../../components/common/ConnectionBanner.js';
import MessageList from '../../components/inbox/MessageList.js';
import Button from '../../design/Button.js';
import IconButton from '../../design/IconButton.js';
import Screen from '../../design/Screen.js';
import SearchField from '../../design/SearchField.js';
import SegmentedControl from '../../design/SegmentedControl.js';
import { strings } from '../../i18n/strings.js';

const { inbox } = strings;
const STATUS_OPTIONS = MESSAGE_STATUSES.map((value) => ({ value, label: inbox.statuses[value] }));

export default function InboxScreen({ navigation }) {
  const [status, setStatus] = useState('open');
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);

  return (
    <Screen
      title={inbox.title}
      isScrollable={false}
      trailing={
        <IconButton
          icon="ban-outline"
          label={inbox.blockedSenders.title}
          onPress={() => navigation.navigate('BlockedSenders')}
        />
      }
      toolbar={
        <>
          <ConnectionBanner />
          <SearchField label={inbox.search} value={query} onChangeText={setQuery} />
          {isBlank(query) && (
            <SegmentedControl options={STATUS_OPTIONS} value={status} onChange={setStatus} />
          )}
        </>
      }
      footer={
        <Button
          icon="add"
          label={inbox.request.add}
          onPress={() => navigation.navigate('InboxRequest')}
        />
      }
    >
      <CollectionBoundary collections={[INBOX_MESSAGES]}>
        <MessageList status={status} query={deferredQuery} onStatusChange={setStatus} />
      </CollectionBoundary>
    </Screen>
  );
}
