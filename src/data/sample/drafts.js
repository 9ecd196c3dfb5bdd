import { addModelTexts } from '../../../functions/domain/assistant/history.js';
import { DRAFTS } from '../../../functions/domain/drafts/collections.js';
import { upsertVariant } from '../../../functions/domain/drafts/variants.js';
import { HOUR_MS } from '../../../functions/domain/time.js';
import { DRAFT_TEXTS } from './draftTexts.js';

const PUBLISHED_CHANNELS = ['x', 'facebook'];

function buildDraft({ slug, ageHours, modelTexts, isPublished, ...values }, now) {
  const editTime = new Date(now.getTime() - ageHours * HOUR_MS);
  const instant = editTime.toISOString();
  const draft = {
    ...DRAFTS.defaults,
    ...(modelTexts &&
      addModelTexts(DRAFTS.defaults, { texts: modelTexts, origin: 'draft', now: editTime })),
    ...values,
    id: `sample-draft-${slug}`,
    created_at: instant,
    updated_at: instant,
  };
  if (!isPublished) return draft;
  const variants = PUBLISHED_CHANNELS.flatMap((channel) => upsertVariant(draft, channel));
  return { ...draft, variants, step: 'publish', status: 'published', published_at: instant };
}

export function buildDraftsSamples({ profile, now }) {
  return [
    {
      collection: DRAFTS,
      records: DRAFT_TEXTS[profile.role].map((values) => buildDraft(values, now)),
    },
  ];
}
