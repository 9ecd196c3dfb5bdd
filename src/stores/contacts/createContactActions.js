import { difference, intersection, union } from 'es-toolkit/array';
import { CHANNEL_FIELDS, SEND_CHANNELS } from '../../../functions/domain/contacts/channels.js';
import {
  CONTACT_LISTS,
  CONTACTS,
  MAX_CONTACT_COUNT,
  MAX_LIST_SIZE,
  SUPPRESSION_REQUESTS,
} from '../../../functions/domain/contacts/collections.js';
import { buildBulkConsentChanges } from '../../../functions/domain/contacts/consent.js';
import { formatContactsCsv } from '../../../functions/domain/contacts/contactsCsv.js';
import { AppError } from '../../../functions/domain/errors.js';

/** The changes that span contacts, lists and suppression requests. Contacts and lists must be loaded. */
export function createContactActions(workspace) {
  const contacts = workspace.getStore(CONTACTS);
  const lists = workspace.getStore(CONTACT_LISTS);

  function requestSuppression(contact, channel, reason) {
    const address = contact[CHANNEL_FIELDS[channel].address];
    if (address)
      workspace.getStore(SUPPRESSION_REQUESTS).createRecord({ reason, channel, address });
  }

  function requireListSize(contactIds) {
    if (contactIds.length <= MAX_LIST_SIZE) return contactIds;
    throw new AppError(
      'list_full',
      `A list of ${contactIds.length} contacts exceeds ${MAX_LIST_SIZE}`,
    );
  }

  function updateMembers(listId, getContactIds) {
    const list = lists.getRecord(listId);
    if (list)
      lists.updateRecord(listId, { contact_ids: requireListSize(getContactIds(list.contact_ids)) });
  }

  const addToList = (listId, contactIds) => updateMembers(listId, (ids) => union(ids, contactIds));
  const removeFromList = (listId, contactIds) =>
    updateMembers(listId, (ids) => difference(ids, contactIds));

  return {
    addToList,
    removeFromList,
    createList: (name, contactIds = []) =>
      lists.createRecord({ name, contact_ids: requireListSize(contactIds) }),

    /** Creates a contact when `contactId` is undefined. Returns null when it was deleted meanwhile. */
    saveContact(contactId, changes) {
      if (!contactId && contacts.getRecords().length >= MAX_CONTACT_COUNT) {
        throw new AppError(
          'contact_limit_reached',
          `The profile has ${MAX_CONTACT_COUNT} contacts`,
        );
      }
      const contact = contactId
        ? contacts.updateRecord(contactId, changes)
        : contacts.createRecord(changes);
      if (contact && !contact.scopes.includes('campaign')) {
        SEND_CHANNELS.forEach((channel) => requestSuppression(changes, channel, 'office_only'));
      }
      return contact;
    },

    recordOptOut(contact, channel) {
      requestSuppression(contact, channel, 'opt_out');
      contacts.updateRecord(contact.id, { [CHANNEL_FIELDS[channel].optOut]: true });
    },

    /** Returns how many of `records` changed. */
    recordConsent(records, { channels, source }) {
      const now = workspace.services.clock.now();
      const edits = records.flatMap((contact) => {
        const changes = buildBulkConsentChanges(contact, { channels, source, now });
        return Object.keys(changes).length > 0 ? [{ id: contact.id, ...changes }] : [];
      });
      return contacts.saveRecords(edits).length;
    },

    updateTags(contactIds, getTags) {
      const records = contactIds.map(contacts.getRecord).filter(Boolean);
      contacts.saveRecords(records.map(({ id, tags }) => ({ id, tags: getTags(tags) })));
    },

    /** Deletes the contacts and removes them from every list. Returns a function that undoes both. */
    deleteContacts(contactIds) {
      const memberships = lists
        .getRecords()
        .map((list) => ({ listId: list.id, memberIds: intersection(list.contact_ids, contactIds) }))
        .filter(({ memberIds }) => memberIds.length > 0);
      memberships.forEach(({ listId, memberIds }) => removeFromList(listId, memberIds));
      const records = contacts.deleteRecords(contactIds);
      return function restoreContacts() {
        contacts.restoreRecords(records);
        memberships.forEach(({ listId, memberIds }) => addToList(listId, memberIds));
      };
    },

    async exportContacts(records) {
      const content = formatContactsCsv(records);
      const uri = await workspace.writeFile({ name: 'contacts.csv', isTemporary: true, content });
      await workspace.services.sharing.shareFile({ uri, mimeType: 'text/csv' });
    },
  };
}
