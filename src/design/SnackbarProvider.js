import { useContext, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { ShowSnackbarContext, SnackbarMessageContext } from './snackbarContexts.js';

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 10000;

/** Returns `showSnackbar({ message, actionLabel?, onAction? })`. */
export function useSnackbar() {
  return useContext(ShowSnackbarContext);
}

/** Holds the message, which outlives navigation. Screen and BottomSheet draw it. */
export default function SnackbarProvider({ children }) {
  const [snackbar, setSnackbar] = useState(null);
  useEffect(() => {
    if (snackbar === null) return undefined;
    AccessibilityInfo.announceForAccessibility(snackbar.message);
    const durationMs = snackbar.actionLabel ? ACTION_DURATION_MS : MESSAGE_DURATION_MS;
    const timer = setTimeout(() => setSnackbar(null), durationMs);
    return () => clearTimeout(timer);
  }, [snackbar]);
  return (
    <ShowSnackbarContext value={setSnackbar}>
      <SnackbarMessageContext value={snackbar}>{children}</SnackbarMessageContext>
    </ShowSnackbarContext>
  );
}
