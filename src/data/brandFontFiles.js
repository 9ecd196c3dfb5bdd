import { LibreFranklin_500Medium } from '@expo-google-fonts/libre-franklin/500Medium';
import { LibreFranklin_800ExtraBold } from '@expo-google-fonts/libre-franklin/800ExtraBold';
import { Lora_500Medium } from '@expo-google-fonts/lora/500Medium';
import { Lora_700Bold } from '@expo-google-fonts/lora/700Bold';
import { Montserrat_500Medium } from '@expo-google-fonts/montserrat/500Medium';
import { Montserrat_800ExtraBold } from '@expo-google-fonts/montserrat/800ExtraBold';
import { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';
import { Oswald_400Regular } from '@expo-google-fonts/oswald/400Regular';
import { Oswald_600SemiBold } from '@expo-google-fonts/oswald/600SemiBold';

/** The files of DESIGN_FONT_FAMILIES. They load when a design is first shown, not at launch. */
export const BRAND_FONT_FILES = {
  LibreFranklin_500Medium,
  LibreFranklin_800ExtraBold,
  Lora_500Medium,
  Lora_700Bold,
  Montserrat_500Medium,
  Montserrat_800ExtraBold,
  Nunito_700Bold,
  Nunito_800ExtraBold,
  Oswald_400Regular,
  Oswald_600SemiBold,
};
