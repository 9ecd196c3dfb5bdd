import { useEffect } from 'react';
import { useWorkspace } from '../../contexts/WorkspaceContext.js';
import { useOnlineStatus } from '../../hooks/useOnlineStatus.js';
import { watchNotifications } from '../../services/notificationFeed.js';

export default function NotificationObserver() {
  const { services, profileId, isSandbox } = useWorkspace();
  const isOnline = useOnlineStatus();
  useEffect(() => {
    if (isSandbox || !isOnline) return undefined;
    // The rules end the listener when a sign-in expires, which is no fault.
    const onError = (error) =>
      error.code !== 'write_rejected' && services.crashReporter.reportError(error);
    const watching = watchNotifications(services, profileId, { onError }).catch(onError);
    return () => {
      watching.then((stop) => stop?.());
    };
  }, [services, profileId, isSandbox, isOnline]);
  return null;
}
