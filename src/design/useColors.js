import { createContext, useContext } from 'react';
import { useColorScheme } from 'react-native';
import { THEMES } from './tokens.js';

/** The user's choice, 'light' or 'dark'; null follows the system. */
export const ColorSchemeContext = createContext(null);

export function useColors() {
  const systemScheme = useColorScheme();
  return (useContext(ColorSchemeContext) ?? systemScheme) === 'dark' ? THEMES.dark : THEMES.light;
}
