import { defineCollection } from '../records/defineCollection.js';
import { field } from '../records/fields.js';
import { truncateText } from '../text.js';
import { FORMAT_IDS } from './formats.js';
import { FIXED_LAYER_COUNT } from './layers.js';

export const MAX_DESIGN_TITLE_LENGTH = 80;
export const MAX_TEXT_LAYER_COUNT = 25;
export const MAX_LAYER_TEXT_LENGTH = 600;

const MAX_SIDE = 4096;
const COPY_SUFFIX = ' (copy)';

export function getDesignCopyTitle({ title }) {
  return truncateText(title, MAX_DESIGN_TITLE_LENGTH - COPY_SUFFIX.length) + COPY_SUFFIX;
}

export const DESIGNS = defineCollection({
  name: 'designs',
  syncStrategy: 'revision',
  getCopyChanges: (design) => ({ title: getDesignCopyTitle(design) }),
  fields: {
    scope: field.scope(),
    title: field.text(MAX_DESIGN_TITLE_LENGTH),
    template_id: field.text(40, 'quote'),
    format: field.oneOf(FORMAT_IDS),
    width: field.integer(1, MAX_SIDE, 1080),
    height: field.integer(1, MAX_SIDE, 1080),
    /** See layers.js. */
    layers: field.list(MAX_TEXT_LAYER_COUNT + FIXED_LAYER_COUNT),
  },
});

export const collections = [DESIGNS];
