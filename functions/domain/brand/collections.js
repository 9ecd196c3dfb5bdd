import { defineCollection } from '../records/defineCollection.js';
import { field } from '../records/fields.js';

export const DEFAULT_BRAND_COLORS = ['#1D3461', '#F2B544'];

/** One record a profile, with SINGLETON_ID. `logo_path` is an asset id. */
export const BRAND_KIT = defineCollection({
  name: 'brand_kit',
  fields: {
    colors: field.list(4, DEFAULT_BRAND_COLORS),
    font: field.text(40, 'nunito'),
    logo_path: field.id(),
  },
});

export const collections = [BRAND_KIT];
