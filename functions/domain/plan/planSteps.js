import { sortBy } from 'es-toolkit/array';
import { countDaysBetween } from '../time.js';
import { findPhaseId, schedulePhases, scheduleSteps } from './schedulePlan.js';
import { PHASES } from './stepTemplates.js';

const WEEK_DAY_COUNT = 7;

export const getStepId = (planId, stepKey) => `${planId}-${stepKey}`;

/**
 * Merges the schedule, the user's stored `stepRecords` and the completion `facts`. Returns
 * `[{ id, templateId, phaseId, dueDate, status, target }]` by due date. The user's own steps have
 * a `title` and a `note` in place of `templateId` and `target`.
 */
export function listPlanSteps({ plan, electionDate, stepRecords, facts }) {
  const phases = schedulePhases(plan, electionDate);
  const builtInSteps = scheduleSteps(plan, electionDate).map(
    ({ key, template, phaseId, dueDate }) => {
      const id = getStepId(plan.id, key);
      const record = stepRecords.find((candidate) => candidate.id === id);
      const movedDate = record?.due_date;
      const isDoneByData = template.isDone?.(facts, movedDate ?? dueDate) ?? false;
      return {
        id,
        templateId: template.id,
        target: template.target,
        phaseId: movedDate ? findPhaseId(phases, movedDate) : phaseId,
        dueDate: movedDate ?? dueDate,
        hasKeyDate: Boolean(template.keyDate && plan[template.keyDate.name]),
        isDoneByData,
        status: record?.status ?? (isDoneByData ? 'done' : 'open'),
      };
    },
  );
  // An own step from an earlier round carries over when it is due in this one.
  const ownSteps = stepRecords
    .filter(({ template_id }) => template_id === null)
    .filter(({ plan_id, due_date }) => plan_id === plan.id || due_date >= plan.start_date)
    .map(({ id, title, note, due_date, status }) => ({
      id,
      templateId: null,
      title,
      note,
      phaseId: findPhaseId(phases, due_date),
      dueDate: due_date,
      status: status ?? 'open',
    }));
  return sortBy([...builtInSteps, ...ownSteps], ['dueDate']);
}

/** Returns the open steps that are overdue or due within a week, and the done steps due near today. */
export function listWeekSteps(steps, today) {
  return steps.filter(({ status, dueDate }) => {
    const dayCount = countDaysBetween(today, dueDate);
    if (status === 'open') return dayCount < WEEK_DAY_COUNT;
    return status === 'done' && Math.abs(dayCount) < WEEK_DAY_COUNT;
  });
}

/** Returns the non-empty `{ id, steps }` phases, in order. */
export function groupStepsByPhase(steps) {
  const phases = PHASES.map((id) => ({ id, steps: steps.filter(({ phaseId }) => phaseId === id) }));
  return phases.filter((phase) => phase.steps.length > 0);
}

/** Skipped steps count neither as done nor towards the total. */
export function countProgress(steps) {
  return {
    doneCount: steps.filter(({ status }) => status === 'done').length,
    totalCount: steps.filter(({ status }) => status !== 'skipped').length,
  };
}
