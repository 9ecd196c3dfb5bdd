import { range } from 'es-toolkit/math';
import { HEALTH_SNAPSHOTS } from '../../../functions/domain/health/collections.js';
import { computeHealthScores } from '../../../functions/domain/health/computeHealthScores.js';
import { TREND_DAY_COUNT } from '../../../functions/domain/health/healthTrend.js';
import { PLAN_STEPS, PLANS } from '../../../functions/domain/plan/collections.js';
import { getPlanId } from '../../../functions/domain/plan/currentPlan.js';
import { getStepId } from '../../../functions/domain/plan/planSteps.js';
import { scheduleSteps } from '../../../functions/domain/plan/schedulePlan.js';
import { addCalendarDays, getCalendarDate } from '../../../functions/domain/time.js';

const PLAN_AGE_DAYS = 90;
const OWN_STEPS = [
  { id: 'sample-step-signs', title: 'Pick up the yard signs', dayOffset: -2, status: 'done' },
  { id: 'sample-step-room', title: 'Book the library room', dayOffset: -4, status: 'done' },
  {
    id: 'sample-step-questionnaire',
    title: 'Return the Courier’s questionnaire',
    note: 'It runs in their voter guide.',
    dayOffset: 2,
  },
];

function buildPlanSamples(electionDate, today) {
  const plan = {
    id: getPlanId(1),
    start_date: addCalendarDays(today, -PLAN_AGE_DAYS),
    filing_date: addCalendarDays(electionDate, -90),
    registration_date: addCalendarDays(electionDate, -29),
    early_voting_date: addCalendarDays(electionDate, -17),
  };
  const doneSteps = scheduleSteps(plan, electionDate)
    .filter(({ dueDate }) => dueDate < today)
    .map(({ key, template }) => ({
      id: getStepId(plan.id, key),
      template_id: template.id,
      status: 'done',
    }));
  const ownSteps = OWN_STEPS.map(({ dayOffset, ...step }) => ({
    ...step,
    due_date: addCalendarDays(today, dayOffset),
  }));
  const steps = [...doneSteps, ...ownSteps].map((step) => ({ ...step, plan_id: plan.id }));
  return [
    { collection: PLANS, records: [plan] },
    { collection: PLAN_STEPS, records: steps },
  ];
}

function buildSnapshot(today, dayIndex) {
  const date = addCalendarDays(today, dayIndex - TREND_DAY_COUNT);
  const health = computeHealthScores({
    positionCount: 3,
    isPagePublished: true,
    consentedContactCount: 40 + 5 * dayIndex,
    recentPostCount: dayIndex < 12 ? 2 : 3,
    upcomingEventCount: dayIndex < 22 ? 3 : 4,
    openedArticleCount: 4 + (Math.floor(dayIndex / 5) % 2),
  });
  return { id: date, ...health, computed_at: `${date}T12:00:00.000Z` };
}

export function buildAudienceSamples({ profile, now }) {
  const today = getCalendarDate(now, profile.time_zone);
  const snapshots = range(TREND_DAY_COUNT).map((dayIndex) => buildSnapshot(today, dayIndex));
  return [
    { collection: HEALTH_SNAPSHOTS, records: snapshots },
    ...(profile.election_date ? buildPlanSamples(profile.election_date, today) : []),
  ];
}
