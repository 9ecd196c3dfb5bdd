import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../design/AppText.js';
import Card from '../../design/Card.js';
import Column from '../../design/Column.js';
import Icon from '../../design/Icon.js';
import IconButton from '../../design/IconButton.js';
import Row from '../../design/Row.js';
import { RADII, SIZES, SPACING, TONES } from '../../design/tokens.js';
import { useColors } from '../../design/useColors.js';
import { strings } from '../../i18n/strings.js';

const text = strings.voice.match;
const BAR_HEIGHTS = [10, 17, 24];
const LEVELS = {
  low: { barCount: 1, tone: 'warning' },
  medium: { barCount: 2, tone: 'primary' },
  high: { barCount: 3, tone: 'primary' },
};

function LevelMeter({ level }) {
  const colors = useColors();
  const { barCount, tone } = LEVELS[level];
  const { foreground, background } = TONES[tone];
  return (
    <View aria-hidden style={[styles.meter, { backgroundColor: colors[background] }]}>
      {BAR_HEIGHTS.map((height, index) => (
        <View
          key={height}
          style={[
            styles.bar,
            { height, backgroundColor: colors[foreground] },
            index >= barCount && styles.emptyBar,
          ]}
        />
      ))}
    </View>
  );
}

function Reason({ reason }) {
  const { type, isMatch } = reason;
  const description = strings.voice.traits[type][isMatch ? 'match' : 'mismatch'](reason);
  return (
    <Row align="flex-start">
      <Icon
        name={isMatch ? 'checkmark' : 'remove'}
        color={isMatch ? 'success' : 'accent'}
        size={18}
      />
      <AppText variant="caption" color="textSecondary">
        {description}
      </AppText>
    </Row>
  );
}

/** Shows the result of judgeStyleMatch. */
function StyleMatchSummary({ match }) {
  const navigation = useNavigation();
  return (
    <Card>
      <Row gap="md">
        <LevelMeter level={match.level} />
        <Column gap="none" flex={1}>
          <AppText variant="heading" aria-live="polite">
            {text.levels[match.method][match.level]}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {text.basis(match.sampleCount)}
          </AppText>
        </Column>
        <IconButton
          icon="options-outline"
          color="textSecondary"
          label={text.openVoice}
          onPress={() => navigation.navigate('MyVoice')}
        />
      </Row>
      {match.reasons.map((reason) => (
        <Reason key={reason.id} reason={reason} />
      ))}
    </Card>
  );
}

export default memo(StyleMatchSummary);

const styles = StyleSheet.create({
  meter: {
    width: SIZES.button,
    height: SIZES.button,
    borderRadius: RADII.control,
    paddingBottom: 14,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
  bar: { width: 7, borderRadius: RADII.pill },
  emptyBar: { opacity: 0.22 },
});
