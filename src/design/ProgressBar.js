import { clamp } from 'es-toolkit/math';
import { StyleSheet, View } from 'react-native';
import { RADII } from './tokens.js';
import { useColors } from './useColors.js';

export default function ProgressBar({ label, value, max = 100, color = 'primary', style }) {
  const colors = useColors();
  const percentage = max > 0 ? clamp((100 * value) / max, 0, 100) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={Math.round(max)}
      aria-valuenow={Math.round(value)}
      style={[styles.track, { backgroundColor: colors.surfaceMuted }, style]}
    >
      <View style={[styles.track, { width: `${percentage}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({ track: { height: 8, borderRadius: RADII.pill } });
