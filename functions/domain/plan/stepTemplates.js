// The built-in steps, in order. Their titles and reasons are in src/i18n/en/plan/steps.js.
//
// `target` is what a step opens: `{ link }`, `{ draft }`, `{ isDates }` or `{ eventType }`, which is
// all day unless it has a `startTime` and an `endTime`.
// `isDone(facts)` reads the result of collectPlanFacts. Without it, only the user completes the step.
// `keyDate` moves the step ahead of a date that the user entered.

import { listPositions } from '../commitments/commitments.js';
import { isBlank } from '../text.js';

const defineLinkStep = (name, isDone, params) => ({ target: { link: { name, params } }, isDone });

const definePublicationStep = (kind, purpose) => ({
  target: { draft: { kind, purpose } },
  isDone: ({ publishedDraftKeys }) => publishedDraftKeys.has(`${kind}/${purpose}`),
});

const defineSpeechStep = (purpose) => ({
  target: { draft: { kind: 'speech', purpose } },
  isDone: ({ writtenDraftKeys }) => writtenDraftKeys.has(`speech/${purpose}`),
});

const defineHeldEventStep = (eventType, startTime, endTime) => ({
  target: { eventType, startTime, endTime },
  isDone: ({ heldEventTypes }) => heldEventTypes.has(eventType),
});

const defineCalendarStep = (eventType) => ({ target: { eventType } });

// Several steps share this purpose, so each is completed by a post near its own due date.
const defineReminderStep = (keyDate) => ({
  target: { draft: { kind: 'post', purpose: 'get_out_the_vote' } },
  isDone: ({ hasVoteReminderNear }, dueDate) => hasVoteReminderNear(dueDate),
  keyDate,
});

export const STEP_TEMPLATES = {
  launch: {
    key_dates: { target: { isDates: true }, isDone: ({ hasKeyDate }) => hasKeyDate },
    bio: defineLinkStep('page_bio', ({ page }) => !isBlank(page.bio)),
    positions: defineLinkStep('page_positions', ({ page }) => listPositions(page).length >= 3),
    file_papers: {
      ...defineCalendarStep('deadline'),
      keyDate: { name: 'filing_date', leadDayCount: 7 },
    },
    finance_rules: defineCalendarStep('other'),
    disclaimer: defineLinkStep('page_disclaimer', ({ page }) => !isBlank(page.disclaimer)),
    brand: defineLinkStep('brand_kit', ({ hasBrandKit }) => hasBrandKit),
    publish_page: defineLinkStep('page_review', ({ page }) => page.status === 'published'),
    announce: definePublicationStep('post', 'announcement'),
  },
  build: {
    first_contacts: defineLinkStep('contacts', ({ contactCount }) => contactCount >= 25),
    vote_goal: defineCalendarStep('other'),
    teach_voice: defineLinkStep('writing_samples', ({ sampleCount }) => sampleCount >= 3),
    press_release: definePublicationStep('press_release', 'announcement'),
    follow_news: defineLinkStep('news', ({ hasOpenedArticle }) => hasOpenedArticle),
    stump_speech: defineSpeechStep('stump_speech'),
    ask_donations: definePublicationStep('post', 'fundraising_ask'),
    ask_volunteers: definePublicationStep('post', 'volunteer_ask'),
    first_email: defineLinkStep('new_campaign', ({ hasSentCampaign }) => hasSentCampaign),
    house_party: defineHeldEventStep('meet_and_greet', '18:30', '20:00'),
  },
  persuade: {
    handout: defineLinkStep('new_design', ({ hasDesign }) => hasDesign, { format: 'card' }),
    knock_doors: defineHeldEventStep('canvass', '14:00', '16:00'),
    issue_post: definePublicationStep('post', 'issue_position'),
    endorsement: definePublicationStep('post', 'endorsement'),
    town_hall: defineHeldEventStep('town_hall', '18:30', '20:00'),
    grow_list: defineLinkStep('page_qr_code', ({ contactCount }) => contactCount >= 100),
    debate_opening: defineSpeechStep('debate_statement'),
    interview: defineHeldEventStep('interview', '12:00', '12:30'),
    check_mentions: defineLinkStep('mentions'),
    answer_messages: defineLinkStep('inbox'),
  },
  get_out_the_vote: {
    registration_reminder: defineReminderStep({
      name: 'registration_date',
      leadDayCount: 7,
      isRequired: true,
    }),
    primary_reminder: defineReminderStep({
      name: 'primary_date',
      leadDayCount: 3,
      isRequired: true,
    }),
    early_voting_reminder: defineReminderStep({
      name: 'early_voting_date',
      leadDayCount: 0,
      isRequired: true,
    }),
    voting_guide: defineReminderStep(),
    fill_shifts: defineCalendarStep('volunteer_shift'),
    call_supporters: defineHeldEventStep('phone_bank', '18:00', '20:00'),
    victory_speech: defineSpeechStep('victory'),
    concession_speech: defineSpeechStep('concession'),
    final_doors: defineCalendarStep('canvass'),
    final_reminder: defineLinkStep('new_campaign'),
    election_day: defineCalendarStep('volunteer_shift'),
  },
  after_vote: {
    thank_voters: definePublicationStep('post', 'thank_you'),
    thank_volunteers: defineLinkStep('new_campaign'),
    collect_signs: defineCalendarStep('volunteer_shift'),
    final_report: defineCalendarStep('deadline'),
    debrief: defineCalendarStep('other'),
  },
};

export const PHASES = Object.keys(STEP_TEMPLATES);

/** Repeats through a long build phase, so a two-year plan has a step every month. */
export const CHECK_IN_TEMPLATE = { id: 'check_in', ...defineLinkStep('new_campaign') };
