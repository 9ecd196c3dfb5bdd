import { useController } from 'react-hook-form';
import { PROFILE, ROLES } from '../../../functions/domain/profile/collections.js';
import ChoiceCard from '../../design/ChoiceCard.js';
import Column from '../../design/Column.js';
import FormTextField from '../../design/FormTextField.js';
import { strings } from '../../i18n/strings.js';
import { requireText } from '../../utils/formRules.js';

const text = strings.onboarding.role;
const ROLE_ICONS = {
  candidate: 'flag-outline',
  official: 'business-outline',
  both: 'git-compare-outline',
};

export default function RoleFields({ control }) {
  const { value: selectedRole, onChange } = useController({ control, name: 'role' }).field;
  return (
    <>
      <Column role="radiogroup" aria-label={text.title}>
        {ROLES.map((role) => (
          <ChoiceCard
            key={role}
            {...text.options[role]}
            icon={ROLE_ICONS[role]}
            isSelected={role === selectedRole}
            onPress={() => onChange(role)}
          />
        ))}
      </Column>
      <FormTextField
        control={control}
        name="office"
        rules={requireText(text.officeRequired)}
        label={text.options[selectedRole].officeLabel}
        placeholder={text.officePlaceholder}
        maxLength={PROFILE.fields.office.maxSize}
        autoCapitalize="words"
      />
    </>
  );
}
