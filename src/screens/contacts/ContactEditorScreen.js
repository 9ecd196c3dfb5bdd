import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { CONTACTS } from '../../../functions/domain/contacts/collections.js';
import CollectionBoundary from '../../components/common/CollectionBoundary.js';
import ConsentFields from '../../components/contacts/ConsentFields.js';
import ContactActions from '../../components/contacts/ContactActions.js';
import ContactDetailFields from '../../components/contacts/ContactDetailFields.js';
import ContactScopeField from '../../components/contacts/ContactScopeField.js';
import ListChips from '../../components/contacts/ListChips.js';
import { useServices } from '../../contexts/ServicesContext.js';
import Banner from '../../design/Banner.js';
import Button from '../../design/Button.js';
import DiscardGuard from '../../design/DiscardGuard.js';
import FormField from '../../design/FormField.js';
import Screen from '../../design/Screen.js';
import { CONTACT_COLLECTIONS } from '../../hooks/contacts/useContactActions.js';
import { useContactForm } from '../../hooks/contacts/useContactForm.js';
import { useContactLists } from '../../hooks/contacts/useContactLists.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useRecord } from '../../hooks/useRecords.js';
import { useScope } from '../../hooks/useScope.js';
import { strings } from '../../i18n/strings.js';

const text = strings.contacts.form;

function ContactEditor({ navigation, contactId, listId }) {
  const { contactPicker } = useServices();
  const contact = useRecord(CONTACTS, contactId);
  const lists = useContactLists();
  const { scopes } = useScope();
  const { form, isSaved, saveContact } = useContactForm(contact, lists, listId);
  const isFocused = useIsFocused();
  const isFinished = isSaved || (contactId !== undefined && contact === null);
  const title = contactId ? text.title : text.newTitle;

  useEffect(() => {
    if (isFinished && isFocused) navigation.goBack();
  }, [isFinished, isFocused, navigation]);

  const pickAction = useAsyncAction(async () => {
    const details = await contactPicker.pickContact();
    Object.entries(details ?? {}).forEach(([name, value]) =>
      form.setValue(name, value, { shouldDirty: true }),
    );
  });

  if (isFinished) return <Screen title={title} />;
  return (
    <Screen title={title} footer={<Button label={strings.common.save} onPress={saveContact} />}>
      {!contact && (
        <Button
          variant="secondary"
          icon="person-circle-outline"
          label={text.pick}
          onPress={pickAction.runAction}
        />
      )}
      <ContactDetailFields form={form} contact={contact} />
      {!contact && <FormField component={ContactScopeField} control={form.control} name="scope" />}
      <ConsentFields control={form.control} contact={contact} />
      {contact && scopes.includes('campaign') && !contact.scopes.includes('campaign') && (
        <Banner tone="neutral" message={text.officeOnly} />
      )}
      <FormField component={ListChips} control={form.control} name="list_ids" lists={lists} />
      {contact && <ContactActions contact={contact} />}
      <DiscardGuard isActive={form.formState.isDirty} {...text.discard} />
    </Screen>
  );
}

export default function ContactEditorScreen({ navigation, route }) {
  return (
    <CollectionBoundary collections={CONTACT_COLLECTIONS} screenTitle={text.title}>
      <ContactEditor navigation={navigation} {...route.params} />
    </CollectionBoundary>
  );
}
