import { buildTemplateTexts } from './buildTemplateTexts.js';
import { collectDesignFacts } from './collectDesignFacts.js';
import { getLayer, upsertLayer } from './layers.js';
import { DESIGN_STRINGS } from './strings/index.js';

/** Each locale's singular and plural. With other words, a design may count to another day. */
const ELECTION_HEADLINES = Object.values(DESIGN_STRINGS).flatMap(({ countdown }) => [
  countdown.headline(1),
  countdown.headline(2),
]);

/** Returns the layers of an election countdown with today's count, or null if nothing changes. */
export function refreshCountdown(design, { profile, page, now }) {
  if (design.template_id !== 'countdown') return null;
  if (!ELECTION_HEADLINES.includes(getLayer(design, 'headline').text)) return null;
  const facts = collectDesignFacts({ profile, page, events: [], scope: design.scope, now });
  const { number, headline } = buildTemplateTexts('countdown', facts);
  if (facts.daysUntilElection === null || number === getLayer(design, 'number').text) return null;
  const layers = upsertLayer(design, 'number', { text: number });
  return upsertLayer({ layers }, 'headline', { text: headline });
}
