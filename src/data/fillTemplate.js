import { createDesign } from '../../functions/domain/designs/createDesign.js';
import { templates } from '../i18n/en/designs/templates.js';

/** Returns a new design from template `templateId`, worded from the result of collectDesignFacts. */
export function fillTemplate({ templateId, format, facts }) {
  const { name, getTexts } = templates[templateId];
  const { scope, country, photoId } = facts;
  return createDesign({
    templateId,
    format,
    country,
    scope,
    photoId,
    title: name,
    texts: getTexts(facts),
  });
}
