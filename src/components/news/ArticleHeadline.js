import { StyleSheet } from 'react-native';
import AppText from '../../design/AppText.js';
import Badge from '../../design/Badge.js';
import Row from '../../design/Row.js';
import Touchable from '../../design/Touchable.js';
import { SIZES } from '../../design/tokens.js';
import { formatElapsedTime } from '../../i18n/formatElapsedTime.js';
import { strings } from '../../i18n/strings.js';

/** The tappable part of a card: source, age, title, and `children` below them. */
export default function ArticleHeadline({
  article,
  otherOutletCount = 0,
  badgeLabel,
  now,
  onPress,
  children,
}) {
  const outlets = strings.news.otherOutlets(article.source, otherOutletCount);
  return (
    <Touchable onPress={onPress} style={styles.headline}>
      <Row wrap>
        <AppText variant="caption" color="textSecondary">
          {`${outlets} · ${formatElapsedTime(article.published_at, now)}`}
        </AppText>
        {badgeLabel && <Badge tone="warning" label={badgeLabel} />}
      </Row>
      <AppText variant="heading">{article.title}</AppText>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({ headline: { minHeight: SIZES.touchTarget, gap: 6 } });
