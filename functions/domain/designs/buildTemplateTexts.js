// The words that each template starts with: the user's facts, in the sentences of their locale.

import { formatDesignDate } from './formatDesignDate.js';
import { DESIGN_STRINGS } from './strings/index.js';

function formatEventStart(event, style, { locale, country }) {
  return formatDesignDate(event.starts_at, { locale, country, style, timeZone: event.time_zone });
}

function describeEvent(event, facts, { prompts }) {
  if (!event) return { date: prompts.dateTime, location: prompts.location };
  const date = formatEventStart(event, event.is_all_day ? 'date' : 'dateTime', facts);
  return { date, location: event.location };
}

function describeElectionDay({ electionDate, locale, country }, strings) {
  if (!electionDate) return strings.electionDay;
  return formatDesignDate(electionDate, { locale, country, style: 'date' });
}

const getArea = ({ town }, strings) => town || strings.community;
const getByline = ({ name, officeLine }) => ({ name, office: officeLine });
const getListTexts = ([item_1, item_2, item_3]) => ({ item_1, item_2, item_3 });

function buildQuoteTexts(facts, strings) {
  return { headline: facts.statement || strings.prompts.quote, ...getByline(facts) };
}

function buildSaveTheDateTexts({ event, ...facts }, { saveTheDate, prompts, ...strings }) {
  const { kicker, title } = saveTheDate;
  if (!event) {
    const { month, day, time, location } = prompts;
    return { kicker, month, day, headline: title, time, location };
  }
  return {
    kicker,
    month: formatEventStart(event, 'month', facts),
    day: formatEventStart(event, 'day', facts),
    headline: event.title,
    time: event.is_all_day ? strings.event.allDay : formatEventStart(event, 'time', facts),
    location: event.location,
  };
}

function describeCountdown({ daysUntilElection: dayCount }, { countdown }) {
  if (dayCount === null) return countdown.undated;
  if (dayCount === 0) return countdown.today;
  return { number: String(dayCount), headline: countdown.headline(dayCount) };
}

function describeNotice({ source, statement, event, ...facts }, strings) {
  if (source === 'post') return { headline: statement, details: '' };
  if (!event) return { headline: strings.notice.headline, details: strings.prompts.notice };
  const { date, location } = describeEvent(event, facts, strings);
  return { headline: event.title, details: `${date}\n${location}`.trim() };
}

function describeStatistic({ deliveredCount, positionTitles, ...facts }, strings) {
  const { fraction, delivered, priorities, job } = strings.statistic;
  const area = getArea(facts, strings);
  const totalCount = positionTitles.length;
  if (deliveredCount > 0) {
    return { number: fraction(deliveredCount, totalCount), headline: delivered(area) };
  }
  return totalCount > 1
    ? { number: String(totalCount), headline: priorities(area) }
    : { number: '1', headline: job(area) };
}

/** By template id: `(facts, strings)` returns the words of each slot, in reading order. */
const TEXT_BUILDERS = {
  quote: buildQuoteTexts,
  portrait_quote: buildQuoteTexts,
  announcement: ({ source, statement, name }, { announcement, delivered }) => ({
    kicker: source === 'commitment' ? delivered.kicker : announcement.kicker,
    headline: statement || announcement.headline,
    name,
  }),
  question: (facts, strings) => ({
    kicker: facts.source ? '' : strings.question.kicker,
    headline: facts.source ? facts.statement : strings.question.headline(getArea(facts, strings)),
    name: facts.name,
    details: strings.question.details,
  }),
  event: (facts, strings) => ({
    kicker: strings.event.kicker,
    headline: facts.event?.title ?? strings.event.title,
    host: strings.event.host(facts.name),
    ...describeEvent(facts.event, facts, strings),
  }),
  save_the_date: buildSaveTheDateTexts,
  office_hours: (facts, strings) => ({
    headline: facts.source ? facts.officeHours?.title : strings.officeHours.title,
    details: strings.officeHours.details,
    ...getByline(facts),
    ...describeEvent(facts.officeHours, facts, strings),
  }),
  introduction: ({ firstName, officeLine }, strings) => ({
    headline: strings.introduction(firstName),
    office: officeLine,
  }),
  name_sign: ({ givenNames, lastName, officeLine }) => ({
    first_name: givenNames,
    last_name: lastName,
    office: officeLine,
  }),
  pledges: ({ name, positionTitles }, { pledges, prompts }) => ({
    name,
    headline: pledges,
    ...getListTexts(
      positionTitles.length > 0
        ? positionTitles
        : [prompts.firstPledge, prompts.secondPledge, prompts.thirdPledge],
    ),
  }),
  endorsement: ({ firstName }, { endorsement, prompts }) => ({
    kicker: endorsement(firstName),
    headline: prompts.endorsement,
    supporter: prompts.supporter,
  }),
  countdown: (facts, strings) => ({
    ...describeCountdown(facts, strings),
    details: `${strings.countdown.details(facts.name)}\n${describeElectionDay(facts, strings)}`,
  }),
  vote: (facts, strings) => ({
    headline: strings.vote,
    date: describeElectionDay(facts, strings),
    ...getByline(facts),
  }),
  volunteer: ({ firstName }, { volunteer }) => ({
    ...volunteer,
    headline: volunteer.headline(firstName),
  }),
  voting_plan: (facts, strings) => ({
    headline: strings.votingPlan.headline,
    date: describeElectionDay(facts, strings),
    ...getListTexts(strings.votingPlan.steps),
  }),
  delivered: ({ commitment, name }, { delivered, prompts }) => ({
    kicker: delivered.kicker,
    headline: commitment?.title ?? delivered.headline,
    details: commitment?.text ?? prompts.outcome,
    name,
  }),
  notice: (facts, strings) => ({
    kicker: strings.notice.kicker,
    ...describeNotice(facts, strings),
    ...getByline(facts),
  }),
  statistic: (facts, strings) => ({ ...describeStatistic(facts, strings), name: facts.name }),
  thank_you: ({ town, name }, { thankYou }) => ({
    headline: thankYou.headline,
    details: thankYou.details(town),
    name,
  }),
  contact: ({ phone, email, website, ...facts }, { contact, prompts }) => ({
    kicker: contact.kicker,
    ...getByline(facts),
    headline: contact.headline,
    phone,
    email: email || (phone || website ? '' : prompts.email),
    website,
  }),
};

/** Maps the slots of template `templateId` to words. `facts` is the result of collectDesignFacts. */
export function buildTemplateTexts(templateId, facts) {
  return TEXT_BUILDERS[templateId](facts, DESIGN_STRINGS[facts.locale]);
}
