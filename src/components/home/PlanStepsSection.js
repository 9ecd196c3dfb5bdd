import { listWeekSteps } from '../../../functions/domain/plan/planSteps.js';
import Button from '../../design/Button.js';
import { usePlan } from '../../hooks/plan/usePlan.js';
import { useOpenLink } from '../../hooks/useOpenLink.js';
import { strings } from '../../i18n/strings.js';
import StepSections from '../plan/StepSections.js';

const text = strings.home;
const MAX_STEP_COUNT = 3;

/** `title` replaces the heading, which otherwise says whether the steps are due this week. */
export default function PlanStepsSection({ title }) {
  const { planId, currentSteps, today } = usePlan();
  const openLink = useOpenLink();
  const openSteps = currentSteps.filter(({ status }) => status === 'open');
  if (openSteps.length === 0) return null;
  const weekSteps = listWeekSteps(openSteps, today);
  const section =
    weekSteps.length > 0
      ? { title: title ?? text.weekSteps, steps: weekSteps.slice(0, MAX_STEP_COUNT) }
      : { title: title ?? text.nextSteps, steps: openSteps.slice(0, 1) };
  return (
    <>
      <StepSections sections={[{ id: 'steps', ...section }]} planId={planId} today={today} />
      <Button
        variant="text"
        isCompact
        label={text.seePlan(weekSteps.length - MAX_STEP_COUNT)}
        onPress={() => openLink({ name: 'plan' })}
      />
    </>
  );
}
