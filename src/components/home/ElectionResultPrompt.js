import { PLANS } from '../../../functions/domain/plan/collections.js';
import { getPlanStage } from '../../../functions/domain/plan/currentPlan.js';
import { ELECTION_RESULTS } from '../../../functions/domain/roles/lifeEvents.js';
import AppText from '../../design/AppText.js';
import Card from '../../design/Card.js';
import { useRoleState } from '../../hooks/roles/useRoleState.js';
import { useCollectionStatus } from '../../hooks/useRecords.js';
import { strings } from '../../i18n/strings.js';
import LifeEventList from '../roles/LifeEventList.js';

/** Asks what happened, from the day after a vote until the user answers. */
export default function ElectionResultPrompt() {
  const isReady = useCollectionStatus(PLANS) === 'ready';
  const stage = getPlanStage(useRoleState());
  if (!isReady || stage !== 'awaiting_result') return null;
  return (
    <Card variant="primary">
      <AppText role="heading" variant="heading" color="onPrimary">
        {strings.roles.resultQuestion}
      </AppText>
      <LifeEventList types={ELECTION_RESULTS} />
      <AppText variant="caption" color="onPrimary">
        {strings.roles.resultHint}
      </AppText>
    </Card>
  );
}
