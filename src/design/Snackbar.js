import { useContext } from 'react';
import { StyleSheet } from 'react-native';
import AppText from './AppText.js';
import Row from './Row.js';
import Touchable from './Touchable.js';
import { ShowSnackbarContext, SnackbarMessageContext } from './snackbarContexts.js';
import { RADII, SIZES, SPACING } from './tokens.js';
import { useColors } from './useColors.js';

/** Draws the current message at the bottom of its parent. */
export default function Snackbar() {
  const snackbar = useContext(SnackbarMessageContext);
  const showSnackbar = useContext(ShowSnackbarContext);
  const colors = useColors();
  if (snackbar === null) return null;

  function handleAction() {
    showSnackbar(null);
    snackbar.onAction();
  }

  return (
    <Row style={[styles.snackbar, { backgroundColor: colors.text }]}>
      <AppText variant="label" color="background" style={styles.message}>
        {snackbar.message}
      </AppText>
      {snackbar.actionLabel && (
        <Touchable label={snackbar.actionLabel} onPress={handleAction} style={styles.action}>
          <AppText variant="bodyStrong" color="primaryContainer">
            {snackbar.actionLabel}
          </AppText>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  snackbar: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    bottom: SPACING.md,
    borderRadius: RADII.control,
    paddingHorizontal: SPACING.lg,
  },
  message: { flex: 1, paddingVertical: 14 },
  action: {
    minHeight: SIZES.touchTarget,
    minWidth: SIZES.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
