import { getBrandFont } from '../../brand/fonts.js';
import { isBlank } from '../../text.js';
import { FORMATS } from '../formats.js';
import { clampFrame } from '../geometry.js';
import {
  DISCLAIMER_LAYER_ID,
  getLayer,
  IMAGE_LAYER_ID,
  listTextLayers,
  LOGO_LAYER_ID,
  QR_CODE_LAYER_ID,
} from '../layers.js';
import { DEFAULT_PLACEMENT } from '../placement.js';
import { DESIGN_STRINGS } from '../strings/index.js';
import { getTemplate, listLayoutItems } from '../templates/index.js';
import { DESIGN_FONT_FAMILIES } from '../text/fontFamilies.js';
import { applyColors, buildPalette } from './applyColors.js';
import { layoutFooter, SIDE_MARGIN } from './layoutFooter.js';
import { layoutNodes } from './layoutNodes.js';
import { layoutText, translateElement } from './layoutText.js';

const EDGE_UNITS = 2;
const BACKGROUND_PHOTO_OPACITY = 0.18;
const ADDED_TEXT_ITEM = { lines: 4, color: 'white' };

function createLayoutContext(design, { brandKit, logo, disclaimer, pageUrl, locale = 'en-US' }) {
  const format = FORMATS[design.format];
  const isShown = (id) => !getLayer(design, id).is_hidden;
  const disclaimerText = getLayer(design, DISCLAIMER_LAYER_ID).text ?? disclaimer;
  const footerTexts = {
    [DISCLAIMER_LAYER_ID]: { text: isShown(DISCLAIMER_LAYER_ID) ? disclaimerText : '' },
    [QR_CODE_LAYER_ID]: { text: DESIGN_STRINGS[locale].qrCodeCaption },
  };
  return {
    format,
    width: design.width,
    height: design.height,
    unit: design.width / format.unitCount,
    fontFamilies: DESIGN_FONT_FAMILIES[getBrandFont(brandKit.font).id],
    logo: isShown(LOGO_LAYER_ID) ? logo : null,
    pageUrl: (isShown(QR_CODE_LAYER_ID) && pageUrl) || null,
    getLayer: (id) => ({ ...getLayer(design, id), ...footerTexts[id] }),
  };
}

function layoutPlacedText({ placement, ...text }, bounds, { width, height, fontFamilies }) {
  const box = {
    x: placement.x * width,
    y: placement.y * height,
    width: Math.min(placement.width * width, bounds.width),
    size: placement.size * width,
  };
  const element = layoutText({ ...text, box, maxHeight: bounds.height }, fontFamilies);
  const { x, y } = clampFrame(element.frame, bounds);
  return translateElement(element, x - element.frame.x, y - element.frame.y);
}

/** Lifts moved and added text above the template. A moved text leaves its gap, so the rest stays put. */
function applyPlacements({ design, layout, elements, bounds }, context) {
  const items = listLayoutItems(layout);
  const placedElements = listTextLayers(design).flatMap((layer) => {
    const item = items.find(({ slot }) => slot === layer.id);
    const fallback = item
      ? null
      : (Object.values(layer.placements).find(Boolean) ?? DEFAULT_PLACEMENT);
    const placement = layer.placements[design.format] ?? fallback;
    if (placement === null || isBlank(layer.text)) return [];
    const defaultAlign = elements.find(({ id }) => id === layer.id)?.align ?? 'center';
    const text = { item: item ?? ADDED_TEXT_ITEM, layer, placement, defaultAlign };
    return [layoutPlacedText(text, bounds, context)];
  });
  const placedIds = new Set(placedElements.map(({ id }) => id));
  return [...elements.filter(({ id }) => !placedIds.has(id)), ...placedElements];
}

/** Fills the template's photo frame. A template without one shows the image as a faint background. */
function applyPhoto({ design, template, elements }, { photo = null, initials = '' }, fontFamily) {
  const { zoom, focus_x, focus_y } = getLayer(design, IMAGE_LAYER_ID);
  const values = {
    id: IMAGE_LAYER_ID,
    image: photo,
    crop: { zoom, focus_x, focus_y },
    initials,
    fontFamily,
  };
  if (photo === null || elements.some(({ type }) => type === 'photo')) {
    return elements.map((element) =>
      element.type === 'photo' ? { ...element, ...values } : element,
    );
  }
  const frame = { x: 0, y: 0, width: design.width, height: design.height };
  return [
    {
      type: 'photo',
      opacity: BACKGROUND_PHOTO_OPACITY,
      color: template.background,
      frame,
      radius: 0,
      ...values,
    },
    ...elements,
  ];
}

/**
 * Resolves a design into positioned, coloured `elements` in exported pixels, which the renderer
 * draws at any scale. `bounds` is the frame within which text can be moved.
 *
 * @param resources `{ brandKit, photo?, logo?, initials?, disclaimer?, pageUrl?, locale? }`;
 *   `photo` and `logo` are `{ uri, width, height }`.
 */
export function buildScene(design, resources) {
  const template = getTemplate(design.template_id);
  const context = createLayoutContext(design, resources);
  const { format, unit, width, height, fontFamilies } = context;
  const layout = template.layouts[format.layout] ?? Object.values(template.layouts)[0];

  const footer = layoutFooter(layout, template.background, context);
  const content = {
    y: format.safeTop,
    height: footer.contentBottom - format.safeTop,
    bleedBottom: footer.bleedBottom,
  };
  const edge = EDGE_UNITS * unit;
  const bounds = {
    x: edge,
    y: content.y + edge,
    width: width - 2 * edge,
    height: content.height - edge,
  };

  const templateElements = applyPhoto(
    { design, template, elements: layoutNodes(layout.nodes, { ...context, content }) },
    resources,
    fontFamilies.heading,
  );
  const elements = applyPlacements({ design, layout, elements: templateElements, bounds }, context);
  const palette = buildPalette(resources.brandKit.colors);
  const background = palette[template.background];
  return {
    width,
    height,
    bounds,
    margin: SIDE_MARGIN * unit,
    palette,
    background,
    readingOrder: [...listTextLayers(design).map(({ id }) => id), DISCLAIMER_LAYER_ID],
    elements: applyColors([...elements, ...footer.elements], { palette, background }),
  };
}
