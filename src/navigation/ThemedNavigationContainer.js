import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { THEMES } from '../design/tokens.js';
import { useColors } from '../design/useColors.js';

export default function ThemedNavigationContainer(props) {
  const colors = useColors();
  const { primary, background, surface, text, border, error } = colors;
  const theme = {
    ...DefaultTheme,
    dark: colors === THEMES.dark,
    colors: { primary, background, card: surface, text, border, notification: error },
  };
  return <NavigationContainer theme={theme} {...props} />;
}
