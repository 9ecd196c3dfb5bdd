import { StyleSheet } from 'react-native';
import AppText from './AppText.js';
import Icon from './Icon.js';
import Row from './Row.js';
import Touchable from './Touchable.js';
import { RADII, SIZES, SPACING, TONES } from './tokens.js';
import { useColors } from './useColors.js';

const TONE_ICONS = {
  primary: 'information-circle',
  neutral: 'information-circle-outline',
  warning: 'alert-circle',
  error: 'alert-circle',
};

/** An inline message, with at most one action. */
export default function Banner({
  message,
  tone = 'warning',
  icon = TONE_ICONS[tone],
  actionLabel,
  onAction,
}) {
  const { foreground, background } = TONES[tone];
  return (
    <Row style={[styles.banner, { backgroundColor: useColors()[background] }]}>
      <Icon name={icon} color={foreground} size={20} />
      <Row wrap flex={1} gap="none" style={styles.content}>
        <AppText
          role={tone === 'error' ? 'alert' : undefined}
          aria-live="polite"
          variant="label"
          color={foreground}
          style={styles.message}
        >
          {message}
        </AppText>
        {actionLabel && (
          <Touchable label={actionLabel} onPress={() => onAction()} style={styles.action}>
            <AppText variant="label" color={foreground} style={styles.actionLabel}>
              {actionLabel}
            </AppText>
          </Touchable>
        )}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: RADII.control, paddingHorizontal: SPACING.md },
  content: { columnGap: SPACING.sm },
  // An action wider than the remaining width wraps below the message.
  message: { flexBasis: '60%', flexGrow: 1, paddingVertical: 10 },
  action: {
    minHeight: SIZES.touchTarget,
    minWidth: SIZES.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  actionLabel: { textDecorationLine: 'underline' },
});
