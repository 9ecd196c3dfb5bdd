import { useWatch } from 'react-hook-form';
import { PROFILE } from '../../../functions/domain/profile/collections.js';
import { isValidTimeZone } from '../../../functions/domain/time.js';
import {
  getCountryOptions,
  getLanguageOptions,
  getTimeZoneOptions,
} from '../../data/localeOptions.js';
import FormField from '../../design/FormField.js';
import FormTextField from '../../design/FormTextField.js';
import SelectField from '../../design/SelectField.js';
import { strings } from '../../i18n/strings.js';
import { requireText } from '../../utils/formRules.js';

const text = strings.onboarding.identity;

export default function IdentityFields({ control }) {
  const [country, language, timeZone] = useWatch({
    control,
    name: ['country', 'language', 'time_zone'],
  });
  const selectFields = [
    { name: 'country', label: text.countryLabel, options: getCountryOptions() },
    { name: 'language', label: text.languageLabel, options: getLanguageOptions() },
    {
      name: 'time_zone',
      label: text.timeZoneLabel,
      options: getTimeZoneOptions(country, timeZone),
      // Hermes takes time zones from the operating system, and an old one lacks the newer names.
      rules: { validate: (value) => isValidTimeZone(value) || text.timeZoneUnknown },
    },
  ];
  return (
    <>
      <FormTextField
        control={control}
        name="display_name"
        rules={requireText(text.nameRequired)}
        label={text.nameLabel}
        placeholder={text.namePlaceholder}
        maxLength={PROFILE.fields.display_name.maxSize}
        autoComplete="name"
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="region"
        rules={requireText(text.regionRequired)}
        label={text.regionLabel}
        placeholder={strings.onboarding.getLocalExamples({ country, language }).region}
        maxLength={PROFILE.fields.region.maxSize}
        autoCapitalize="words"
      />
      {selectFields.map((props) => (
        <FormField key={props.name} component={SelectField} control={control} {...props} />
      ))}
    </>
  );
}
