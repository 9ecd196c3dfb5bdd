import Ionicons from '@expo/vector-icons/Ionicons';
import { Nunito_400Regular } from '@expo-google-fonts/nunito/400Regular';
import { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';

export const APP_FONTS = {
  Nunito_400Regular,
  Nunito_700Bold,
  Nunito_800ExtraBold,
  ...Ionicons.font,
};
