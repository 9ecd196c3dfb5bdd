import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { hasUndeliverableEmail } from '../../../functions/domain/contacts/channels.js';
import {
  CONTACTS,
  MAX_CONTACT_NAME_LENGTH,
} from '../../../functions/domain/contacts/collections.js';
import { parseAddresses } from '../../../functions/domain/contacts/contactForm.js';
import { parseTags } from '../../../functions/domain/contacts/contactText.js';
import { normalizePhone } from '../../../functions/domain/contacts/phone.js';
import {
  findDuplicateContact,
  getContactLabel,
} from '../../../functions/domain/contacts/searchContacts.js';
import { isValidEmail, normalizeEmail } from '../../../functions/domain/email.js';
import { isBlank } from '../../../functions/domain/text.js';
import Banner from '../../design/Banner.js';
import FormTextField from '../../design/FormTextField.js';
import { useProfile } from '../../hooks/useProfile.js';
import { useCollectionStore, useRecords } from '../../hooks/useRecords.js';
import { strings } from '../../i18n/strings.js';
import TagChips from './TagChips.js';

const text = strings.contacts.form;

function validateEmail(email, { phone }) {
  if (isBlank(email)) return !isBlank(phone) || text.addressRequired;
  return isValidEmail(normalizeEmail(email)) || text.emailInvalid;
}

/** `contact` is the stored contact, or null for a new one. */
export default function ContactDetailFields({ form: { control, setValue }, contact }) {
  const navigation = useNavigation();
  const store = useCollectionStore(CONTACTS);
  const { country } = useProfile();
  const [email, phone, tagText] = useWatch({ control, name: ['email', 'phone', 'tags'] });
  const addresses = parseAddresses({ email, phone }, country);
  const duplicate = findDuplicateContact(useRecords(CONTACTS), { id: contact?.id, ...addresses });
  const tags = parseTags(tagText);
  const validatePhone = (value) =>
    isBlank(value) || normalizePhone(value, country) !== null || text.phoneInvalid;

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={text.name}
        autoCapitalize="words"
        autoCorrect={false}
        maxLength={MAX_CONTACT_NAME_LENGTH}
      />
      <FormTextField
        control={control}
        name="email"
        label={text.email}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        rules={{ validate: validateEmail }}
      />
      {hasUndeliverableEmail({ ...contact, ...addresses }) && (
        <Banner
          message={text.undeliverable}
          actionLabel={text.clearUndeliverable}
          onAction={() => store.updateRecord(contact.id, { undeliverable_email: null })}
        />
      )}
      <FormTextField
        control={control}
        name="phone"
        label={text.phone}
        hint={text.phoneHint}
        inputMode="tel"
        rules={{ validate: validatePhone, deps: 'email' }}
      />
      {duplicate && (
        <Banner
          message={text.duplicate(getContactLabel(duplicate))}
          actionLabel={text.openDuplicate}
          onAction={() => navigation.push('ContactEditor', { contactId: duplicate.id })}
        />
      )}
      <FormTextField
        control={control}
        name="tags"
        label={text.tags}
        hint={text.tagsHint}
        autoCorrect={false}
      />
      <TagChips
        excludedTags={tags}
        onSelect={(tag) => setValue('tags', [...tags, tag].join(', '), { shouldDirty: true })}
      />
    </>
  );
}
