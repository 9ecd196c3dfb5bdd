import { useWatch } from 'react-hook-form';
import { SEND_CHANNELS } from '../../../../functions/domain/contacts/channels.js';
import { hasConsentColumn } from '../../../../functions/domain/contacts/columnRoles.js';
import AppText from '../../../design/AppText.js';
import FormField from '../../../design/FormField.js';
import FormTextField from '../../../design/FormTextField.js';
import ListSection from '../../../design/ListSection.js';
import ToggleItem from '../../../design/ToggleItem.js';
import { strings } from '../../../i18n/strings.js';
import { requireText } from '../../../utils/formRules.js';

const text = strings.contacts.importFile;
const MAX_WORDING_LENGTH = 200;

export default function ImportConsentFields({ control, columns }) {
  const consent = useWatch({ control, name: 'consent' });
  return (
    <>
      <ListSection title={text.consentHeading}>
        {SEND_CHANNELS.map((channel) => (
          <FormField
            key={channel}
            component={ToggleItem}
            control={control}
            name={`consent.${channel}`}
            title={text.consentStatements[channel]}
            subtitle={hasConsentColumn(columns, channel) && text.consentColumnHint}
          />
        ))}
      </ListSection>
      {consent.email || consent.sms ? (
        <FormTextField
          control={control}
          name="wording"
          label={text.consentWording}
          placeholder={text.consentWordingPlaceholder}
          maxLength={MAX_WORDING_LENGTH}
          rules={requireText(text.consentWordingRequired)}
        />
      ) : (
        <AppText variant="caption" color="textSecondary">
          {text.consentHint}
        </AppText>
      )}
    </>
  );
}
