import { sortBy } from 'es-toolkit/array';
import { FORMAT_IDS } from '../formats.js';
import { endorsement, introduction, name_sign, pledges } from './candidate.js';
import { contact, thank_you } from './community.js';
import { event, office_hours, save_the_date } from './events.js';
import { delivered, notice, statistic } from './office.js';
import { link_preview, page_qr_code } from './pageImages.js';
import { announcement, portrait_quote, question, quote } from './statements.js';
import { countdown, volunteer, vote, voting_plan } from './turnout.js';

/** A null `scope` suits both. `sources` are the subjects from which "Make an image" offers it. */
function defineTemplates(definitions) {
  const defaults = { scope: null, sources: [], formats: FORMAT_IDS };
  return Object.entries(definitions).map(([id, values]) => ({ id, ...defaults, ...values }));
}

/** In gallery order, which alternates dark, bright and light backgrounds. */
export const TEMPLATES = defineTemplates({
  delivered,
  office_hours,
  quote,
  event,
  introduction,
  countdown,
  vote,
  notice,
  statistic,
  pledges,
  endorsement,
  name_sign,
  portrait_quote,
  volunteer,
  contact,
  voting_plan,
  save_the_date,
  thank_you,
  announcement,
  question,
});

const TEMPLATES_BY_ID = new Map(
  [...TEMPLATES, ...defineTemplates({ link_preview, page_qr_code })].map((template) => [
    template.id,
    template,
  ]),
);

/** Returns the quote template for an id that only a newer release knows. */
export function getTemplate(templateId) {
  return TEMPLATES_BY_ID.get(templateId) ?? TEMPLATES_BY_ID.get('quote');
}

/** Returns the templates for `format` and `source`, with those made for the other scope last. */
export function listTemplates({ format, scope, source }) {
  const templates = TEMPLATES.filter(
    ({ formats, sources }) => formats.includes(format) && (!source || sources.includes(source)),
  );
  return sortBy(templates, [(template) => Number((template.scope ?? scope) !== scope)]);
}

/** A campaign template always makes a campaign design, so it carries the disclaimer in any scope. */
export const getDesignScope = (template, scope) =>
  template.scope === 'campaign' ? 'campaign' : scope;

/** Returns a layout's nodes with each stack replaced by its items. */
export function listLayoutItems({ nodes }) {
  return nodes.flatMap((node) => node.items ?? node);
}

export function listTemplateItems({ layouts }) {
  return Object.values(layouts).flatMap(listLayoutItems);
}

export function hasPhotoFrame(template) {
  return listTemplateItems(template).some(({ type }) => type === 'photo');
}
