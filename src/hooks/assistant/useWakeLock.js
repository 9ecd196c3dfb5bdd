import { useEffect } from 'react';
import { useServices } from '../../contexts/ServicesContext.js';

/** Keeps the screen on while the component is mounted. */
export function useWakeLock() {
  const { keepAwake, crashReporter } = useServices();
  useEffect(() => {
    keepAwake.acquireLock().catch(crashReporter.reportError);
    return () => {
      keepAwake.releaseLock().catch(crashReporter.reportError);
    };
  }, [keepAwake, crashReporter]);
}
