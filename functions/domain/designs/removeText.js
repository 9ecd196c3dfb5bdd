import { upsertLayer } from './layers.js';
import { getTemplate, listTemplateItems } from './templates/index.js';

/** Returns the layers without text `layerId`. A template's own slot is emptied, so it can be refilled. */
export function removeText(design, layerId) {
  const isSlot = listTemplateItems(getTemplate(design.template_id)).some(
    ({ slot }) => slot === layerId,
  );
  return isSlot
    ? upsertLayer(design, layerId, { text: '' })
    : design.layers.filter(({ id }) => id !== layerId);
}
