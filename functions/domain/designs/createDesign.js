import { truncateText } from '../text.js';
import { MAX_DESIGN_TITLE_LENGTH, MAX_LAYER_TEXT_LENGTH } from './collections.js';
import { getFormatSize } from './formats.js';
import { DISCLAIMER_LAYER_ID, IMAGE_LAYER_ID } from './layers.js';
import { getDesignScope, getTemplate, hasPhotoFrame } from './templates/index.js';

/** Returns the DESIGNS values of a new design. `texts` maps slots to words, in reading order. */
export function createDesign({
  templateId,
  format,
  country,
  scope: currentScope,
  title = '',
  texts,
  photoId = null,
}) {
  const template = getTemplate(templateId);
  const scope = getDesignScope(template, currentScope);
  const textLayers = Object.entries(texts).map(([id, text]) => ({
    id,
    type: 'text',
    text: truncateText(text ?? '', MAX_LAYER_TEXT_LENGTH),
  }));
  return {
    scope,
    title: truncateText(title, MAX_DESIGN_TITLE_LENGTH),
    template_id: templateId,
    format,
    ...getFormatSize(format, country),
    layers: [
      ...textLayers,
      { id: IMAGE_LAYER_ID, type: 'image', asset_id: hasPhotoFrame(template) ? photoId : null },
      { id: DISCLAIMER_LAYER_ID, type: 'disclaimer', is_hidden: scope !== 'campaign' },
    ],
  };
}
