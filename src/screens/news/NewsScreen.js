import { useState } from 'react';
import { ARTICLES } from '../../../functions/domain/news/collections.js';
import { countUnreadMentions } from '../../../functions/domain/news/mentions.js';
import CollectionBoundary from '../../components/common/CollectionBoundary.js';
import ConnectionBanner from '../../components/common/ConnectionBanner.js';
import MentionList from '../../components/news/MentionList.js';
import StoryList from '../../components/news/StoryList.js';
import Banner from '../../design/Banner.js';
import Chip from '../../design/Chip.js';
import ChipGroup from '../../design/ChipGroup.js';
import IconButton from '../../design/IconButton.js';
import Screen from '../../design/Screen.js';
import SearchField from '../../design/SearchField.js';
import SegmentedControl from '../../design/SegmentedControl.js';
import { useNewsRefresh } from '../../hooks/news/useNewsRefresh.js';
import { useStories } from '../../hooks/news/useStories.js';
import { useProfile } from '../../hooks/useProfile.js';
import { useRecords } from '../../hooks/useRecords.js';
import { strings } from '../../i18n/strings.js';

const COLLECTIONS = [ARTICLES];
const text = strings.news;

export default function NewsScreen({ navigation, route }) {
  const section = route.params?.section ?? 'feed';
  const articles = useRecords(ARTICLES);
  const stories = useStories();
  const refresh = useNewsRefresh();
  const { topics } = useProfile();
  const [selectedTopic, setSelectedTopic] = useState(null);
  // null while the search field is closed.
  const [query, setQuery] = useState(null);
  const topic = topics.includes(selectedTopic) ? selectedTopic : null;
  const isFeed = section === 'feed';
  const isSearching = query !== null;

  const headerButtons = (
    <>
      {isFeed && (
        <IconButton
          icon={isSearching ? 'close' : 'search-outline'}
          label={isSearching ? text.closeSearch : strings.common.search}
          onPress={() => setQuery(isSearching ? null : '')}
        />
      )}
      <IconButton
        icon="options-outline"
        label={text.sources.title}
        onPress={() => navigation.navigate('NewsSources')}
      />
    </>
  );
  const toolbar = (
    <>
      <ConnectionBanner message={text.offline} />
      {refresh.errorMessage && (
        <Banner
          tone="error"
          message={refresh.errorMessage}
          actionLabel={strings.common.tryAgain}
          onAction={refresh.requestRefresh}
        />
      )}
      <SegmentedControl
        options={[
          { value: 'feed', label: text.feed },
          { value: 'mentions', label: text.mentionsTab(countUnreadMentions(articles)) },
        ]}
        value={section}
        onChange={(value) => navigation.setParams({ section: value })}
      />
      {isFeed && isSearching && (
        <SearchField autoFocus label={text.search} value={query} onChangeText={setQuery} />
      )}
      {isFeed && topics.length > 0 && (
        <ChipGroup isScrollable>
          {[null, ...topics].map((name) => (
            <Chip
              key={name}
              label={name ?? text.forYou}
              isSelected={name === topic}
              onPress={() => setSelectedTopic(name)}
            />
          ))}
        </ChipGroup>
      )}
    </>
  );

  return (
    <Screen title={text.title} trailing={headerButtons} toolbar={toolbar} isScrollable={false}>
      <CollectionBoundary collections={COLLECTIONS}>
        {isFeed ? (
          <StoryList stories={stories} topic={topic} query={query ?? ''} refresh={refresh} />
        ) : (
          <MentionList articles={articles} stories={stories} refresh={refresh} />
        )}
      </CollectionBoundary>
    </Screen>
  );
}
