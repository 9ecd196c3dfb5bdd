import { createNativeStackNavigator } from '@react-navigation/native-stack';

const Stack = createNativeStackNavigator();
// On iOS 26 a drag anywhere goes back by default, which competes with sliders and the design editor.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

/** `routes` maps route names to screens; the first is the initial route. Screens draw their headers. */
export default function StackNavigator({ routes }) {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      {Object.entries(routes).map(([name, component]) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
  );
}
