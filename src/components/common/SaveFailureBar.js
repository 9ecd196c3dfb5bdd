import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useWorkspace } from '../../contexts/WorkspaceContext.js';
import Banner from '../../design/Banner.js';
import { SPACING } from '../../design/tokens.js';
import { useColors } from '../../design/useColors.js';
import { describeError } from '../../i18n/describeError.js';
import { strings } from '../../i18n/strings.js';

function selectFailureMessage({ storageError, rejectedCount, corruptCount }) {
  if (storageError) return describeError(storageError);
  if (rejectedCount > 0) return strings.common.sync.rejectedMessage(rejectedCount);
  return corruptCount > 0 ? strings.common.sync.corruptMessage : null;
}

/** Sits below every screen while a change could not be saved or was rejected. */
export default function SaveFailureBar() {
  const workspace = useWorkspace();
  const message = useStore(workspace.status, selectFailureMessage);
  const colors = useColors();
  const insets = useSafeAreaInsets();
  if (message === null) return null;
  const isRetryable = message !== strings.common.sync.corruptMessage;
  return (
    <View
      style={[styles.bar, { backgroundColor: colors.errorContainer, paddingBottom: insets.bottom }]}
    >
      <Banner
        tone="error"
        message={message}
        actionLabel={isRetryable ? strings.common.tryAgain : strings.common.dismiss}
        onAction={workspace.retryFailures}
      />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { paddingHorizontal: SPACING.xs } });
