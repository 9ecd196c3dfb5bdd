import { MANUAL_CONSENT_SOURCES } from '../../../functions/domain/contacts/consent.js';
import SelectField from '../../design/SelectField.js';
import { strings } from '../../i18n/strings.js';

const text = strings.contacts.form;
const OPTIONS = MANUAL_CONSENT_SOURCES.map((value) => ({
  value,
  label: text.consentSources[value],
}));

export default function ConsentSourceField(props) {
  return <SelectField label={text.consentSource} options={OPTIONS} {...props} />;
}
