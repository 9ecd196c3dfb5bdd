import { useEffect, useState } from 'react';
import { MINUTE_MS } from '../../functions/domain/time.js';
import { useServices } from '../contexts/ServicesContext.js';

/** Returns the time for display, refreshed each minute and when the app returns to the front. */
export function useNow() {
  const { clock, appLifecycle } = useServices();
  const [now, setNow] = useState(clock.now);
  useEffect(() => {
    const refreshNow = () => setNow(clock.now());
    const timer = setInterval(refreshNow, MINUTE_MS);
    const unsubscribe = appLifecycle.subscribe(refreshNow);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [clock, appLifecycle]);
  return now;
}
