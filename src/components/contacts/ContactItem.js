import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { getInitials } from '../../../functions/domain/brand/getInitials.js';
import { formatPhone } from '../../../functions/domain/contacts/phone.js';
import {
  CONSENT_FILTERS,
  getContactLabel,
} from '../../../functions/domain/contacts/searchContacts.js';
import AppText from '../../design/AppText.js';
import Icon from '../../design/Icon.js';
import ListItem from '../../design/ListItem.js';
import Row from '../../design/Row.js';
import { RADII } from '../../design/tokens.js';
import { useColors } from '../../design/useColors.js';
import { strings } from '../../i18n/strings.js';

const CONSENT_ICONS = {
  email: { name: 'mail', color: 'primary' },
  sms: { name: 'chatbubble', color: 'primary' },
  none: { name: 'help-circle-outline', color: 'textSecondary' },
  unsubscribed: { name: 'ban', color: 'error' },
  undeliverable: { name: 'warning', color: 'warning' },
};

function ContactAvatar({ name }) {
  return (
    <View aria-hidden style={[styles.avatar, { backgroundColor: useColors().primaryContainer }]}>
      {name ? (
        <AppText variant="label" color="primary" maxFontSizeMultiplier={1.2}>
          {getInitials(name)}
        </AppText>
      ) : (
        <Icon name="person-outline" color="primary" size={18} />
      )}
    </View>
  );
}

/** A checkbox when `isSelected` is a boolean, and a button otherwise. */
export default function ContactItem({ contact, country, isSelected, onPress }) {
  const { fontScale } = useWindowDimensions();
  const isSelectable = isSelected !== undefined;
  const title = getContactLabel(contact);
  const consentKeys = Object.keys(CONSENT_ICONS).filter((key) => CONSENT_FILTERS[key](contact));
  const checkbox = (
    <View style={styles.avatar}>
      <Icon name={isSelected ? 'checkmark-circle' : 'ellipse-outline'} color="primary" size={28} />
    </View>
  );
  return (
    <ListItem
      role={isSelectable ? 'checkbox' : 'button'}
      aria-checked={isSelected}
      label={[title, ...consentKeys.map((key) => strings.contacts.consentFilters[key])].join(', ')}
      title={title}
      subtitle={contact.name && (contact.email ?? formatPhone(contact.phone ?? '', country))}
      numberOfLines={fontScale > 1 ? 2 : 1}
      leading={isSelectable ? checkbox : <ContactAvatar name={contact.name} />}
      trailing={
        <Row gap="xs">
          {consentKeys.map((key) => (
            <Icon key={key} size={17} {...CONSENT_ICONS[key]} />
          ))}
        </Row>
      }
      onPress={() => onPress(contact)}
    />
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: 40,
    height: 40,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
