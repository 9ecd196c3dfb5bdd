import { ROLES } from '../../../functions/domain/profile/collections.js';
import ChoiceCard from '../../design/ChoiceCard.js';
import Column from '../../design/Column.js';
import { strings } from '../../i18n/strings.js';

const text = strings.onboarding.role;

export const ROLE_ICONS = {
  candidate: 'flag-outline',
  official: 'business-outline',
  both: 'git-compare-outline',
};

export default function RoleChoices({ value, onChange }) {
  return (
    <Column role="radiogroup" aria-label={text.title}>
      {ROLES.map((role) => (
        <ChoiceCard
          key={role}
          {...text.options[role]}
          icon={ROLE_ICONS[role]}
          isSelected={role === value}
          onPress={() => onChange(role)}
        />
      ))}
    </Column>
  );
}
