import { isBlank } from '../text.js';
import { countDaysBetween } from '../time.js';
import { KEY_DATE_FIELDS } from './collections.js';

const REMINDER_TOLERANCE_DAYS = 3;

const buildDraftKeys = (drafts) => new Set(drafts.map(({ kind, purpose }) => `${kind}/${purpose}`));

/** Returns what the steps' `isDone` rules read. Only campaign work of the plan's round counts. */
export function collectPlanFacts({
  plan,
  page,
  brandKits,
  samples,
  drafts,
  designs,
  events,
  campaigns,
  articles,
  contactCount,
  now,
}) {
  const nowInstant = now.toISOString();
  const isInRound = ({ scope }, instant) =>
    scope === 'campaign' && instant >= (plan.started_at ?? '');
  const isCreatedInRound = (record) => isInRound(record, record.created_at);
  const roundDrafts = drafts.filter((draft) => draft.purpose && isCreatedInRound(draft));
  const publishedDrafts = roundDrafts.filter(({ published_at }) => published_at);
  const heldEvents = events.filter(
    (event) => event.ends_at <= nowInstant && isInRound(event, event.ends_at),
  );
  return {
    page,
    contactCount,
    sampleCount: samples.length,
    hasKeyDate: KEY_DATE_FIELDS.some((name) => plan[name]),
    hasBrandKit: brandKits.length > 0,
    hasDesign: designs.some(isCreatedInRound),
    hasOpenedArticle: articles.some(({ opened_at }) => opened_at),
    hasSentCampaign: campaigns.some(
      (campaign) => campaign.status === 'sent' && isCreatedInRound(campaign),
    ),
    publishedDraftKeys: buildDraftKeys(publishedDrafts),
    writtenDraftKeys: buildDraftKeys(roundDrafts.filter(({ body }) => !isBlank(body))),
    heldEventTypes: new Set(heldEvents.map(({ type }) => type)),
    hasVoteReminderNear: (date) =>
      publishedDrafts.some(
        ({ purpose, published_at }) =>
          purpose === 'get_out_the_vote' &&
          Math.abs(countDaysBetween(date, published_at.slice(0, 10))) <= REMINDER_TOLERANCE_DAYS,
      ),
  };
}
