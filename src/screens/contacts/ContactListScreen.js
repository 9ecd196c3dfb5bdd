import { useState } from 'react';
import { CONTACT_LISTS } from '../../../functions/domain/contacts/collections.js';
import CollectionBoundary from '../../components/common/CollectionBoundary.js';
import ContactManager from '../../components/contacts/ContactManager.js';
import ListNameSheet from '../../components/contacts/ListNameSheet.js';
import Button from '../../design/Button.js';
import IconButton from '../../design/IconButton.js';
import MenuSheet from '../../design/MenuSheet.js';
import Screen from '../../design/Screen.js';
import StatusView from '../../design/StatusView.js';
import { useCampaignNavigation } from '../../hooks/campaigns/useCampaignNavigation.js';
import { CONTACT_COLLECTIONS } from '../../hooks/contacts/useContactActions.js';
import { useContactList } from '../../hooks/contacts/useContactLists.js';
import { useCollectionStore } from '../../hooks/useRecords.js';
import { useUndoableDelete } from '../../hooks/useUndoableDelete.js';
import { strings } from '../../i18n/strings.js';

const text = strings.contacts.lists;

function ListDetails({ navigation, listId, isFromCampaign }) {
  const list = useContactList(listId);
  const store = useCollectionStore(CONTACT_LISTS);
  const deleteWithUndo = useUndoableDelete(CONTACT_LISTS);
  const { startCampaign } = useCampaignNavigation();
  const [sheetName, setSheetName] = useState(null);
  const [selectedIds, setSelectedIds] = useState(null);
  const closeSheet = () => setSheetName(null);
  const addPeople = () => navigation.navigate('AddListMembers', { listId });

  if (list === null)
    return (
      <Screen title={text.title}>
        <StatusView icon="list-outline" {...text.missing} />
      </Screen>
    );

  function deleteList() {
    navigation.goBack();
    deleteWithUndo([listId], text.deleted);
  }

  const headerButtons = (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={strings.common.moreActions(list.name)}
        onPress={() => setSheetName('menu')}
      />
      {list.members.length > 0 && (
        <IconButton icon="person-add-outline" label={text.addPeople} onPress={addPeople} />
      )}
    </>
  );
  const footer = list.members.length > 0 && selectedIds === null && !isFromCampaign && (
    <Button
      icon="mail-outline"
      label={text.write}
      onPress={() => startCampaign({ list_id: listId })}
    />
  );
  return (
    <Screen title={list.name} isScrollable={false} trailing={headerButtons} footer={footer}>
      {list.members.length > 0 ? (
        <ContactManager
          contacts={list.members}
          listId={listId}
          selectedIds={selectedIds}
          onChangeSelection={setSelectedIds}
        />
      ) : (
        <StatusView
          icon="people-outline"
          {...text.noMembers}
          actionLabel={text.addPeople}
          onAction={addPeople}
        />
      )}
      <MenuSheet
        title={list.name}
        isOpen={sheetName === 'menu'}
        onClose={closeSheet}
        items={[
          { icon: 'pencil-outline', title: text.rename, onPress: () => setSheetName('rename') },
          {
            icon: 'trash-outline',
            tone: 'error',
            title: text.delete,
            subtitle: text.deleteHint,
            onPress: deleteList,
          },
        ]}
      />
      {sheetName === 'rename' && (
        <ListNameSheet
          title={text.rename}
          initialName={list.name}
          onSubmit={(name) => store.updateRecord(listId, { name })}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}

export default function ContactListScreen({ navigation, route }) {
  return (
    <CollectionBoundary collections={CONTACT_COLLECTIONS} screenTitle={text.title}>
      <ListDetails navigation={navigation} {...route.params} />
    </CollectionBoundary>
  );
}
