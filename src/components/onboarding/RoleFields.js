import { useController, useWatch } from 'react-hook-form';
import { PROFILE } from '../../../functions/domain/profile/collections.js';
import { ROLE_TABLE } from '../../../functions/domain/roles/roleTable.js';
import {
  countDaysBetween,
  getCalendarDate,
  isValidTimeZone,
} from '../../../functions/domain/time.js';
import AppText from '../../design/AppText.js';
import FormTextField from '../../design/FormTextField.js';
import { useNow } from '../../hooks/useNow.js';
import { strings } from '../../i18n/strings.js';
import { requireText } from '../../utils/formRules.js';
import DateFields from '../roles/DateFields.js';
import RoleChoices from '../roles/RoleChoices.js';

const text = strings.onboarding.role;

export default function RoleFields({ control }) {
  const { value: role, onChange } = useController({ control, name: 'role' }).field;
  const values = useWatch({ control });
  const { scopes, dateFields } = ROLE_TABLE[role];
  const timeZone = isValidTimeZone(values.time_zone) ? values.time_zone : 'UTC';
  const today = getCalendarDate(useNow(), timeZone);
  const electionDate = dateFields.includes('election_date') ? values.election_date : null;
  const dayCount = electionDate ? countDaysBetween(today, electionDate) : 0;
  return (
    <>
      <RoleChoices value={role} onChange={onChange} />
      <FormTextField
        control={control}
        name="office"
        rules={requireText(text.officeRequired)}
        label={text.options[role].officeLabel}
        placeholder={strings.onboarding.getLocalExamples(values).offices[scopes.at(-1)]}
        maxLength={PROFILE.fields.office.maxSize}
        autoCapitalize="words"
      />
      <DateFields control={control} names={dateFields} today={today} />
      <AppText variant="caption" color="textSecondary">
        {dayCount > 0 ? text.planPreview(dayCount) : strings.roles.datesOptional}
      </AppText>
    </>
  );
}
