import { formatCalendarDate, formatCount, formatNumber } from '../../format.js';

const formatMonth = (month, style = 'month') => formatCalendarDate(`${month}-01`, style);

export const commitments = {
  title: 'Commitments',
  detailTitle: 'Commitment',
  statuses: {
    planned: 'Planned',
    in_progress: 'In progress',
    delivered: 'Delivered',
    not_achieved: 'Not achieved',
  },
  untracked: 'Positions without a status',
  statusHeading: 'Status',
  progress: (deliveredCount, totalCount) => `${deliveredCount} of ${totalCount} delivered`,
  progressLabel: 'Commitments delivered',
  showProgress: 'Show progress on my page',
  showProgressHint: 'From the next time you publish',
  emptyTitle: 'What did you promise?',
  emptyMessage:
    'List your commitments, then record each step you take, so residents can see the work.',
  add: 'Add a commitment',
  titleLabel: 'What will you get done?',
  titlePlaceholder: 'Reopen the library on Sundays',
  titleRequired: 'Say what you’ll get done.',
  limitReached: (maxCount) =>
    `Your page holds ${formatNumber(maxCount)} of these at most. Delete one first.`,
  untitled: 'Untitled',
  editWording: 'Edit wording',
  missingTitle: 'This commitment was deleted',
  actionCount: (count) => (count === 0 ? 'No actions yet' : formatCount(count, 'action')),
  actionsHeading: 'Actions that back it',
  noActions: 'Record a vote, a meeting or a visit that moved this forward.',
  linkActions: 'Choose from my actions',
  tellHeading: 'Tell residents',
  writeUpdate: 'Write a progress report',
  makeImage: 'Make an image',
  updateIdea: (title, statusName) => `Commitment: ${title}\nStatus: ${statusName}`,
  action: {
    record: 'Record an action',
    titleLabel: 'What did you do?',
    titleRequired: 'Say what you did.',
    textLabel: 'What came of it? (optional)',
    dateLabel: 'Date',
    commitmentLabel: 'Commitment it backs',
    noCommitment: 'None',
    hint: 'It goes on your public page when you next publish.',
    dismiss: 'Don’t record this event',
    saved: 'Action recorded',
  },
  monthly: {
    heading: 'Monthly update',
    action: (month) => `Draft your ${formatMonth(month)} update`,
    source: (actionCount) => `From ${formatCount(actionCount, 'action')} you recorded`,
    empty: 'Record an action this month, and one tap turns it into an update.',
    title: (month) => `${formatMonth(month, 'monthYear')} update`,
  },
};
