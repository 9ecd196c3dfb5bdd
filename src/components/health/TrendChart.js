import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Polyline } from 'react-native-svg';
import { useColors } from '../../design/useColors.js';
import { strings } from '../../i18n/strings.js';

const HEIGHT = 48;
const INSET = 5;
// A smaller range would draw a change of one point as a steep slope.
const MIN_TOTAL_RANGE = 10;

/** Draws the `points` of buildHealthTrend, which span `dayCount` days, at least one. */
export default function TrendChart({ points, dayCount }) {
  const { primary } = useColors();
  const [width, setWidth] = useState(0);
  const totals = points.map(({ total }) => total);
  const minTotal = Math.min(...totals);
  const maxTotal = Math.max(...totals);
  const scale = (HEIGHT - 2 * INSET) / Math.max(MIN_TOTAL_RANGE, maxTotal - minTotal);
  const coordinates = points.map(({ dayIndex, total }) => [
    INSET + ((width - 2 * INSET) * dayIndex) / dayCount,
    HEIGHT / 2 - (total - (minTotal + maxTotal) / 2) * scale,
  ]);
  const [lastX, lastY] = coordinates.at(-1);

  return (
    <View
      accessible
      role="img"
      aria-label={strings.health.trendChart(totals[0], totals.at(-1))}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={styles.chart}
    >
      <Svg width={width} height={HEIGHT}>
        <Polyline
          points={coordinates.join(' ')}
          fill="none"
          stroke={primary}
          strokeWidth={3}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Circle cx={lastX} cy={lastY} r={4} fill={primary} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ chart: { height: HEIGHT } });
