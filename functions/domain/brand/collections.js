import { defineCollection } from '../records/defineCollection.js';
import { field } from '../records/fields.js';

export const DEFAULT_BRAND_COLORS = ['#1D3461', '#F2B544'];
export const MIN_BRAND_COLOR_COUNT = 2;
export const MAX_BRAND_COLOR_COUNT = 4;
export const ASSET_MIME_TYPES = ['image/jpeg', 'image/png'];
export const MAX_ASSET_BYTES = 700_000;

const MAX_ASSET_SIDE = 4096;

export const getBase64Length = (byteCount) => Math.floor(byteCount / 3) * 4;

/** One record a profile, with SINGLETON_ID. `logo_path` is an asset id. */
export const BRAND_KIT = defineCollection({
  name: 'brand_kit',
  fields: {
    colors: field.list(MAX_BRAND_COLOR_COUNT, DEFAULT_BRAND_COLORS),
    font: field.text(40, 'nunito'),
    logo_path: field.id(),
  },
});

/** One image a document, read only when shown. `data` is base64. */
export const ASSETS = defineCollection({
  name: 'assets',
  syncStrategy: 'asset',
  isPulled: false,
  fields: {
    mime_type: field.oneOf(ASSET_MIME_TYPES),
    width: field.integer(1, MAX_ASSET_SIDE),
    height: field.integer(1, MAX_ASSET_SIDE),
    data: field.text(getBase64Length(MAX_ASSET_BYTES)),
  },
});

export const collections = [BRAND_KIT, ASSETS];
