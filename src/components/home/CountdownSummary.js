import { countProgress, listWeekSteps } from '../../../functions/domain/plan/planSteps.js';
import { usePlan } from '../../hooks/plan/usePlan.js';
import { useOpenLink } from '../../hooks/useOpenLink.js';
import { strings } from '../../i18n/strings.js';
import SummaryCard from './SummaryCard.js';

const text = strings.home.countdown;

function describeCountdown({ steps, today, dayCount }) {
  const subtitle = text.week(countProgress(listWeekSteps(steps, today)));
  if (dayCount === 0) return { icon: 'checkbox-outline', title: text.electionDay, subtitle };
  return { figure: dayCount, title: text.title(dayCount), subtitle };
}

function describeWrapUp({ steps }) {
  const progress = countProgress(steps.filter(({ phaseId }) => phaseId === 'after_vote'));
  return {
    icon: 'heart-outline',
    title: text.finishedTitle,
    subtitle: strings.plan.progress(progress),
  };
}

// While a result is awaited, ElectionResultPrompt takes this card's place.
const DESCRIBERS_BY_STAGE = {
  undated: () => ({
    icon: 'flag-outline',
    title: text.undatedTitle,
    subtitle: text.undatedSubtitle,
  }),
  running: describeCountdown,
  finished: describeWrapUp,
};

export default function CountdownSummary() {
  const plan = usePlan();
  const openLink = useOpenLink();
  const describeStage = DESCRIBERS_BY_STAGE[plan.stage];
  if (!describeStage) return null;
  return <SummaryCard {...describeStage(plan)} onPress={() => openLink({ name: 'plan' })} />;
}
