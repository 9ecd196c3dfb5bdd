import { useEffect, useState } from 'react';
import { SECOND_MS } from '../../functions/domain/time.js';

/** Returns `[remainingSeconds, restartCountdown]`. The countdown starts on mount. */
export function useCountdown(durationSeconds) {
  const [remainingSeconds, setRemainingSeconds] = useState(durationSeconds);
  useEffect(() => {
    if (remainingSeconds === 0) return undefined;
    const timer = setTimeout(() => setRemainingSeconds(remainingSeconds - 1), SECOND_MS);
    return () => clearTimeout(timer);
  }, [remainingSeconds]);
  return [remainingSeconds, () => setRemainingSeconds(durationSeconds)];
}
