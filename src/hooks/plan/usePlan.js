import { useMemo } from 'react';
import { BRAND_KIT } from '../../../functions/domain/brand/collections.js';
import { EVENTS } from '../../../functions/domain/calendar/collections.js';
import { CAMPAIGNS } from '../../../functions/domain/campaigns/collections.js';
import { DESIGNS } from '../../../functions/domain/designs/collections.js';
import { DRAFTS } from '../../../functions/domain/drafts/collections.js';
import { ARTICLES } from '../../../functions/domain/news/collections.js';
import { PUBLIC_PAGE } from '../../../functions/domain/page/collections.js';
import { collectPlanFacts } from '../../../functions/domain/plan/collectPlanFacts.js';
import { PLAN_STEPS, PLANS } from '../../../functions/domain/plan/collections.js';
import { getPlanStage } from '../../../functions/domain/plan/currentPlan.js';
import { listPlanSteps } from '../../../functions/domain/plan/planSteps.js';
import { findPhaseId, schedulePhases } from '../../../functions/domain/plan/schedulePlan.js';
import { countDaysBetween } from '../../../functions/domain/time.js';
import { STYLE_SAMPLES } from '../../../functions/domain/voice/collections.js';
import { strings } from '../../i18n/strings.js';
import { useConsentedContactCount } from '../contacts/useConsentedContactCount.js';
import { useRoleState } from '../roles/useRoleState.js';
import { useRecords } from '../useRecords.js';

export const PLAN_COLLECTIONS = [
  PLANS,
  PLAN_STEPS,
  PUBLIC_PAGE,
  BRAND_KIT,
  STYLE_SAMPLES,
  DRAFTS,
  DESIGNS,
  EVENTS,
  CAMPAIGNS,
  ARTICLES,
];

function usePlanFacts({ plan, page, now }) {
  const brandKits = useRecords(BRAND_KIT);
  const samples = useRecords(STYLE_SAMPLES);
  const drafts = useRecords(DRAFTS);
  const designs = useRecords(DESIGNS);
  const events = useRecords(EVENTS);
  const campaigns = useRecords(CAMPAIGNS);
  const articles = useRecords(ARTICLES);
  const contactCount = useConsentedContactCount();
  return useMemo(() => {
    const records = { brandKits, samples, drafts, designs, events, campaigns, articles };
    return collectPlanFacts({ plan, page, contactCount, now, ...records });
  }, [
    plan,
    page,
    brandKits,
    samples,
    drafts,
    designs,
    events,
    campaigns,
    articles,
    contactCount,
    now,
  ]);
}

function addStepText(step) {
  if (step.templateId === null) return step;
  const { title, reason } = strings.plan.steps[step.templateId];
  return { ...step, title, note: reason };
}

/** Returns the current round. In the 'undated' `stage` it has no steps, `phaseId` or `dayCount`. */
export function usePlan() {
  const state = useRoleState();
  const { plan, today } = state;
  const electionDate = state.profile.election_date;
  const stepRecords = useRecords(PLAN_STEPS);
  const facts = usePlanFacts(state);
  const steps = useMemo(
    () =>
      electionDate
        ? listPlanSteps({ plan, electionDate, stepRecords, facts }).map(addStepText)
        : [],
    [plan, electionDate, stepRecords, facts],
  );
  const isVoteOver = plan.result !== null || today > electionDate;
  return {
    planId: plan.id,
    stage: getPlanStage(state),
    electionDate,
    today,
    steps,
    // Once the vote is over, the earlier steps can no longer help.
    currentSteps: isVoteOver ? steps.filter((step) => step.phaseId === 'after_vote') : steps,
    phaseId: electionDate && findPhaseId(schedulePhases(plan, electionDate), today),
    dayCount: electionDate && countDaysBetween(today, electionDate),
  };
}
