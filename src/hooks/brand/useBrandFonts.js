import { useFonts } from 'expo-font';
import { BRAND_FONT_FILES } from '../../data/brandFontFiles.js';

/** Returns true once text can be drawn: in the brand fonts or, after a failure, the system font. */
export function useBrandFonts() {
  const [areFontsLoaded, fontError] = useFonts(BRAND_FONT_FILES);
  return areFontsLoaded || fontError !== null;
}
