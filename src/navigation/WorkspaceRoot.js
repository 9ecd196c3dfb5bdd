import { useStore } from 'zustand';
import { PROFILE } from '../../functions/domain/profile/collections.js';
import FaultBar from '../components/common/FaultBar.js';
import LoadErrorView from '../components/common/LoadErrorView.js';
import AppearanceProvider from '../components/settings/AppearanceProvider.js';
import { useWorkspace } from '../contexts/WorkspaceContext.js';
import LoadingView from '../design/LoadingView.js';
import Screen from '../design/Screen.js';
import { useDeviceValue } from '../hooks/useDeviceValue.js';
import { ONBOARDING_KEY } from '../hooks/useOnboarding.js';
import OnboardingScreen from '../screens/onboarding/OnboardingScreen.js';
import RootNavigator from './RootNavigator.js';

/** Only the server knows whether an account without a local profile is new, so wait for its answer. */
function ProfileSetup() {
  const workspace = useWorkspace();
  const isPulled = useStore(workspace.getStore(PROFILE).state, (state) => state.isPulled);
  const canPull = useStore(workspace.status, (state) => state.isOnline && !state.syncError);
  const [onboardingProgress] = useDeviceValue(ONBOARDING_KEY, null);
  if (isPulled || onboardingProgress !== null) return <OnboardingScreen />;
  return (
    <Screen>
      {canPull ? (
        <LoadingView />
      ) : (
        <LoadErrorView errorCode="server_unreachable" onRetry={workspace.retryFailures} />
      )}
    </Screen>
  );
}

export default function WorkspaceRoot() {
  const workspace = useWorkspace();
  const hasProfile = useStore(
    workspace.getStore(PROFILE).state,
    () => workspace.getProfile() !== null,
  );
  return (
    <AppearanceProvider>
      {hasProfile ? <RootNavigator /> : <ProfileSetup />}
      <FaultBar />
    </AppearanceProvider>
  );
}
