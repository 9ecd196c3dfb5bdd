import { StyleSheet } from 'react-native';
import { truncateText } from '../../../functions/domain/text.js';
import AppText from '../../design/AppText.js';
import Column from '../../design/Column.js';
import Icon from '../../design/Icon.js';
import Touchable from '../../design/Touchable.js';
import { SPACING } from '../../design/tokens.js';
import { formatInstant } from '../../i18n/format.js';
import { strings } from '../../i18n/strings.js';

const text = strings.voice.samples;
const MAX_PREVIEW_LENGTH = 300;

export function getSamplePreview(sampleText) {
  return truncateText(sampleText, MAX_PREVIEW_LENGTH).replace(/\s+/g, ' ');
}

export default function SampleItem({ sample, onPress }) {
  const preview = getSamplePreview(sample.text);
  return (
    <Touchable label={preview} onPress={onPress} style={styles.item}>
      <Column gap="xs" flex={1}>
        <AppText numberOfLines={3}>{preview}</AppText>
        <AppText variant="caption" color="textSecondary">
          {text.details(text.sources[sample.source], formatInstant(sample.created_at, 'short'))}
        </AppText>
      </Column>
      <Icon name="chevron-forward" color="textSecondary" size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
});
