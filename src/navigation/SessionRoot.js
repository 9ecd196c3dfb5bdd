// Chooses the navigator for the session's state. Connectivity never remounts navigation.

import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import LoadErrorView from '../components/common/LoadErrorView.js';
import { useServices } from '../contexts/ServicesContext.js';
import { SessionContext } from '../contexts/SessionContext.js';
import { WorkspaceContext } from '../contexts/WorkspaceContext.js';
import LoadingView from '../design/LoadingView.js';
import Screen from '../design/Screen.js';
import { useShortcutRegistration } from '../hooks/useShortcutRegistration.js';
import { createSession } from '../stores/createSession.js';
import SignedOutNavigator from './SignedOutNavigator.js';
import WorkspaceRoot from './WorkspaceRoot.js';

export default function SessionRoot() {
  const services = useServices();
  const [session] = useState(() => createSession(services));
  useEffect(() => session.start(), [session]);
  useShortcutRegistration();
  const { status, workspace } = useStore(session.state);

  return (
    <SessionContext value={session}>
      {status === 'starting' && (
        <Screen>
          <LoadingView />
        </Screen>
      )}
      {status === 'failed' && (
        <Screen>
          <LoadErrorView onRetry={session.retryStart} />
        </Screen>
      )}
      {status === 'signed_out' && <SignedOutNavigator />}
      {status === 'open' && (
        <WorkspaceContext key={workspace.profileId} value={workspace}>
          <WorkspaceRoot />
        </WorkspaceContext>
      )}
    </SessionContext>
  );
}
