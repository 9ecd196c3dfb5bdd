import { useMemo, useState } from 'react';
import { listProfileNames } from '../../../functions/domain/news/profileNames.js';
import { selectMentions } from '../../../functions/domain/news/selectArticles.js';
import ListGroup from '../../design/ListGroup.js';
import ListItem from '../../design/ListItem.js';
import StatusView from '../../design/StatusView.js';
import { useNow } from '../../hooks/useNow.js';
import { useProfile } from '../../hooks/useProfile.js';
import { strings } from '../../i18n/strings.js';
import MentionCard from './MentionCard.js';
import NameAliasSheet from './NameAliasSheet.js';
import NewsList from './NewsList.js';

const text = strings.news.mentions;

export default function MentionList({ articles, stories, refresh }) {
  const now = useNow();
  const names = listProfileNames(useProfile());
  const [isEditingNames, setIsEditingNames] = useState(false);
  const mentions = useMemo(() => selectMentions(articles), [articles]);
  const findStory = (article) => stories.find((story) => story.articles.includes(article));
  return (
    <>
      <NewsList
        items={mentions}
        renderCard={(article) => (
          <MentionCard article={article} story={findStory(article)} now={now} />
        )}
        refresh={refresh}
        header={
          <ListGroup>
            <ListItem
              icon="person-outline"
              title={text.watching}
              subtitle={names.join(', ')}
              numberOfLines={2}
              onPress={() => setIsEditingNames(true)}
            />
          </ListGroup>
        }
        emptyView={<StatusView icon="at-outline" {...text.empty} />}
      />
      {isEditingNames && <NameAliasSheet onClose={() => setIsEditingNames(false)} />}
    </>
  );
}
