import Slider from '@react-native-community/slider';
import { StyleSheet, View } from 'react-native';
import AppText from './AppText.js';
import Row from './Row.js';
import { SIZES } from './tokens.js';
import { useColors } from './useColors.js';

/** An integer from 0 to 100 between two named ends. */
export default function RangeSlider({ label, minLabel, maxLabel, value, onChange }) {
  const colors = useColors();
  return (
    <View>
      <Row justify="space-between">
        <AppText variant="caption" color="textSecondary">
          {minLabel}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {maxLabel}
        </AppText>
      </Row>
      <Slider
        accessibilityLabel={label}
        minimumValue={0}
        maximumValue={100}
        step={5}
        value={value}
        onValueChange={(position) => onChange(Math.round(position))}
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.borderStrong}
        thumbTintColor={colors.primary}
        tapToSeek
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({ slider: { height: SIZES.touchTarget } });
