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
  return (
    <Banner
      tone="primary"
      icon="time-outline"
      message={text.message(moves.length)}
      actionLabel={text.action}
      onAction={() => moveSteps(moves)}
    />
  );
}
