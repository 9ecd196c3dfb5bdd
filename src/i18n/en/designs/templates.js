// Each template's name, and the words that it starts with, given the user's facts.

import { formatCalendarDate, formatInstant, formatNumber } from '../../format.js';

const DEFAULT_STATEMENT = 'Good government starts with listening.';

/** Instructions that stand in for facts the user has not entered. Exporting warns of any that remain. */
export const PROMPTS = {
  addedText: 'Your text',
  dateTime: 'Add the day and time',
  time: 'Add the time',
  location: 'Add the place',
  email: 'Add your email address',
  firstPledge: 'Your first priority',
  secondPledge: 'Your second priority',
  thirdPledge: 'Your third priority',
  endorsement: 'Add a supporter’s own words here',
  supporter: 'Their name and role',
  notice: 'Say what is changing, where and when',
  outcome: 'Say what changed, and for whom',
};
const DEFAULT_PLEDGES = [PROMPTS.firstPledge, PROMPTS.secondPledge, PROMPTS.thirdPledge];

const formatEventPart = (event, style) => formatInstant(event.starts_at, style, event.time_zone);
const formatEventTime = (event) => (event.is_all_day ? 'All day' : formatEventPart(event, 'time'));

function describeEvent(event) {
  if (!event) return { date: PROMPTS.dateTime, location: PROMPTS.location };
  const date = formatEventPart(event, event.is_all_day ? 'weekday' : 'dateTime');
  return { date, location: event.location };
}

const describeElectionDay = ({ electionDate }) =>
  electionDate ? formatCalendarDate(electionDate, 'weekday') : 'On election day';
const getByline = ({ name, officeLine }) => ({ name, office: officeLine });
const getQuoteTexts = (facts) => ({
  headline: facts.statement || DEFAULT_STATEMENT,
  ...getByline(facts),
});
const getListTexts = ([item_1, item_2, item_3]) => ({ item_1, item_2, item_3 });

function getCountdownTexts({ daysUntilElection: dayCount }) {
  if (dayCount === null) return { number: 'Soon', headline: 'Election day is coming' };
  if (dayCount === 0) return { number: 'Today', headline: 'is election day' };
  return {
    number: formatNumber(dayCount),
    headline: `${dayCount === 1 ? 'day' : 'days'} until election day`,
  };
}

function getNoticeTexts({ source, statement, event }) {
  if (source === 'post') return { headline: statement, details: '' };
  if (!event) return { headline: 'What residents need to know', details: PROMPTS.notice };
  const { date, location } = describeEvent(event);
  return { headline: event.title, details: `${date}\n${location}`.trim() };
}

function getStatisticTexts({ deliveredCount, positionTitles, town }) {
  const area = town || 'our community';
  const total = positionTitles.length;
  if (deliveredCount > 0) {
    return {
      number: `${deliveredCount} of ${total}`,
      headline: `commitments delivered for ${area}`,
    };
  }
  return total > 1
    ? { number: formatNumber(total), headline: `priorities for ${area}` }
    : { number: '1', headline: `job: working for ${area}` };
}

export const templates = {
  quote: { name: 'Quote', getTexts: getQuoteTexts },
  portrait_quote: { name: 'Quote with photo', getTexts: getQuoteTexts },
  announcement: {
    name: 'Announcement',
    getTexts: ({ source, statement, name }) => ({
      kicker: source === 'commitment' ? 'Delivered' : 'Update',
      headline: statement || 'I have news to share.',
      name,
    }),
  },
  question: {
    name: 'Speech bubble',
    getTexts: ({ source, statement, town, name }) => ({
      kicker: source ? '' : 'Your turn',
      headline: source ? statement : `What would you fix first in ${town || 'our area'}?`,
      name,
      details: 'Tell me what you think.',
    }),
  },
  event: {
    name: 'Event',
    getTexts: ({ event, name }) => ({
      kicker: 'You’re invited',
      headline: event?.title ?? 'Town hall',
      host: `with ${name}`,
      ...describeEvent(event),
    }),
  },
  save_the_date: {
    name: 'Save the date',
    getTexts: ({ event }) => ({
      kicker: 'Save the date',
      month: event ? formatEventPart(event, 'month') : 'Month',
      day: event
        ? new Date(event.starts_at).toLocaleDateString('en-US', {
            day: 'numeric',
            timeZone: event.time_zone,
          })
        : 'Day',
      headline: event?.title ?? 'Community meeting',
      time: event ? formatEventTime(event) : PROMPTS.time,
      location: describeEvent(event).location,
    }),
  },
  office_hours: {
    name: 'Office hours',
    getTexts: (facts) => ({
      headline: facts.source ? facts.officeHours?.title : 'Office hours',
      details: 'Bring a question, a problem or an idea.',
      ...getByline(facts),
      ...describeEvent(facts.officeHours),
    }),
  },
  introduction: {
    name: 'Introduction',
    getTexts: ({ firstName, officeLine }) => ({
      headline: `Meet ${firstName}`,
      office: officeLine,
    }),
  },
  name_sign: {
    name: 'Name sign',
    getTexts: ({ givenNames, lastName, officeLine }) => ({
      first_name: givenNames,
      last_name: lastName,
      office: officeLine,
    }),
  },
  pledges: {
    name: 'Three pledges',
    getTexts: ({ name, positionTitles }) => ({
      name,
      headline: 'My plan',
      ...getListTexts(positionTitles.length > 0 ? positionTitles : DEFAULT_PLEDGES),
    }),
  },
  endorsement: {
    name: 'Endorsement',
    getTexts: ({ firstName }) => ({
      kicker: `I’m with ${firstName}`,
      headline: PROMPTS.endorsement,
      supporter: PROMPTS.supporter,
    }),
  },
  countdown: {
    name: 'Countdown',
    getTexts: (facts) => ({
      ...getCountdownTexts(facts),
      details: `Vote for ${facts.name}\n${describeElectionDay(facts)}`,
    }),
  },
  vote: {
    name: 'Vote',
    getTexts: (facts) => ({
      headline: 'Vote',
      date: describeElectionDay(facts),
      ...getByline(facts),
    }),
  },
  volunteer: {
    name: 'Volunteer',
    getTexts: ({ firstName }) => ({
      kicker: 'We need you',
      headline: `Join Team ${firstName}`,
      details: 'Knock on doors, make calls or put up a sign. One hour helps.',
      action: 'Sign up today',
    }),
  },
  voting_plan: {
    name: 'Plan to vote',
    getTexts: (facts) => ({
      headline: 'Make a plan to vote',
      date: describeElectionDay(facts),
      ...getListTexts(['Check your registration', 'Find your polling place', 'Bring a friend']),
    }),
  },
  delivered: {
    name: 'Delivered',
    getTexts: ({ commitment, name }) => ({
      kicker: 'Delivered',
      headline: commitment?.title ?? 'A promise kept',
      details: commitment?.text ?? PROMPTS.outcome,
      name,
    }),
  },
  notice: {
    name: 'Public notice',
    getTexts: (facts) => ({
      kicker: 'Public notice',
      ...getNoticeTexts(facts),
      ...getByline(facts),
    }),
  },
  statistic: {
    name: 'Big number',
    getTexts: (facts) => ({ ...getStatisticTexts(facts), name: facts.name }),
  },
  thank_you: {
    name: 'Thank you',
    getTexts: ({ town, name }) => ({
      headline: 'Thank you',
      details: `${town || 'Neighbors'}, none of this happens without you.`,
      name,
    }),
  },
  contact: {
    name: 'Contact card',
    getTexts: ({ phone, email, website, ...facts }) => ({
      kicker: 'Here to help',
      ...getByline(facts),
      headline: 'Get in touch',
      phone,
      email: email || (phone || website ? '' : PROMPTS.email),
      website,
    }),
  },
};
