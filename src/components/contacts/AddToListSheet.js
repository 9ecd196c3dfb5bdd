import ListGroup from '../../design/ListGroup.js';
import ListItem from '../../design/ListItem.js';
import { useContactLists } from '../../hooks/contacts/useContactLists.js';
import { strings } from '../../i18n/strings.js';
import ListNameSheet from './ListNameSheet.js';

const text = strings.contacts;

/** `onSelect` receives an existing list, or `{ name }` for a new one. */
export default function AddToListSheet({ onSelect, onClose }) {
  const lists = useContactLists();
  return (
    <ListNameSheet
      title={text.selection.addToList}
      label={text.lists.create}
      onSubmit={(name) => onSelect({ name })}
      onClose={onClose}
    >
      {lists.length > 0 && (
        <ListGroup>
          {lists.map((list) => (
            <ListItem
              key={list.id}
              icon="people-outline"
              title={list.name}
              subtitle={text.countPeople(list.members.length)}
              onPress={() => onSelect(list)}
            />
          ))}
        </ListGroup>
      )}
    </ListNameSheet>
  );
}
