import { useState } from 'react';
import { PLAN_DATE_FIELDS } from '../../../functions/domain/plan/collections.js';
import {
  countProgress,
  groupStepsByPhase,
  listWeekSteps,
} from '../../../functions/domain/plan/planSteps.js';
import CollectionBoundary from '../../components/common/CollectionBoundary.js';
import ConnectionBanner from '../../components/common/ConnectionBanner.js';
import ElectionResultPrompt from '../../components/home/ElectionResultPrompt.js';
import CatchUpBanner from '../../components/plan/CatchUpBanner.js';
import OwnStepSheet from '../../components/plan/OwnStepSheet.js';
import PlanOverview from '../../components/plan/PlanOverview.js';
import StepSections from '../../components/plan/StepSections.js';
import DateList from '../../components/roles/DateList.js';
import DatesSheet from '../../components/roles/DatesSheet.js';
import Banner from '../../design/Banner.js';
import IconButton from '../../design/IconButton.js';
import Screen from '../../design/Screen.js';
import SegmentedControl from '../../design/SegmentedControl.js';
import StatusView from '../../design/StatusView.js';
import { PLAN_COLLECTIONS, usePlan } from '../../hooks/plan/usePlan.js';
import { strings } from '../../i18n/strings.js';

const text = strings.plan;
const SECTION_OPTIONS = Object.entries(text.sections).map(([value, label]) => ({ value, label }));
const UPCOMING_STEP_COUNT = 3;

function buildWeekSections({ currentSteps, today }) {
  const weekSteps = listWeekSteps(currentSteps, today);
  const laterSteps = currentSteps.filter(
    (step) => step.status === 'open' && !weekSteps.includes(step),
  );
  return [
    {
      id: 'due',
      title: text.dueHeading,
      steps: weekSteps.filter(({ status }) => status === 'open'),
    },
    {
      id: 'done',
      title: text.doneHeading,
      steps: weekSteps.filter(({ status }) => status === 'done'),
    },
    { id: 'next', title: text.nextHeading, steps: laterSteps.slice(0, UPCOMING_STEP_COUNT) },
  ];
}

function buildPhaseSections({ steps }) {
  return groupStepsByPhase(steps).map((phase) => ({
    ...phase,
    title: text.phaseHeading(text.phases[phase.id], countProgress(phase.steps)),
  }));
}

function UndatedPlan() {
  const [isEditing, setIsEditing] = useState(false);
  return (
    <Screen title={text.title}>
      <StatusView
        icon="flag-outline"
        title={text.undatedTitle}
        message={text.undatedMessage}
        actionLabel={text.setElectionDay}
        onAction={() => setIsEditing(true)}
      />
      {isEditing && (
        <DatesSheet
          names={['election_date']}
          hint={text.undatedMessage}
          onClose={() => setIsEditing(false)}
        />
      )}
    </Screen>
  );
}

function Plan({ initialSection }) {
  const plan = usePlan();
  const [section, setSection] = useState(initialSection);
  const [isAdding, setIsAdding] = useState(false);
  const { planId, today, currentSteps } = plan;
  if (!plan.electionDate) return <UndatedPlan />;
  const isComplete = currentSteps.every(({ status }) => status !== 'open');
  const newStep = { templateId: null, title: '', note: '', dueDate: today };

  return (
    <Screen
      title={text.title}
      scrollKey={section}
      trailing={
        <IconButton isFilled icon="add" label={text.addStep} onPress={() => setIsAdding(true)} />
      }
      toolbar={<SegmentedControl options={SECTION_OPTIONS} value={section} onChange={setSection} />}
    >
      <ConnectionBanner />
      <ElectionResultPrompt />
      {section !== 'dates' && (
        <>
          <PlanOverview {...plan} />
          <CatchUpBanner plan={plan} />
        </>
      )}
      {isComplete && <Banner tone="primary" icon="checkmark-circle" message={text.planComplete} />}
      {section === 'week' && (
        <StepSections sections={buildWeekSections(plan)} planId={planId} today={today} />
      )}
      {section === 'all' && (
        <StepSections sections={buildPhaseSections(plan)} planId={planId} today={today} />
      )}
      {section === 'dates' && (
        <>
          <DateList names={PLAN_DATE_FIELDS} hint={text.datesHint} />
          <Banner tone="neutral" message={text.datesHint} />
        </>
      )}
      {isAdding && (
        <OwnStepSheet step={newStep} planId={planId} onClose={() => setIsAdding(false)} />
      )}
    </Screen>
  );
}

export default function PlanScreen({ route }) {
  return (
    <CollectionBoundary collections={PLAN_COLLECTIONS} screenTitle={text.title}>
      <Plan initialSection={route.params?.section ?? 'week'} />
    </CollectionBoundary>
  );
}
