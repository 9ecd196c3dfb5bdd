import { DRAFTS } from '../../../functions/domain/drafts/collections.js';
import { listFirstSteps } from '../../../functions/domain/plan/listFirstSteps.js';
import Button from '../../design/Button.js';
import ListItem from '../../design/ListItem.js';
import ListSection from '../../design/ListSection.js';
import { usePageContent } from '../../hooks/home/usePageContent.js';
import { useDeviceValue } from '../../hooks/useDeviceValue.js';
import { useOpenLink } from '../../hooks/useOpenLink.js';
import { useProfile } from '../../hooks/useProfile.js';
import { useRecords } from '../../hooks/useRecords.js';
import { useScope } from '../../hooks/useScope.js';
import { strings } from '../../i18n/strings.js';

const text = strings.home.firstSteps;
const STEP_ICONS = {
  bio: 'person-outline',
  positions: 'megaphone-outline',
  commitments: 'checkmark-done-outline',
  page: 'globe-outline',
  post: 'create-outline',
};

/** Renders nothing for a user with an election day, whose plan holds the same steps. */
export default function FirstStepsSection() {
  const { election_date } = useProfile();
  const openLink = useOpenLink();
  const [isHidden, setIsHidden] = useDeviceValue('are_first_steps_hidden', false);
  const steps = listFirstSteps({
    scope: useScope().scope,
    page: usePageContent(),
    drafts: useRecords(DRAFTS),
  });
  const openSteps = steps.filter(({ isDone }) => !isDone);
  if (election_date || isHidden || openSteps.length === 0) return null;
  return (
    <>
      <ListSection title={text.heading(steps.length - openSteps.length, steps.length)}>
        {openSteps.map(({ id, linkName }) => (
          <ListItem
            key={id}
            icon={STEP_ICONS[id]}
            {...text.steps[id]}
            onPress={() => openLink({ name: linkName })}
          />
        ))}
      </ListSection>
      <Button variant="text" isCompact label={text.hide} onPress={() => setIsHidden(true)} />
    </>
  );
}
