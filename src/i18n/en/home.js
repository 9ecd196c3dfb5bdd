import { formatCount, formatNumber } from '../format.js';
import { commitments } from './home/commitments.js';

export const home = {
  commitments,
  greeting: (hour, name) => {
    if (hour < 12) return `Good morning, ${name}`;
    return hour < 18 ? `Good afternoon, ${name}` : `Good evening, ${name}`;
  },
  settings: 'Settings',
  credits: 'AI credits',
  creditsUsed: (used, limit) => `${formatNumber(used)} / ${formatNumber(limit)} used`,
  quickActions: { new_post: 'New post', new_design: 'New design', new_campaign: 'New campaign' },
  countdown: {
    title: (dayCount) => (dayCount === 1 ? 'day to election day' : 'days to election day'),
    electionDay: 'It’s election day',
    week: ({ doneCount, totalCount }) =>
      totalCount === 0
        ? 'Nothing is due this week'
        : `${doneCount} of ${formatCount(totalCount, 'step')} done this week`,
    undatedTitle: 'Set your election day',
    undatedSubtitle: 'Get a step-by-step plan that counts back from it',
    finishedTitle: 'Wrap up your campaign',
  },
  progress: {
    title: 'commitments delivered',
    openCounts: ({ in_progress, planned }) => `${in_progress} in progress · ${planned} planned`,
    emptyTitle: 'Track your commitments',
    emptySubtitle: 'Show residents what you promised and what’s done',
  },
  today: {
    heading: 'Today',
    openMessages: {
      campaign: (count) => `${formatCount(count, 'message needs', 'messages need')} a reply`,
      official: (count) => `${formatCount(count, 'resident is', 'residents are')} waiting`,
    },
    oldestMessage: (dayCount) =>
      `Oldest message: ${dayCount < 1 ? 'under a day' : formatCount(dayCount, 'day')}`,
    followUp: (sender) => `Follow up with ${sender}`,
    moreFollowUps: (count) => `${formatCount(count, 'more follow-up')} due`,
    signUps: (count) => `${formatCount(count, 'person', 'people')} signed up on your page`,
    signUpsHint: 'See your contacts',
    allDay: 'All day',
    underWay: 'Under way',
    tomorrow: (time) => `Tomorrow · ${time}`,
    draftReady: (kindName) => `your ${kindName.toLowerCase()} is ready`,
    keyDate: (dayCount) => (dayCount === 0 ? 'Today' : `In ${formatCount(dayCount, 'day')}`),
    recordAction: 'Record what you did',
    termEnded: 'Your term has ended',
    termEndedHint: 'Set new dates, or run again',
    runAgain: 'Thinking of running again?',
    runAgainHint: 'Your page and supporters are still here',
  },
  firstSteps: {
    heading: (doneCount, totalCount) => `Get started · ${doneCount} of ${totalCount} done`,
    hide: 'Hide these steps',
    steps: {
      bio: { title: 'Introduce yourself', subtitle: 'A few lines and a photo for your page' },
      positions: { title: 'Say what you stand for', subtitle: 'Start with your main issue' },
      commitments: { title: 'List what you promised', subtitle: 'Then show each step you take' },
      page: { title: 'Put your page online', subtitle: 'So people can sign up and write to you' },
      post: { title: 'Write your first post', subtitle: 'A few words are enough to start' },
    },
  },
  weekSteps: 'This week’s steps',
  nextSteps: 'Next in your plan',
  seePlan: (moreCount) =>
    moreCount > 0 ? `See ${moreCount} more in your plan` : 'See the whole plan',
  openCommitments: 'What you’re working on',
  addAction: {
    title: 'Record a vote, meeting or visit',
    subtitle: 'These become your monthly update',
  },
  recentDrafts: 'Pick up where you left off',
  discard: { question: 'Close without saving?', confirm: 'Discard' },
};
