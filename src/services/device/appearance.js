import { Appearance } from 'react-native';

export const appearance = {
  /** Themes the status bar, the keyboard and system pickers. Null follows the system. */
  setColorScheme: (scheme) => Appearance.setColorScheme(scheme ?? 'unspecified'),
};
