import { useStore } from 'zustand';
import { useSession } from '../contexts/SessionContext.js';
import WelcomeScreen from '../screens/auth/WelcomeScreen.js';
import PrivacyNoticeScreen from '../screens/settings/PrivacyNoticeScreen.js';
import TrialRoleScreen from '../screens/trial/TrialRoleScreen.js';
import StackNavigator from './StackNavigator.js';
import ThemedNavigationContainer from './ThemedNavigationContainer.js';
import { routes as authRoutes } from './routes/auth.js';

const ROUTES = {
  Welcome: WelcomeScreen,
  TrialRole: TrialRoleScreen,
  PrivacyNotice: PrivacyNoticeScreen,
  ...authRoutes,
};
const EXPIRED_SESSION_STATE = { routes: [{ name: 'Welcome' }, { name: 'SignIn' }] };

export default function SignedOutNavigator() {
  const isExpired = useStore(useSession().state, (state) => state.expiredEmail !== null);
  return (
    <ThemedNavigationContainer
      key={isExpired ? 'expired' : 'welcome'}
      initialState={isExpired ? EXPIRED_SESSION_STATE : undefined}
    >
      <StackNavigator routes={ROUTES} />
    </ThemedNavigationContainer>
  );
}
