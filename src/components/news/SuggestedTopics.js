import { useMemo } from 'react';
import { EVENTS } from '../../../functions/domain/calendar/collections.js';
import { getEventDates } from '../../../functions/domain/calendar/eventTimes.js';
import { DRAFTS } from '../../../functions/domain/drafts/collections.js';
import { buildArticleSource } from '../../../functions/domain/news/selectArticles.js';
import { suggestTopics } from '../../../functions/domain/news/suggestTopics.js';
import { PUBLIC_PAGE } from '../../../functions/domain/page/collections.js';
import { useServices } from '../../contexts/ServicesContext.js';
import AppText from '../../design/AppText.js';
import Card from '../../design/Card.js';
import Column from '../../design/Column.js';
import SectionLabel from '../../design/SectionLabel.js';
import { TOP_STORY_ARTICLE_COUNT, useStories } from '../../hooks/news/useStories.js';
import { useProfile } from '../../hooks/useProfile.js';
import {
  useCollectionStatus,
  useCollectionStore,
  useRecords,
  useSingleton,
} from '../../hooks/useRecords.js';
import { formatCalendarDate } from '../../i18n/format.js';
import { describeEvent } from '../../i18n/formatEventTime.js';
import { strings } from '../../i18n/strings.js';

const { topics: text, reasons } = strings.news;
const NO_SOURCE = { source_article_id: null, source_text: '', event_id: null };

const TOPIC_DESCRIBERS = {
  story: ({ article, reason }) => ({
    title: article.title,
    caption: `${reasons[reason.type](reason.label)} · ${article.source}`,
    values: { idea: article.title, ...buildArticleSource(article) },
  }),
  event: (event, timeZone) => ({
    title: event.title,
    caption: text.event(formatCalendarDate(getEventDates(event, timeZone).firstDate, 'weekday')),
    values: { idea: describeEvent(event, timeZone), event_id: event.id },
  }),
  position: (position) => ({
    title: position.title,
    caption: text.position,
    values: { idea: `${position.title}\n${position.text}`.trim() },
  }),
};

export default function SuggestedTopics({ scope, onSelect }) {
  const { clock } = useServices();
  const stories = useStories(TOP_STORY_ARTICLE_COUNT);
  const events = useRecords(EVENTS);
  const [{ positions }] = useSingleton(PUBLIC_PAGE);
  const timeZone = useProfile().time_zone;
  // Drafts are read without subscribing, so typing an idea does not recompute the suggestions.
  const draftStore = useCollectionStore(DRAFTS);
  const areDraftsReady = useCollectionStatus(DRAFTS) === 'ready';
  const topics = useMemo(() => {
    if (!areDraftsReady) return [];
    return suggestTopics({
      stories,
      drafts: draftStore.getRecords(),
      events,
      positions,
      scope,
      now: clock.now(),
    });
  }, [areDraftsReady, stories, draftStore, events, positions, scope, clock]);

  if (topics.length === 0) return null;
  return (
    <Column gap="sm">
      <SectionLabel>{text.title}</SectionLabel>
      {topics.map(({ type, subject }) => {
        const { title, caption, values } = TOPIC_DESCRIBERS[type](subject, timeZone);
        return (
          <Card
            key={subject.id}
            variant="suggestion"
            label={title}
            accessibilityHint={caption}
            onPress={() => onSelect({ topicId: subject.id, ...NO_SOURCE, ...values })}
          >
            <Column gap="xs">
              <AppText variant="bodyStrong">{title}</AppText>
              <AppText variant="caption" color="textSecondary">
                {caption}
              </AppText>
            </Column>
          </Card>
        );
      })}
    </Column>
  );
}
