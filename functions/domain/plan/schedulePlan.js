// Spreads the built-in steps over the days from the plan's start to election day.

import { sortBy } from 'es-toolkit/array';
import { clamp, range } from 'es-toolkit/math';
import { addCalendarDays, countDaysBetween } from '../time.js';
import { CHECK_IN_TEMPLATE, STEP_TEMPLATES } from './stepTemplates.js';

// A phase takes `share` of the runway, up to `maxDayCount`. The build phase takes the remainder.
const PHASE_SIZES = {
  launch: { share: 0.2, maxDayCount: 21 },
  persuade: { share: 0.35, maxDayCount: 120 },
  get_out_the_vote: { share: 0.25, maxDayCount: 14 },
};
const AFTER_VOTE_DAY_COUNT = 9;
const CHECK_IN_INTERVAL_DAYS = 30;
const MIN_DAY_COUNT_FOR_CHECK_INS = 120;

/** Returns `[{ id, startDate, endDate }]`. A phase starts on the day its predecessor ends. */
export function schedulePhases(plan, electionDate) {
  const runwayDayCount = Math.max(0, countDaysBetween(plan.start_date, electionDate));
  const countDays = ({ share, maxDayCount }) =>
    Math.min(maxDayCount, Math.floor(runwayDayCount * share));
  // Offsets are days relative to election day.
  const buildPhase = (id, startOffset, endOffset) => ({
    id,
    startDate: addCalendarDays(electionDate, startOffset),
    endDate: addCalendarDays(electionDate, endOffset),
  });
  const launchOffset = -runwayDayCount;
  const buildOffset = launchOffset + countDays(PHASE_SIZES.launch);
  const turnoutOffset = -countDays(PHASE_SIZES.get_out_the_vote);
  const persuadeOffset = turnoutOffset - countDays(PHASE_SIZES.persuade);
  const openingPhases = plan.is_runoff
    ? [buildPhase('persuade', launchOffset, turnoutOffset)]
    : [
        buildPhase('launch', launchOffset, buildOffset),
        buildPhase('build', buildOffset, persuadeOffset),
        buildPhase('persuade', persuadeOffset, turnoutOffset),
      ];
  return [
    ...openingPhases,
    buildPhase('get_out_the_vote', turnoutOffset, 0),
    buildPhase('after_vote', 0, AFTER_VOTE_DAY_COUNT),
  ];
}

export function findPhaseId(phases, date) {
  return (phases.find(({ endDate }) => date <= endDate) ?? phases.at(-1)).id;
}

function listTemplates(phase) {
  return Object.entries(STEP_TEMPLATES[phase.id]).map(([id, template]) => ({ id, ...template }));
}

/** Spaces `templates` evenly; the last is due on the phase's last day. */
function distributeSteps(templates, { id, startDate, endDate }) {
  const dayCount = countDaysBetween(startDate, endDate);
  return templates.map((template, index) => ({
    key: template.id,
    template,
    phaseId: id,
    dueDate: addCalendarDays(startDate, Math.floor((dayCount * (index + 1)) / templates.length)),
  }));
}

function scheduleCheckIns({ id, startDate, endDate }) {
  const dayCount = countDaysBetween(startDate, endDate);
  if (id !== 'build' || dayCount < MIN_DAY_COUNT_FOR_CHECK_INS) return [];
  return range(CHECK_IN_INTERVAL_DAYS, dayCount, CHECK_IN_INTERVAL_DAYS).map((offset) => {
    const dueDate = addCalendarDays(startDate, offset);
    return {
      key: `${CHECK_IN_TEMPLATE.id}-${dueDate}`,
      template: CHECK_IN_TEMPLATE,
      phaseId: id,
      dueDate,
    };
  });
}

/** Returns no step for a date that had passed when the plan began. */
function scheduleKeyDateStep(template, { plan, phases, electionDate }) {
  const { startDate } = phases[0];
  const { name, leadDayCount } = template.keyDate;
  const keyDateOffset = countDaysBetween(startDate, plan[name]);
  if (keyDateOffset < 0) return [];
  const offset = clamp(keyDateOffset - leadDayCount, 0, countDaysBetween(startDate, electionDate));
  const dueDate = addCalendarDays(startDate, offset);
  return [{ key: template.id, template, phaseId: findPhaseId(phases, dueDate), dueDate }];
}

/** Returns `[{ key, template, phaseId, dueDate }]` by due date and then by phase. */
export function scheduleSteps(plan, electionDate) {
  const phases = schedulePhases(plan, electionDate);
  const hasKeyDate = ({ keyDate }) => Boolean(keyDate && plan[keyDate.name]);
  const isDistributed = (template) => !hasKeyDate(template) && !template.keyDate?.isRequired;
  const steps = phases.flatMap((phase) => [
    ...distributeSteps(listTemplates(phase).filter(isDistributed), phase),
    ...scheduleCheckIns(phase),
    ...listTemplates(phase)
      .filter(hasKeyDate)
      .flatMap((template) => scheduleKeyDateStep(template, { plan, phases, electionDate })),
  ]);
  const getPhaseIndex = ({ phaseId }) => phases.findIndex(({ id }) => id === phaseId);
  return sortBy(steps, ['dueDate', getPhaseIndex]);
}
