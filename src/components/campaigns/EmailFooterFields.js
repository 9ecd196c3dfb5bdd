import {
  getPostalAddressField,
  MAX_POSTAL_ADDRESS_LENGTH,
  SENDER_SETTINGS,
} from '../../../functions/domain/campaigns/collections.js';
import ListGroup from '../../design/ListGroup.js';
import ListItem from '../../design/ListItem.js';
import TextField from '../../design/TextField.js';
import { useOpenLink } from '../../hooks/useOpenLink.js';
import { useSingleton } from '../../hooks/useRecords.js';
import { strings } from '../../i18n/strings.js';

const text = strings.campaigns.composer;

export default function EmailFooterFields({ message }) {
  const [settings, saveSettings] = useSingleton(SENDER_SETTINGS);
  const openLink = useOpenLink();
  const addressField = getPostalAddressField(message.scope);
  return (
    <>
      <TextField
        label={text.postalAddress}
        hint={text.postalAddressHint}
        value={settings[addressField]}
        maxLength={MAX_POSTAL_ADDRESS_LENGTH}
        autoCapitalize="words"
        autoComplete="street-address"
        onChangeText={(value) => saveSettings({ [addressField]: value })}
      />
      <ListGroup>
        <ListItem
          title={text.disclaimer}
          subtitle={message.disclaimer}
          onPress={() => openLink({ name: 'page_disclaimer' })}
        />
      </ListGroup>
    </>
  );
}
