import { useMemo, useState } from 'react';
import { CONTACT_LISTS, CONTACTS } from '../../../functions/domain/contacts/collections.js';
import DisabledReason from '../../components/common/DisabledReason.js';
import ContactBrowser from '../../components/contacts/ContactBrowser.js';
import Button from '../../design/Button.js';
import Screen from '../../design/Screen.js';
import StatusView from '../../design/StatusView.js';
import { useContactActions } from '../../hooks/contacts/useContactActions.js';
import { useContactSearch } from '../../hooks/contacts/useContactSearch.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useRecord, useRecords } from '../../hooks/useRecords.js';
import { strings } from '../../i18n/strings.js';

const text = strings.contacts;

/** Opens from a list or a campaign, whose screen has loaded the contacts. */
export default function AddListMembersScreen({ navigation, route }) {
  const { listId } = route.params;
  const list = useRecord(CONTACT_LISTS, listId);
  const contacts = useRecords(CONTACTS);
  const { addToList } = useContactActions();
  const [selectedIds, setSelectedIds] = useState([]);
  const candidates = useMemo(() => {
    const memberIds = new Set(list?.contact_ids);
    return contacts.filter(({ id }) => !memberIds.has(id));
  }, [contacts, list]);
  const search = useContactSearch(candidates);
  const addAction = useAsyncAction(() => {
    addToList(listId, selectedIds);
    navigation.goBack();
  });
  const isEmptySelection = selectedIds.length === 0;

  if (candidates.length === 0 && isEmptySelection) {
    return (
      <Screen title={text.lists.addPeople}>
        <StatusView
          icon="people-outline"
          {...(contacts.length === 0 ? text.empty : text.lists.noCandidates)}
          actionLabel={text.addMenu.import}
          onAction={() => navigation.replace('ContactImport', { listId })}
        >
          <Button
            variant="text"
            label={text.addMenu.type}
            onPress={() => navigation.replace('ContactEditor', { listId })}
          />
        </StatusView>
      </Screen>
    );
  }
  const footer = (
    <>
      <DisabledReason reason={isEmptySelection && text.selection.hint} />
      <Button
        label={text.lists.addSelected(selectedIds.length)}
        isDisabled={isEmptySelection}
        onPress={addAction.runAction}
      />
    </>
  );
  return (
    <Screen title={text.lists.addPeople} isScrollable={false} footer={footer}>
      <ContactBrowser
        search={search}
        selectedIds={selectedIds}
        onChangeSelection={setSelectedIds}
      />
    </Screen>
  );
}
