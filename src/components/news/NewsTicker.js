import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { ARTICLES, NEWS_SOURCES } from '../../../functions/domain/news/collections.js';
import AppText from '../../design/AppText.js';
import Card from '../../design/Card.js';
import Row from '../../design/Row.js';
import { RADII, TYPOGRAPHY } from '../../design/tokens.js';
import { useColors } from '../../design/useColors.js';
import { TOP_STORY_ARTICLE_COUNT, useStories } from '../../hooks/news/useStories.js';
import { useTicker } from '../../hooks/news/useTicker.js';
import { useNow } from '../../hooks/useNow.js';
import { useOnlineStatus } from '../../hooks/useOnlineStatus.js';
import { useOpenLink } from '../../hooks/useOpenLink.js';
import { useCollectionStatus, useRecords } from '../../hooks/useRecords.js';
import { formatElapsedTime } from '../../i18n/formatElapsedTime.js';
import { strings } from '../../i18n/strings.js';

const MAX_STORY_COUNT = 5;
const text = strings.news.ticker;
const ACTION_STEPS = { next: 1, previous: -1 };
const ACCESSIBILITY_ACTIONS = Object.keys(ACTION_STEPS).map((name) => ({
  name,
  label: text[name],
}));

function TickerCard({ stories }) {
  const navigation = useNavigation();
  const colors = useColors();
  const now = useNow();
  const viewRef = useRef(null);
  const { index, gesture, slideStyle, moveBy, isSliding } = useTicker(stories.length, viewRef);
  const { article, reason } = stories[index];
  const overline =
    reason.type === 'mention'
      ? `${strings.news.mentionsYou} · ${article.source}`
      : `${article.source} · ${formatElapsedTime(article.published_at, now)}`;

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View ref={viewRef} collapsable={false}>
        <Card
          label={`${article.title}, ${overline}`}
          accessibilityHint={text.position(index + 1, stories.length)}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) => moveBy(ACTION_STEPS[nativeEvent.actionName])}
          onPress={() => !isSliding() && navigation.navigate('Article', { articleId: article.id })}
          style={styles.card}
        >
          <Row justify="space-between">
            <AppText variant="overline" color="textSecondary" numberOfLines={1}>
              {overline}
            </AppText>
            <Row gap="xs">
              {stories.map(({ id }) => (
                <View
                  key={id}
                  style={[
                    styles.dot,
                    { backgroundColor: id === article.id ? colors.primary : colors.border },
                  ]}
                />
              ))}
            </Row>
          </Row>
          <Animated.View style={slideStyle}>
            <AppText variant="bodyStrong" numberOfLines={2} style={styles.headline}>
              {article.title}
            </AppText>
          </Animated.View>
        </Card>
      </View>
    </GestureDetector>
  );
}

/** It has TickerCard's height, so Home does not shift when the first stories arrive. */
function EmptyTicker() {
  const openLink = useOpenLink();
  const isOnline = useOnlineStatus();
  const isLoading = useCollectionStatus(ARTICLES) === 'loading';
  const isFirstFetch = useRecords(NEWS_SOURCES).every(({ status }) => status === 'pending');
  const title = isLoading || (isOnline && isFirstFetch) ? strings.news.loading : text.empty;
  return (
    <Card label={title} onPress={() => openLink({ name: 'news' })}>
      <AppText variant="overline" color="textSecondary">
        {text.overline}
      </AppText>
      <AppText variant="bodyStrong" style={styles.headline}>
        {title}
      </AppText>
    </Card>
  );
}

export default function NewsTicker() {
  const stories = useStories(TOP_STORY_ARTICLE_COUNT).slice(0, MAX_STORY_COUNT);
  return stories.length > 0 ? <TickerCard stories={stories} /> : <EmptyTicker />;
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden' },
  dot: { width: 5, height: 5, borderRadius: RADII.pill },
  // Two lines are reserved, so the content below does not jump between headlines.
  headline: { minHeight: 2 * TYPOGRAPHY.bodyStrong.lineHeight },
});
