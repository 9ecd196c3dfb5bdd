import { useState } from 'react';
import GuardPromptProvider from '../components/common/GuardPromptProvider.js';
import StackNavigator from './StackNavigator.js';
import TabNavigator from './TabNavigator.js';
import ThemedNavigationContainer from './ThemedNavigationContainer.js';
import { FEATURE_ROUTES, OBSERVERS } from './routes/index.js';

const ROUTES = { Tabs: TabNavigator, ...FEATURE_ROUTES };

export default function RootNavigator() {
  // Observers may navigate, and they must not delay the first screen.
  const [isReady, setIsReady] = useState(false);
  return (
    <ThemedNavigationContainer onReady={() => setIsReady(true)}>
      <GuardPromptProvider>
        <StackNavigator routes={ROUTES} />
        {isReady && Object.entries(OBSERVERS).map(([name, Observer]) => <Observer key={name} />)}
      </GuardPromptProvider>
    </ThemedNavigationContainer>
  );
}
