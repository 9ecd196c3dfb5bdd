import { difference } from 'es-toolkit/array';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { CONTACTS } from '../../../functions/domain/contacts/collections.js';
import { MANUAL_CONSENT_SOURCES } from '../../../functions/domain/contacts/consent.js';
import { buildContactChanges } from '../../../functions/domain/contacts/contactForm.js';
import { formatPhone } from '../../../functions/domain/contacts/phone.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { useAsyncAction } from '../useAsyncAction.js';
import { useProfile } from '../useProfile.js';
import { useScope } from '../useScope.js';
import { useContactActions } from './useContactActions.js';

/** Edits `storedContact`, or a new contact when it is null. Only what the user changed is saved. */
export function useContactForm(storedContact, lists, initialListId) {
  const { clock } = useServices();
  const { country } = useProfile();
  const { scope } = useScope();
  const actions = useContactActions();
  const [isSaved, setIsSaved] = useState(false);
  const [contact] = useState(storedContact ?? CONTACTS.defaults);
  const [listIds] = useState(() =>
    lists.filter((list) => list.contact_ids.includes(contact.id)).map(({ id }) => id),
  );
  const form = useForm({
    defaultValues: {
      name: contact.name,
      email: contact.email ?? '',
      phone: contact.phone ? formatPhone(contact.phone, country) : '',
      tags: contact.tags.join(', '),
      email_consent: contact.email_consent,
      sms_consent: contact.sms_consent,
      consent_source: MANUAL_CONSENT_SOURCES[0],
      scope,
      list_ids: initialListId ? [initialListId] : listIds,
    },
  });

  const saveAction = useAsyncAction((values) => {
    const changes = buildContactChanges(contact, values, { country, now: clock.now() });
    const saved = actions.saveContact(
      contact.id,
      contact.id ? changes : { ...changes, scopes: [values.scope] },
    );
    // A full list must not keep the form open, or saving again would add the contact twice.
    setIsSaved(true);
    difference(listIds, values.list_ids).forEach((listId) =>
      actions.removeFromList(listId, [saved.id]),
    );
    difference(values.list_ids, listIds).forEach((listId) => actions.addToList(listId, [saved.id]));
  });
  return { form, isSaved, saveContact: form.handleSubmit(saveAction.runAction) };
}
