import { useEffect, useState } from 'react';
import { AppError } from '../../functions/domain/errors.js';
import { useWorkspace } from '../contexts/WorkspaceContext.js';
import { detectWrongClock } from '../services/detectWrongClock.js';
import { useOnlineStatus } from './useOnlineStatus.js';

/** Returns whether the device clock is wrong, checked on connecting and on returning to the app. */
export function useClockCheck() {
  const { services, isSandbox } = useWorkspace();
  const isOnline = useOnlineStatus();
  const [isClockWrong, setIsClockWrong] = useState(false);

  useEffect(() => {
    if (isSandbox || !isOnline) return undefined;
    // An unreachable server says nothing about the clock, so the last result stands.
    function handleError(error) {
      if (!(error instanceof AppError)) services.crashReporter.reportError(error);
    }
    const checkClock = () => detectWrongClock(services).then(setIsClockWrong, handleError);
    checkClock();
    return services.appLifecycle.subscribe((isActive) => isActive && checkClock());
  }, [services, isSandbox, isOnline]);

  return isClockWrong;
}
