import { useMemo } from 'react';
import { CONTACT_LISTS, CONTACTS } from '../../../functions/domain/contacts/collections.js';
import { useRecords } from '../useRecords.js';

/** Returns the lists in name order, each with its existing contacts as `members`. */
export function useContactLists() {
  const lists = useRecords(CONTACT_LISTS);
  const contacts = useRecords(CONTACTS);
  return useMemo(() => {
    const contactsById = new Map(contacts.map((contact) => [contact.id, contact]));
    return lists
      .map((list) => ({
        ...list,
        members: list.contact_ids.map((id) => contactsById.get(id)).filter(Boolean),
      }))
      .sort((left, right) => left.name.localeCompare(right.name));
  }, [lists, contacts]);
}

export function useContactList(listId) {
  return useContactLists().find(({ id }) => id === listId) ?? null;
}
