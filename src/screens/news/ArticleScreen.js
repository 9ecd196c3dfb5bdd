import { useEffect } from 'react';
import { ARTICLES } from '../../../functions/domain/news/collections.js';
import { isActiveMention } from '../../../functions/domain/news/mentions.js';
import CollectionBoundary from '../../components/common/CollectionBoundary.js';
import MentionQuote from '../../components/news/MentionQuote.js';
import RelatedArticles from '../../components/news/RelatedArticles.js';
import SummaryCard from '../../components/news/SummaryCard.js';
import { useServices } from '../../contexts/ServicesContext.js';
import AppText from '../../design/AppText.js';
import Badge from '../../design/Badge.js';
import Button from '../../design/Button.js';
import Card from '../../design/Card.js';
import Row from '../../design/Row.js';
import Screen from '../../design/Screen.js';
import SectionLabel from '../../design/SectionLabel.js';
import StatusView from '../../design/StatusView.js';
import { useArticleActions } from '../../hooks/news/useArticleActions.js';
import { useCollectionStore, useRecord } from '../../hooks/useRecords.js';
import { useTextActions } from '../../hooks/useTextActions.js';
import { formatInstant } from '../../i18n/format.js';
import { strings } from '../../i18n/strings.js';

const COLLECTIONS = [ARTICLES];
const MAX_EXCERPT_LINES = 10;
const { news } = strings;
const text = news.article;

function ArticleDetails({ article }) {
  const { clock } = useServices();
  const store = useCollectionStore(ARTICLES);
  const { openUrl } = useTextActions();
  const { draftPost, draftReply, dismissMention } = useArticleActions(article);

  useEffect(() => {
    store.updateRecord(article.id, { opened_at: clock.now().toISOString() });
  }, [store, article.id, clock]);

  const footer = (
    <Row wrap>
      <Button grow variant="secondary" label={news.draftPost} onPress={draftPost} />
      <Button grow label={news.draftReply} onPress={draftReply} />
    </Row>
  );
  return (
    <Screen title={article.source} footer={footer}>
      <AppText variant="title">{article.title}</AppText>
      <Row wrap justify="space-between">
        <AppText variant="caption" color="textSecondary">
          {formatInstant(article.published_at, 'dateTime')}
        </AppText>
        <Button
          isCompact
          variant="text"
          icon="open-outline"
          label={text.openOriginal}
          onPress={() => openUrl(article.url)}
        />
      </Row>
      {isActiveMention(article) && (
        <Card>
          <Row wrap justify="space-between">
            <Badge tone="warning" label={news.mentionsYou} />
            <Button isCompact variant="text" label={news.mentions.notMe} onPress={dismissMention} />
          </Row>
          {article.mention_context && (
            <MentionQuote context={article.mention_context} color="text" />
          )}
        </Card>
      )}
      <SummaryCard article={article} />
      {article.text !== '' && (
        <Card>
          <SectionLabel>{text.excerpt}</SectionLabel>
          <AppText numberOfLines={MAX_EXCERPT_LINES}>{article.text.replace(/\n/g, '\n\n')}</AppText>
        </Card>
      )}
      <RelatedArticles article={article} />
    </Screen>
  );
}

export default function ArticleScreen({ route }) {
  const article = useRecord(ARTICLES, route.params.articleId);
  return (
    <CollectionBoundary collections={COLLECTIONS} screenTitle={text.title}>
      {article ? (
        <ArticleDetails article={article} />
      ) : (
        <Screen title={text.title}>
          <StatusView icon="newspaper-outline" {...text.missing} />
        </Screen>
      )}
    </CollectionBoundary>
  );
}
