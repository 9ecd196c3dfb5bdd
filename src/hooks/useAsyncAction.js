import { useRef, useState } from 'react';
import { AppError } from '../../functions/domain/errors.js';
import { useServices } from '../contexts/ServicesContext.js';
import { useSnackbar } from '../design/SnackbarProvider.js';
import { describeError } from '../i18n/describeError.js';

/**
 * Wraps an async event handler. `runAction` ignores calls while one is running and never rejects.
 * A failure appears in a snackbar or, with `isErrorInline`, in `errorMessage` for the caller to
 * show. A failure that is no AppError is also sent to the crash reporter.
 */
export function useAsyncAction(action, { isErrorInline = false } = {}) {
  const { crashReporter } = useServices();
  const showSnackbar = useSnackbar();
  const isRunningRef = useRef(false);
  const [state, setState] = useState({ isRunning: false, error: null });

  async function runAction(...args) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setState({ isRunning: true, error: null });
    try {
      await action(...args);
      setState({ isRunning: false, error: null });
    } catch (error) {
      if (!(error instanceof AppError)) crashReporter.reportError(error);
      if (!isErrorInline) showSnackbar({ message: describeError(error) });
      setState({ isRunning: false, error });
    } finally {
      isRunningRef.current = false;
    }
  }

  return { ...state, runAction, errorMessage: state.error && describeError(state.error) };
}
