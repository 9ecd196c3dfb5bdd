import { useMemo } from 'react';
import { useContactSearch } from '../../hooks/contacts/useContactSearch.js';
import ContactBrowser from './ContactBrowser.js';
import SelectionBar from './SelectionBar.js';

/** Lists `contacts` with search, filters and multi-select. `listId` names the list that they form. */
export default function ContactManager({ contacts, listId, selectedIds, onChangeSelection }) {
  const search = useContactSearch(contacts);
  const selectedContacts = useMemo(() => {
    const selection = new Set(selectedIds);
    return contacts.filter(({ id }) => selection.has(id));
  }, [contacts, selectedIds]);

  return (
    <>
      <ContactBrowser
        search={search}
        selectedIds={selectedIds}
        onChangeSelection={onChangeSelection}
      />
      {selectedIds && (
        <SelectionBar
          contacts={selectedContacts}
          listId={listId}
          activeTag={search.filters.tag}
          onFinish={() => onChangeSelection(null)}
        />
      )}
    </>
  );
}
