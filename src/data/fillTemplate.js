import { buildTemplateTexts } from '../../functions/domain/designs/buildTemplateTexts.js';
import { createDesign } from '../../functions/domain/designs/createDesign.js';
import { designs } from '../i18n/en/designs.js';

/** Returns a new design from template `templateId`, worded from the result of collectDesignFacts. */
export function fillTemplate({ templateId, format, facts }) {
  const { scope, country, photoId, subjectTitle } = facts;
  return createDesign({
    templateId,
    format,
    country,
    scope,
    photoId,
    title: subjectTitle || designs.templateNames[templateId],
    texts: buildTemplateTexts(templateId, facts),
  });
}
