import { StyleSheet, View } from 'react-native';
import AppText from './AppText.js';
import Icon from './Icon.js';
import { RADII, SPACING, TONES } from './tokens.js';
import { useColors } from './useColors.js';

export default function Badge({ label, icon, tone = 'primary' }) {
  const { foreground, background } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: useColors()[background] }]}>
      {icon && <Icon name={icon} color={foreground} size={13} />}
      <AppText variant="captionStrong" color={foreground}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: SPACING.xs,
    borderRadius: RADII.pill,
    paddingHorizontal: 10,
    paddingVertical: 3,
  },
});
