import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Icon from '../design/Icon.js';
import { FONT_FAMILIES } from '../design/tokens.js';
import { useColors } from '../design/useColors.js';
import { strings } from '../i18n/strings.js';
import { TAB_SCREENS } from './routes/index.js';

const Tabs = createBottomTabNavigator();
const TAB_BAR_HEIGHT = 60;
const TAB_ICONS = {
  Home: 'home',
  Create: 'create',
  News: 'newspaper',
  Page: 'globe',
  Reach: 'people',
};

export default function TabNavigator() {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const getScreenOptions = ({ route }) => ({
    headerShown: false,
    title: strings.common.tabs[route.name],
    tabBarAccessibilityLabel: strings.common.tabs[route.name],
    tabBarHideOnKeyboard: true,
    tabBarInactiveTintColor: colors.textSecondary,
    tabBarLabelPosition: 'below-icon',
    tabBarLabelStyle: styles.label,
    tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
    tabBarIcon: ({ focused }) => (
      <Icon
        name={focused ? TAB_ICONS[route.name] : `${TAB_ICONS[route.name]}-outline`}
        color={focused ? 'primary' : 'textSecondary'}
        size={24}
      />
    ),
  });
  return (
    <Tabs.Navigator screenOptions={getScreenOptions}>
      {Object.entries(TAB_SCREENS).map(([name, component]) => (
        <Tabs.Screen key={name} name={name} component={component} />
      ))}
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({
  label: { fontFamily: FONT_FAMILIES.bold, fontSize: 12, lineHeight: 16 },
});
