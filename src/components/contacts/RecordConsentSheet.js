import { xor } from 'es-toolkit/array';
import { useState } from 'react';
import { SEND_CHANNELS } from '../../../functions/domain/contacts/channels.js';
import AppText from '../../design/AppText.js';
import BottomSheet from '../../design/BottomSheet.js';
import Button from '../../design/Button.js';
import ListGroup from '../../design/ListGroup.js';
import ToggleItem from '../../design/ToggleItem.js';
import { strings } from '../../i18n/strings.js';
import DisabledReason from '../common/DisabledReason.js';
import ConsentSourceField from './ConsentSourceField.js';

const { selection: text, form: formText } = strings.contacts;

/** `onSubmit` receives `{ channels, source }`. */
export default function RecordConsentSheet({ onSubmit, onClose }) {
  const [channels, setChannels] = useState([]);
  const [source, setSource] = useState('paper_form');
  const isIncomplete = channels.length === 0;
  const footer = (
    <>
      <DisabledReason reason={isIncomplete && text.consentRequired} />
      <Button
        label={strings.common.save}
        isDisabled={isIncomplete}
        onPress={() => onSubmit({ channels, source })}
      />
    </>
  );
  return (
    <BottomSheet title={text.recordConsent} footer={footer} onClose={onClose}>
      <AppText color="textSecondary">{text.consentMessage}</AppText>
      <ListGroup>
        {SEND_CHANNELS.map((channel) => (
          <ToggleItem
            key={channel}
            title={formText.consent[channel]}
            value={channels.includes(channel)}
            onChange={() => setChannels(xor(channels, [channel]))}
          />
        ))}
      </ListGroup>
      <ConsentSourceField value={source} onChange={setSource} />
    </BottomSheet>
  );
}
