import { useController, useWatch } from 'react-hook-form';
import { PROFILE } from '../../../functions/domain/profile/collections.js';
import { ROLE_TABLE } from '../../../functions/domain/roles/roleTable.js';
import { getCalendarDate } from '../../../functions/domain/time.js';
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
  const today = getCalendarDate(useNow(), useWatch({ control, name: 'time_zone' }));
  return (
    <>
      <RoleChoices value={role} onChange={onChange} />
      <FormTextField
        control={control}
        name="office"
        rules={requireText(text.officeRequired)}
        label={text.options[role].officeLabel}
        placeholder={text.officePlaceholder}
        maxLength={PROFILE.fields.office.maxSize}
        autoCapitalize="words"
      />
      <DateFields control={control} names={ROLE_TABLE[role].dateFields} today={today} />
      <AppText variant="caption" color="textSecondary">
        {strings.roles.datesOptional}
      </AppText>
    </>
  );
}
