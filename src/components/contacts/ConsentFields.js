import { useWatch } from 'react-hook-form';
import { CHANNEL_FIELDS, SEND_CHANNELS } from '../../../functions/domain/contacts/channels.js';
import { isBlank } from '../../../functions/domain/text.js';
import FormField from '../../design/FormField.js';
import ListItem from '../../design/ListItem.js';
import ListSection from '../../design/ListSection.js';
import ToggleItem from '../../design/ToggleItem.js';
import { formatInstant } from '../../i18n/format.js';
import { strings } from '../../i18n/strings.js';
import ConsentSourceField from './ConsentSourceField.js';

const text = strings.contacts.form;

function describeRecord(record) {
  if (!record) return null;
  return [
    text.consentSources[record.source] ?? record.source,
    formatInstant(record.at, 'long'),
    record.wording,
  ]
    .filter(Boolean)
    .join(' · ');
}

/** `contact` is the stored contact, or null for a new one. */
export default function ConsentFields({ control, contact }) {
  const values = useWatch({ control });
  const isGranting = Object.values(CHANNEL_FIELDS).some(
    ({ consent }) => values[consent] && !contact?.[consent],
  );

  function renderChannel(channel) {
    const { address, consent, consentRecord, optOut } = CHANNEL_FIELDS[channel];
    if (contact?.[optOut]) {
      return (
        <ListItem
          key={channel}
          icon="ban"
          tone="neutral"
          title={text.unsubscribed[channel]}
          subtitle={text.resubscribeHints[channel]}
        />
      );
    }
    const lacksAddress = isBlank(values[address]);
    return (
      <FormField
        key={channel}
        component={ToggleItem}
        control={control}
        name={consent}
        title={text.consent[channel]}
        subtitle={
          lacksAddress
            ? text.consentNeedsAddress[channel]
            : describeRecord(contact?.[consentRecord])
        }
        isDisabled={lacksAddress}
      />
    );
  }

  return (
    <>
      <ListSection title={text.consentHeading}>{SEND_CHANNELS.map(renderChannel)}</ListSection>
      {isGranting && (
        <FormField component={ConsentSourceField} control={control} name="consent_source" />
      )}
    </>
  );
}
