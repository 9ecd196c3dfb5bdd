import { scheduleCatchUp } from '../../../functions/domain/plan/scheduleCatchUp.js';
import Banner from '../../design/Banner.js';
import { useStepChanges } from '../../hooks/plan/useStepChanges.js';
import { strings } from '../../i18n/strings.js';

const text = strings.plan.catchUp;

/** Offers new due dates to a user who has fallen behind. `plan` is from usePlan. */
export default function CatchUpBanner({ plan }) {
  const { moveSteps } = useStepChanges(plan.planId);
  const moves = plan.stage === 'running' ? scheduleCatchUp(plan) : [];
  if (moves.length === 0) return null;
  const overdueCount = moves.filter(({ step }) => step.dueDate < plan.today).length;
  return (
    <Banner
      tone="primary"
      icon="time-outline"
      message={text.message(overdueCount)}
      actionLabel={text.action}
      onAction={() => moveSteps(moves)}
    />
  );
}
