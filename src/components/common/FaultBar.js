import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useWorkspace } from '../../contexts/WorkspaceContext.js';
import Banner from '../../design/Banner.js';
import { SPACING, TONES } from '../../design/tokens.js';
import { useColors } from '../../design/useColors.js';
import { useClockCheck } from '../../hooks/useClockCheck.js';
import { describeError } from '../../i18n/describeError.js';
import { strings } from '../../i18n/strings.js';

const { dismiss, sync, tryAgain } = strings.common;

/** Returns the Banner props of the most serious current fault, or null. */
function useCurrentFault() {
  const { status, isSandbox, retryFailures, dismissCorruption } = useWorkspace();
  const { storageError, rejectedCount, corruptCount } = useStore(status);
  const isClockWrong = useClockCheck();
  const [isClockDismissed, setIsClockDismissed] = useState(false);

  const retryProps = { tone: 'error', actionLabel: tryAgain, onAction: retryFailures };
  const dismissProps = { tone: 'warning', actionLabel: dismiss };
  if (storageError) return { ...retryProps, message: describeError(storageError) };
  if (rejectedCount > 0) return { ...retryProps, message: sync.rejectedMessage(rejectedCount) };
  if (corruptCount > 0) {
    const message = isSandbox ? sync.corruptTrialMessage : sync.corruptMessage;
    return { ...dismissProps, message, onAction: dismissCorruption };
  }
  if (!isClockWrong || isClockDismissed) return null;
  return { ...dismissProps, message: sync.clockMessage, onAction: () => setIsClockDismissed(true) };
}

/** Sits below every screen while the device has a fault that concerns them all. */
export default function FaultBar() {
  const fault = useCurrentFault();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  if (fault === null) return null;
  const backgroundColor = colors[TONES[fault.tone].background];
  return (
    <View style={[styles.bar, { backgroundColor, paddingBottom: insets.bottom }]}>
      <Banner {...fault} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { paddingHorizontal: SPACING.xs } });
