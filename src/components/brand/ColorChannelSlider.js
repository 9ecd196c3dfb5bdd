import Slider from '@react-native-community/slider';
import { range } from 'es-toolkit/math';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { formatHexColor } from '../../../functions/domain/brand/colors.js';
import AppText from '../../design/AppText.js';
import { SIZES, SPACING } from '../../design/tokens.js';
import { useColors } from '../../design/useColors.js';
import { strings } from '../../i18n/strings.js';

const CHANNEL_MAXIMUMS = { h: 359, s: 100, l: 100 };
const STOP_OFFSETS = range(7).map((index) => index / 6);
const TRACK_HEIGHT = 14;

/** Sets `channel` ('h', 's' or 'l') of the colour `hsl`. Its track shows the colours that it reaches. */
export default function ColorChannelSlider({ channel, hsl, onChange }) {
  const colors = useColors();
  const label = strings.brand.picker.channels[channel];
  const maximum = CHANNEL_MAXIMUMS[channel];
  return (
    <View>
      <AppText variant="label">{label}</AppText>
      <View style={styles.control}>
        <View style={styles.track}>
          <Svg width="100%" height={TRACK_HEIGHT}>
            <Defs>
              <LinearGradient id={`channel-${channel}`}>
                {STOP_OFFSETS.map((offset) => (
                  <Stop
                    key={offset}
                    offset={offset}
                    stopColor={formatHexColor({ ...hsl, [channel]: offset * maximum })}
                  />
                ))}
              </LinearGradient>
            </Defs>
            <Rect
              width="100%"
              height={TRACK_HEIGHT}
              rx={TRACK_HEIGHT / 2}
              fill={`url(#channel-${channel})`}
            />
          </Svg>
        </View>
        <Slider
          accessibilityLabel={label}
          maximumValue={maximum}
          step={1}
          value={hsl[channel]}
          onValueChange={(value) =>
            value !== hsl[channel] && onChange({ ...hsl, [channel]: value })
          }
          minimumTrackTintColor="transparent"
          maximumTrackTintColor="transparent"
          thumbTintColor={colors.text}
          tapToSeek
          style={styles.control}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  control: { height: SIZES.touchTarget, justifyContent: 'center' },
  track: { position: 'absolute', left: SPACING.xs, right: SPACING.xs },
});
