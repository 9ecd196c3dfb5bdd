import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { ARTICLES } from '../../../functions/domain/news/collections.js';
import { findRelatedArticles } from '../../../functions/domain/news/selectArticles.js';
import ListItem from '../../design/ListItem.js';
import ListSection from '../../design/ListSection.js';
import { useNow } from '../../hooks/useNow.js';
import { useProfile } from '../../hooks/useProfile.js';
import { useRecords } from '../../hooks/useRecords.js';
import { formatElapsedTime } from '../../i18n/formatElapsedTime.js';
import { strings } from '../../i18n/strings.js';

export default function RelatedArticles({ article }) {
  const navigation = useNavigation();
  const articles = useRecords(ARTICLES);
  const profile = useProfile();
  const now = useNow();
  const groups = useMemo(
    () => findRelatedArticles(article, articles, { profile, now }),
    [article, articles, profile, now],
  );
  return Object.entries(groups).map(([groupName, groupArticles]) => (
    <ListSection key={groupName} title={strings.news.article[groupName]}>
      {groupArticles.map(({ id, title, source, published_at }) => (
        <ListItem
          key={id}
          title={title}
          subtitle={`${source} · ${formatElapsedTime(published_at, now)}`}
          onPress={() => navigation.push('Article', { articleId: id })}
        />
      ))}
    </ListSection>
  ));
}
