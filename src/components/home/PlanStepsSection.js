import { partition } from 'es-toolkit/array';
import { listWeekSteps } from '../../../functions/domain/plan/planSteps.js';
import Button from '../../design/Button.js';
import { usePlan } from '../../hooks/plan/usePlan.js';
import { useOpenLink } from '../../hooks/useOpenLink.js';
import { strings } from '../../i18n/strings.js';
import CatchUpBanner from '../plan/CatchUpBanner.js';
import StepSections from '../plan/StepSections.js';

const text = strings.home;
const MAX_STEP_COUNT = 3;

export default function PlanStepsSection({ title = text.weekSteps }) {
  const plan = usePlan();
  const { planId, currentSteps, today } = plan;
  const openLink = useOpenLink();
  const openSteps = currentSteps.filter(({ status }) => status === 'open');
  if (openSteps.length === 0) return null;
  const weekSteps = listWeekSteps(openSteps, today);
  // Steps are in order of due date, so this week's come first.
  const [dueSteps, laterSteps] = partition(openSteps.slice(0, MAX_STEP_COUNT), (step) =>
    weekSteps.includes(step),
  );
  const sections = [
    { id: 'week', title, steps: dueSteps },
    { id: 'later', title: text.nextSteps, steps: laterSteps },
  ];
  return (
    <>
      <CatchUpBanner plan={plan} />
      <StepSections sections={sections} planId={planId} today={today} />
      <Button
        variant="text"
        isCompact
        label={text.seePlan(weekSteps.length - MAX_STEP_COUNT)}
        onPress={() => openLink({ name: 'plan' })}
      />
    </>
  );
}
