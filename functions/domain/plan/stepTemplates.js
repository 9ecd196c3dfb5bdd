// The built-in steps, in order. Their titles and reasons are in src/i18n/en/plan/steps.js.
//
// `target` is what a step opens: `{ link }`, `{ draft }`, `{ eventType }` or `{ isDates }`.
// `isDone(facts)` reads the result of collectPlanFacts. Without it, only the user completes the step.
// `keyDate` moves the step ahead of a date that the user entered.

import { listPositions } from '../commitments/commitments.js';
import { isBlank } from '../text.js';

const openLink = (name, isDone) => ({ target: { link: { name } }, isDone });

const publishDraft = (kind, purpose) => ({
  target: { draft: { kind, purpose } },
  isDone: ({ publishedDraftKeys }) => publishedDraftKeys.has(`${kind}/${purpose}`),
});

const writeSpeech = (purpose) => ({
  target: { draft: { kind: 'speech', purpose } },
  isDone: ({ writtenDraftKeys }) => writtenDraftKeys.has(`speech/${purpose}`),
});

const holdEvent = (eventType) => ({
  target: { eventType },
  isDone: ({ heldEventTypes }) => heldEventTypes.has(eventType),
});

const scheduleEvent = (eventType) => ({ target: { eventType } });

// Several steps share this purpose, so each is completed by a post near its own due date.
const remindVoters = (keyDate) => ({
  target: { draft: { kind: 'post', purpose: 'get_out_the_vote' } },
  isDone: ({ hasVoteReminderNear }, dueDate) => hasVoteReminderNear(dueDate),
  keyDate,
});

export const STEP_TEMPLATES = {
  launch: {
    key_dates: { target: { isDates: true }, isDone: ({ hasKeyDate }) => hasKeyDate },
    bio: openLink('page_bio', ({ page }) => !isBlank(page.bio)),
    positions: openLink('page_positions', ({ page }) => listPositions(page).length >= 3),
    file_papers: {
      ...scheduleEvent('deadline'),
      keyDate: { name: 'filing_date', leadDayCount: 7 },
    },
    finance_rules: scheduleEvent('other'),
    disclaimer: openLink('page_disclaimer', ({ page }) => !isBlank(page.disclaimer)),
    brand: openLink('brand_kit', ({ hasBrandKit }) => hasBrandKit),
    publish_page: openLink('page_review', ({ page }) => page.status === 'published'),
    announce: publishDraft('post', 'announcement'),
  },
  build: {
    first_contacts: openLink('contacts', ({ contactCount }) => contactCount >= 25),
    vote_goal: scheduleEvent('other'),
    teach_voice: openLink('writing_samples', ({ sampleCount }) => sampleCount >= 3),
    press_release: publishDraft('press_release', 'announcement'),
    follow_news: openLink('news', ({ hasOpenedArticle }) => hasOpenedArticle),
    stump_speech: writeSpeech('stump_speech'),
    ask_donations: publishDraft('post', 'fundraising_ask'),
    ask_volunteers: publishDraft('post', 'volunteer_ask'),
    first_email: openLink('new_campaign', ({ hasSentCampaign }) => hasSentCampaign),
    house_party: holdEvent('fundraiser'),
  },
  persuade: {
    handout: openLink('new_design', ({ hasDesign }) => hasDesign),
    knock_doors: holdEvent('canvass'),
    issue_post: publishDraft('post', 'issue_position'),
    endorsement: publishDraft('post', 'endorsement'),
    town_hall: holdEvent('town_hall'),
    grow_list: openLink('page_qr_code', ({ contactCount }) => contactCount >= 100),
    debate_opening: writeSpeech('debate_statement'),
    interview: holdEvent('interview'),
    check_mentions: openLink('mentions'),
    answer_messages: openLink('inbox'),
  },
  get_out_the_vote: {
    registration_reminder: remindVoters({
      name: 'registration_date',
      leadDayCount: 7,
      isRequired: true,
    }),
    primary_reminder: remindVoters({ name: 'primary_date', leadDayCount: 3, isRequired: true }),
    early_voting_reminder: remindVoters({
      name: 'early_voting_date',
      leadDayCount: 0,
      isRequired: true,
    }),
    voting_guide: remindVoters(),
    fill_shifts: scheduleEvent('volunteer_shift'),
    call_supporters: holdEvent('phone_bank'),
    victory_speech: writeSpeech('victory'),
    concession_speech: writeSpeech('concession'),
    final_doors: scheduleEvent('canvass'),
    final_reminder: openLink('new_campaign'),
    election_day: scheduleEvent('volunteer_shift'),
  },
  after_vote: {
    thank_voters: publishDraft('post', 'thank_you'),
    thank_volunteers: openLink('new_campaign'),
    collect_signs: scheduleEvent('volunteer_shift'),
    final_report: scheduleEvent('deadline'),
    debrief: scheduleEvent('other'),
  },
};

export const PHASES = Object.keys(STEP_TEMPLATES);

/** Repeats through a long build phase, so a two-year plan has a step every month. */
export const CHECK_IN_TEMPLATE = { id: 'check_in', ...openLink('new_campaign') };
