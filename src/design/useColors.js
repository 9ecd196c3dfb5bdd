import { useColorScheme } from 'react-native';
import { THEMES } from './tokens.js';

export function useColors() {
  return useColorScheme() === 'dark' ? THEMES.dark : THEMES.light;
}
