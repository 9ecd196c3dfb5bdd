import { useState } from 'react';
import { useSession } from '../../contexts/SessionContext.js';
import AppText from '../../design/AppText.js';
import Button from '../../design/Button.js';
import ChoiceCard from '../../design/ChoiceCard.js';
import Column from '../../design/Column.js';
import Screen from '../../design/Screen.js';
import { strings } from '../../i18n/strings.js';
import { seedSandbox } from '../../stores/trial/seedSandbox.js';

const text = strings.trial;
const TRIAL_ROLE_ICONS = { candidate: 'flag-outline', official: 'business-outline' };

export default function TrialRoleScreen() {
  const session = useSession();
  const [selectedRole, setSelectedRole] = useState('candidate');
  const startTrial = () => session.startTrial((workspace) => seedSandbox(workspace, selectedRole));
  return (
    <Screen footer={<Button label={text.start} onPress={startTrial} />}>
      <AppText variant="title">{text.title}</AppText>
      <AppText color="textSecondary">{text.subtitle}</AppText>
      <Column role="radiogroup" aria-label={text.title}>
        {Object.entries(TRIAL_ROLE_ICONS).map(([role, icon]) => (
          <ChoiceCard
            key={role}
            {...text.roles[role]}
            icon={icon}
            isSelected={role === selectedRole}
            onPress={() => setSelectedRole(role)}
          />
        ))}
      </Column>
    </Screen>
  );
}
