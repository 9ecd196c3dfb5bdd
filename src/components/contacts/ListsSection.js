import { useNavigation } from '@react-navigation/native';
import { CONSENT_FILTERS } from '../../../functions/domain/contacts/searchContacts.js';
import GroupedList from '../../design/GroupedList.js';
import ListItem from '../../design/ListItem.js';
import StatusView from '../../design/StatusView.js';
import { useContactLists } from '../../hooks/contacts/useContactLists.js';
import { strings } from '../../i18n/strings.js';

const text = strings.contacts.lists;

function describeMembers(members) {
  return text.summary({
    memberCount: members.length,
    emailCount: members.filter(CONSENT_FILTERS.email).length,
    smsCount: members.filter(CONSENT_FILTERS.sms).length,
  });
}

export default function ListsSection({ onAdd }) {
  const navigation = useNavigation();
  const lists = useContactLists();
  if (lists.length === 0)
    return (
      <StatusView icon="list-outline" {...text.empty} actionLabel={text.create} onAction={onAdd} />
    );
  return (
    <GroupedList
      sections={[{ title: text.count(lists.length), items: lists }]}
      renderItem={(list) => (
        <ListItem
          icon="people-outline"
          title={list.name}
          subtitle={describeMembers(list.members)}
          onPress={() => navigation.navigate('ContactList', { listId: list.id })}
        />
      )}
    />
  );
}
