import { StyleSheet } from 'react-native';
import AppText from '../../design/AppText.js';
import Card from '../../design/Card.js';
import Column from '../../design/Column.js';
import Icon from '../../design/Icon.js';
import Row from '../../design/Row.js';
import { SPACING } from '../../design/tokens.js';

export const SUMMARY_CARD_HEIGHT = 84;
const MAX_TITLE_SCALE = 1.6;
// Fits "commitments" at MAX_TITLE_SCALE. With less room, the texts wrap below the figure.
const MIN_TEXT_WIDTH = 172;

/** The card at the top of Home. It leads with a `figure` and its `suffix`, or with an `icon`. */
export default function SummaryCard({ figure, suffix = '', icon, title, subtitle, onPress }) {
  const headline = icon ? title : `${figure}${suffix} ${title}`;
  return (
    <Card
      variant="primary"
      label={`${headline}. ${subtitle}`}
      onPress={() => onPress()}
      style={styles.card}
    >
      <Row gap="md">
        <Row gap="none" flex={1} wrap style={styles.content}>
          {icon ? (
            <Icon name={icon} color="onPrimary" size={34} />
          ) : (
            <AppText variant="display" color="onPrimary" style={styles.figure}>
              {figure}
              <AppText variant="heading" color="onPrimary" maxFontSizeMultiplier={1.3}>
                {suffix}
              </AppText>
            </AppText>
          )}
          <Column gap="none" style={styles.texts}>
            <AppText variant="heading" color="onPrimary" maxFontSizeMultiplier={MAX_TITLE_SCALE}>
              {title}
            </AppText>
            <AppText variant="caption" color="onPrimary">
              {subtitle}
            </AppText>
          </Column>
        </Row>
        <Icon name="chevron-forward" color="onPrimary" size={18} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: SUMMARY_CARD_HEIGHT, justifyContent: 'center' },
  content: { columnGap: SPACING.md },
  figure: { flexShrink: 0 },
  texts: { flexGrow: 1, flexBasis: MIN_TEXT_WIDTH },
});
