import { sortBy } from 'es-toolkit/array';
import { BLOCKED_SENDERS } from '../../../functions/domain/inbox/collections.js';
import CollectionBoundary from '../../components/common/CollectionBoundary.js';
import Button from '../../design/Button.js';
import GroupedList from '../../design/GroupedList.js';
import ListItem from '../../design/ListItem.js';
import Screen from '../../design/Screen.js';
import StatusView from '../../design/StatusView.js';
import { useRecords } from '../../hooks/useRecords.js';
import { useUndoableDelete } from '../../hooks/useUndoableDelete.js';
import { strings } from '../../i18n/strings.js';

const texts = strings.inbox.blockedSenders;

export default function BlockedSendersScreen() {
  const blocks = sortBy(useRecords(BLOCKED_SENDERS), ['address']);
  const deleteWithUndo = useUndoableDelete(BLOCKED_SENDERS);

  const renderBlock = ({ id, address }) => (
    <ListItem
      title={address}
      accessory={
        <Button
          isCompact
          variant="text"
          label={strings.inbox.message.unblock}
          accessibilityLabel={texts.unblockAddress(address)}
          onPress={() => deleteWithUndo([id], texts.unblocked)}
        />
      }
    />
  );

  return (
    <Screen title={texts.title} isScrollable={false}>
      <CollectionBoundary collections={[BLOCKED_SENDERS]}>
        {blocks.length === 0 ? (
          <StatusView icon="ban-outline" {...texts.empty} />
        ) : (
          <GroupedList sections={[{ items: blocks }]} renderItem={renderBlock} />
        )}
      </CollectionBoundary>
    </Screen>
  );
}
