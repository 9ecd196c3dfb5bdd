import { isWrappingUp } from '../../../functions/domain/plan/currentPlan.js';
import { PLAN_COLLECTIONS } from '../../hooks/plan/usePlan.js';
import { useRoleState } from '../../hooks/roles/useRoleState.js';
import { strings } from '../../i18n/strings.js';
import CollectionBoundary from '../common/CollectionBoundary.js';
import PlanStepsSection from './PlanStepsSection.js';

/** Keeps the after-vote steps on Home for a user whose result left them no campaign scope. */
export default function WrapUpSection() {
  if (!isWrappingUp(useRoleState())) return null;
  return (
    <CollectionBoundary collections={PLAN_COLLECTIONS}>
      <PlanStepsSection title={strings.home.countdown.finishedTitle} />
    </CollectionBoundary>
  );
}
