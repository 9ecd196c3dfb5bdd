import GuardPromptProvider from '../components/common/GuardPromptProvider.js';
import StackNavigator from './StackNavigator.js';
import TabNavigator from './TabNavigator.js';
import ThemedNavigationContainer from './ThemedNavigationContainer.js';
import { FEATURE_ROUTES, OBSERVERS } from './routes/index.js';

const ROUTES = { Tabs: TabNavigator, ...FEATURE_ROUTES };

export default function RootNavigator() {
  return (
    <ThemedNavigationContainer>
      <GuardPromptProvider>
        <StackNavigator routes={ROUTES} />
        {Object.entries(OBSERVERS).map(([name, Observer]) => (
          <Observer key={name} />
        ))}
      </GuardPromptProvider>
    </ThemedNavigationContainer>
  );
}
