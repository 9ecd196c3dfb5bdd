const SANS_SERIF = "system-ui, -apple-system, 'Segoe UI', Roboto, Arial, sans-serif";
const SERIF = "Georgia, 'Times New Roman', serif";

const DEFAULT_FONT_ID = 'nunito';

function defineFont(id, label, fallbackStack, headingWeight) {
  return {
    id,
    label,
    headingWeight,
    fallbackStack,
    cssStack: `'${label}', ${fallbackStack}`,
    /** A module specifier of the Latin subset at `headingWeight`. */
    woff2Path: `@fontsource/${id}/files/${id}-latin-${headingWeight}-normal.woff2`,
  };
}

/** The bundled fonts by id. `label` is also the CSS family name. */
export const BRAND_FONTS = {
  nunito: defineFont('nunito', 'Nunito', SANS_SERIF, 800),
  montserrat: defineFont('montserrat', 'Montserrat', SANS_SERIF, 800),
  'libre-franklin': defineFont('libre-franklin', 'Libre Franklin', SANS_SERIF, 800),
  oswald: defineFont('oswald', 'Oswald', SANS_SERIF, 600),
  lora: defineFont('lora', 'Lora', SERIF, 700),
};

/** Returns the default font for an unknown `fontId`. */
export function getBrandFont(fontId) {
  return BRAND_FONTS[Object.hasOwn(BRAND_FONTS, fontId) ? fontId : DEFAULT_FONT_ID];
}
