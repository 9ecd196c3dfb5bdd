import { useEffect, useMemo, useState } from 'react';
import { AppError } from '../../../functions/domain/errors.js';
import { useServices } from '../../contexts/ServicesContext.js';

/**
 * Runs `loadResult`, a memoized async function or null, whenever it changes. The outcome of an
 * earlier `loadResult` is never returned.
 */
export function useAsyncResult(loadResult) {
  const { crashReporter } = useServices();
  const [attemptCount, setAttemptCount] = useState(0);
  const [outcome, setOutcome] = useState(null);
  const request = useMemo(() => ({ loadResult, attemptCount }), [loadResult, attemptCount]);

  useEffect(() => {
    let isActive = true;
    request.loadResult?.().then(
      (result) => isActive && setOutcome({ request, result }),
      (error) => {
        if (!(error instanceof AppError)) crashReporter.reportError(error);
        if (isActive) setOutcome({ request, error });
      },
    );
    return () => {
      isActive = false;
    };
  }, [request, crashReporter]);

  const currentOutcome = outcome?.request === request ? outcome : null;
  return {
    result: currentOutcome?.result ?? null,
    error: currentOutcome?.error ?? null,
    isLoading: loadResult !== null && currentOutcome === null,
    reloadResult: () => setAttemptCount((count) => count + 1),
  };
}
