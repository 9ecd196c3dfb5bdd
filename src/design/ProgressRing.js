import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import AppText from './AppText.js';
import { useColors } from './useColors.js';

/** Shows `value`, from 0 to 100, as a number inside an arc. */
export default function ProgressRing({ label, value, size = 64 }) {
  const colors = useColors();
  const strokeWidth = size / 8;
  const center = size / 2;
  const circle = { cx: center, cy: center, r: center - strokeWidth / 2, strokeWidth, fill: 'none' };
  const circumference = 2 * Math.PI * circle.r;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(value)}
      style={[styles.ring, { width: size, height: size }]}
    >
      <Svg width={size} height={size} style={styles.arc}>
        <Circle {...circle} stroke={colors.surfaceMuted} />
        {value > 0 && (
          <Circle
            {...circle}
            stroke={colors.primary}
            strokeLinecap="round"
            strokeDasharray={[(circumference * value) / 100, circumference]}
          />
        )}
      </Svg>
      <AppText
        variant="heading"
        allowFontScaling={false}
        style={{ fontSize: size / 3, lineHeight: size / 2 }}
      >
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  arc: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
