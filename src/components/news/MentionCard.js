import AppText from '../../design/AppText.js';
import Button from '../../design/Button.js';
import Card from '../../design/Card.js';
import Row from '../../design/Row.js';
import { useArticleActions } from '../../hooks/news/useArticleActions.js';
import { strings } from '../../i18n/strings.js';
import ArticleHeadline from './ArticleHeadline.js';
import MentionQuote from './MentionQuote.js';

const text = strings.news;

/** `story` is the article's story while that is in the feed. */
export default function MentionCard({ article, story, now }) {
  const { openArticle, draftReply, dismissMention } = useArticleActions(article);
  const otherSources = [...new Set(story?.articles.map(({ source }) => source))].filter(
    (source) => source !== article.source,
  );
  return (
    <Card>
      <ArticleHeadline
        article={article}
        badgeLabel={article.opened_at === null && text.unread}
        now={now}
        onPress={openArticle}
      >
        {article.mention_context && <MentionQuote context={article.mention_context} />}
        {otherSources.length > 0 && (
          <AppText variant="caption" color="primary">
            {text.mentions.alsoIn(otherSources)}
          </AppText>
        )}
      </ArticleHeadline>
      <Row wrap>
        <Button
          isCompact
          variant="secondary"
          icon="arrow-undo-outline"
          label={text.draftReply}
          onPress={draftReply}
        />
        <Button isCompact variant="text" label={text.mentions.notMe} onPress={dismissMention} />
      </Row>
    </Card>
  );
}
