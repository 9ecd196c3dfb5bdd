// A design stores only content and the user's adjustments. Its template supplies the composition
// and the brand kit the colours, so a new format or kit needs no change to the layers.

export const IMAGE_LAYER_ID = 'image';
export const DISCLAIMER_LAYER_ID = 'disclaimer';
export const LOGO_LAYER_ID = 'logo';
export const QR_CODE_LAYER_ID = 'qr_code';

export const TEXT_ALIGNMENTS = ['left', 'center', 'right'];

/** `focus_x` and `focus_y` run from 0 to 1, like CSS object-position. Faces tend to be near the top. */
export const DEFAULT_CROP = { zoom: 1, focus_x: 0.5, focus_y: 0.3 };

const FIXED_LAYER_DEFAULTS = {
  [IMAGE_LAYER_ID]: { type: 'image', asset_id: null, ...DEFAULT_CROP },
  /** A null `text` follows the public page's disclaimer. */
  [DISCLAIMER_LAYER_ID]: { type: 'disclaimer', is_hidden: false, text: null },
  [LOGO_LAYER_ID]: { type: 'logo', is_hidden: false },
  [QR_CODE_LAYER_ID]: { type: 'qr_code', is_hidden: false },
};

export const FIXED_LAYER_COUNT = Object.keys(FIXED_LAYER_DEFAULTS).length;

/**
 * A text layer's id is a template slot or, for added text, a UUID. A null `color` or `align`
 * follows the template. `placements` maps a format to `{ x, y, width, size }` as canvas fractions.
 */
const TEXT_LAYER_DEFAULTS = { type: 'text', text: '', color: null, align: null, placements: {} };

/** Returns the layer with its defaults filled in, also when the design does not store it. */
export function getLayer({ layers }, id) {
  const defaults = FIXED_LAYER_DEFAULTS[id] ?? TEXT_LAYER_DEFAULTS;
  return { id, ...defaults, ...layers.find((layer) => layer.id === id) };
}

export function listTextLayers(design) {
  return design.layers.filter(({ type }) => type === 'text').map(({ id }) => getLayer(design, id));
}

/** Returns the design's layers with `changes` applied to layer `id`, which is added if absent. */
export function upsertLayer(design, id, changes) {
  const layer = { ...getLayer(design, id), ...changes };
  return design.layers.some((other) => other.id === id)
    ? design.layers.map((other) => (other.id === id ? layer : other))
    : [...design.layers, layer];
}
