import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { CONTACTS } from '../../../functions/domain/contacts/collections.js';
import Button from '../../design/Button.js';
import StatusView from '../../design/StatusView.js';
import { useRecords } from '../../hooks/useRecords.js';
import { strings } from '../../i18n/strings.js';
import ContactManager from './ContactManager.js';

const text = strings.contacts;

export default function ContactsSection() {
  const navigation = useNavigation();
  const contacts = useRecords(CONTACTS);
  const [selectedIds, setSelectedIds] = useState(null);
  if (contacts.length > 0) {
    return (
      <ContactManager
        contacts={contacts}
        selectedIds={selectedIds}
        onChangeSelection={setSelectedIds}
      />
    );
  }
  return (
    <StatusView
      icon="people-outline"
      {...text.empty}
      actionLabel={text.addMenu.import}
      onAction={() => navigation.navigate('ContactImport')}
    >
      <Button
        variant="text"
        label={text.addMenu.type}
        onPress={() => navigation.navigate('ContactEditor')}
      />
    </StatusView>
  );
}
