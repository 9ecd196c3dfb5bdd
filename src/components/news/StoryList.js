import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useMemo } from 'react';
import { NEWS_SOURCES } from '../../../functions/domain/news/collections.js';
import { filterStories } from '../../../functions/domain/news/selectArticles.js';
import Button from '../../design/Button.js';
import LoadingView from '../../design/LoadingView.js';
import StatusView from '../../design/StatusView.js';
import { useNow } from '../../hooks/useNow.js';
import { useProfile } from '../../hooks/useProfile.js';
import { useRecords } from '../../hooks/useRecords.js';
import { strings } from '../../i18n/strings.js';
import NewsList from './NewsList.js';
import SourceBanner, { findSourceProblem } from './SourceBanner.js';
import StoryCard from './StoryCard.js';

const text = strings.news;

function EmptyFeed({ hasStories, refresh }) {
  const navigation = useNavigation();
  if (hasStories) return <StatusView icon="search-outline" {...text.noResults} />;
  if (refresh.isRunning) return <LoadingView message={text.loading} />;
  return (
    <StatusView
      icon="newspaper-outline"
      {...text.emptyFeed}
      actionLabel={text.addSource}
      onAction={() => navigation.navigate('NewsSources')}
    >
      <Button variant="text" label={text.refresh} onPress={refresh.requestRefresh} />
    </StatusView>
  );
}

export default function StoryList({ stories, topic, query, refresh }) {
  const now = useNow();
  const problem = findSourceProblem(useRecords(NEWS_SOURCES), useProfile().region);
  const deferredQuery = useDeferredValue(query);
  const matches = useMemo(
    () => filterStories(stories, { topic, query: deferredQuery }),
    [stories, topic, deferredQuery],
  );
  return (
    <NewsList
      key={topic}
      items={matches}
      renderCard={(story, index) => <StoryCard story={story} hasActions={index === 0} now={now} />}
      refresh={refresh}
      header={problem && stories.length > 0 && <SourceBanner problem={problem} />}
      emptyView={<EmptyFeed hasStories={stories.length > 0} refresh={refresh} />}
    />
  );
}
