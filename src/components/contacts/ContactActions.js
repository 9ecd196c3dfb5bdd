import { useState } from 'react';
import { SEND_CHANNELS } from '../../../functions/domain/contacts/channels.js';
import { getConsentStatus } from '../../../functions/domain/contacts/consent.js';
import ConfirmSheet from '../../design/ConfirmSheet.js';
import ListGroup from '../../design/ListGroup.js';
import ListItem from '../../design/ListItem.js';
import { useContactActions } from '../../hooks/contacts/useContactActions.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { strings } from '../../i18n/strings.js';

const text = strings.contacts.form;

/** What a supporter can ask for: no more messages, a copy of their data, or its deletion. */
export default function ContactActions({ contact }) {
  const { exportContacts, recordOptOut, deleteWithUndo } = useContactActions();
  const exportAction = useAsyncAction(() => exportContacts([contact]));
  const [optOutChannel, setOptOutChannel] = useState(null);
  const openChannels = SEND_CHANNELS.filter((channel) =>
    ['consented', 'no_consent'].includes(getConsentStatus(contact, channel)),
  );

  function confirmOptOut() {
    recordOptOut(contact, optOutChannel);
    setOptOutChannel(null);
  }

  return (
    <>
      <ListGroup>
        {openChannels.map((channel) => (
          <ListItem
            key={channel}
            icon="ban-outline"
            tone="neutral"
            title={text.optOut[channel]}
            onPress={() => setOptOutChannel(channel)}
          />
        ))}
        <ListItem
          icon="share-outline"
          tone="neutral"
          title={text.exportOne}
          onPress={exportAction.runAction}
        />
        <ListItem
          icon="trash-outline"
          tone="error"
          title={text.delete}
          trailing={null}
          onPress={() => deleteWithUndo([contact.id])}
        />
      </ListGroup>
      {optOutChannel && (
        <ConfirmSheet
          isDestructive
          title={text.optOut[optOutChannel]}
          message={text.optOutMessage}
          confirmLabel={text.optOutConfirm}
          onConfirm={confirmOptOut}
          onClose={() => setOptOutChannel(null)}
        />
      )}
    </>
  );
}
