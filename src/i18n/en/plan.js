import { formatCalendarDate, formatCount } from '../format.js';
import { steps } from './plan/steps.js';
import { tips } from './plan/tips.js';

const formatDay = (date) => formatCalendarDate(date, 'short');

export const plan = {
  steps,
  tips,
  tipsHeading: 'How to do it',
  markDone: 'Mark as done',
  title: 'Campaign plan',
  sections: { week: 'This week', all: 'All steps', dates: 'Dates' },
  phases: {
    launch: 'Launch',
    build: 'Build',
    persuade: 'Persuade',
    get_out_the_vote: 'Get out the vote',
    after_vote: 'After the vote',
  },
  countdown: (dayCount) => {
    if (dayCount < 0) return 'Election day has passed';
    return dayCount === 0 ? 'It’s election day' : `${formatCount(dayCount, 'day')} to go`;
  },
  progress: ({ doneCount, totalCount }) =>
    `${doneCount} of ${formatCount(totalCount, 'step')} done`,
  currentPhase: (phaseName) => `Now: ${phaseName.toLowerCase()}`,
  phaseHeading: (phaseName, { doneCount, totalCount }) =>
    `${phaseName} · ${doneCount} of ${totalCount}`,
  undatedTitle: 'When is election day?',
  undatedMessage: 'Your plan counts back from it, whether it’s two weeks or two years away.',
  setElectionDay: 'Set election day',
  planComplete: 'Every step is done or skipped.',
  dueHeading: 'To do',
  doneHeading: 'Done',
  nextHeading: 'Coming up',
  datesHint:
    'Rules differ from place to place, so Rostrum never guesses a deadline. Get these from your election office, and leave out any that don’t apply.',
  due: (date, today) => {
    if (date === today) return 'Today';
    if (date < today) return `Was due ${formatDay(date)}`;
    const isThisYear = date.slice(0, 4) === today.slice(0, 4);
    return `By ${isThisYear ? formatDay(date) : formatCalendarDate(date)}`;
  },
  catchUp: {
    message: (stepCount) => `You’re ${formatCount(stepCount, 'step')} behind.`,
    action: 'Reschedule',
    done: (stepCount) => `${formatCount(stepCount, 'step')} moved to the days ahead`,
  },
  skipped: 'Skipped',
  doneCheckbox: (title) => `Done: ${title}`,
  addStep: 'Add a step',
  editStep: 'Edit step',
  skipStep: 'Skip this step',
  restoreStep: 'Put back in the plan',
  addToCalendar: 'Put on the calendar',
  openInCalendar: 'Open in the calendar',
  stepDone: 'Step done',
  stepSkipped: 'Step skipped',
  stepDeleted: 'Step deleted',
  stepSaved: (date) => `Step set for ${formatDay(date)}`,
  titleLabel: 'What needs doing?',
  titleRequired: 'Say what needs doing.',
  noteLabel: 'Note (optional)',
  dueDateLabel: 'Due',
};
