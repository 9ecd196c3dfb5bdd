import AppText from '../../design/AppText.js';
import Button from '../../design/Button.js';
import Card from '../../design/Card.js';
import Icon from '../../design/Icon.js';
import Row from '../../design/Row.js';
import { useArticleActions } from '../../hooks/news/useArticleActions.js';
import { SUMMARY_CREDIT_COST, useArticleSummary } from '../../hooks/news/useArticleSummary.js';
import { strings } from '../../i18n/strings.js';
import GuardedButton from '../common/GuardedButton.js';
import ArticleHeadline from './ArticleHeadline.js';
import MentionQuote from './MentionQuote.js';

const text = strings.news;
const BUTTON_PROPS = { grow: true, isCompact: true, variant: 'secondary' };

function StoryActions({ article }) {
  const { openArticle, draftPost } = useArticleActions(article);
  const { summary, requestSummary } = useArticleSummary(article);
  const draftButton = <Button {...BUTTON_PROPS} label={text.draftPost} onPress={draftPost} />;

  function summarizeAndOpen() {
    requestSummary();
    openArticle();
  }

  if (summary) {
    return (
      <Row wrap>
        {draftButton}
        <Button {...BUTTON_PROPS} label={text.readSummary} onPress={openArticle} />
      </Row>
    );
  }
  return (
    <GuardedButton
      {...BUTTON_PROPS}
      kind="ai"
      creditCost={SUMMARY_CREDIT_COST}
      label={text.summarize}
      sibling={draftButton}
      onPress={summarizeAndOpen}
    />
  );
}

function StoryReason({ reason }) {
  const isPosition = reason.type === 'position';
  return (
    <Row gap="xs">
      {isPosition && <Icon name="flag" color="primary" size={14} />}
      <AppText variant="caption" color={isPosition ? 'primary' : 'textSecondary'}>
        {text.reasons[reason.type](reason.label)}
      </AppText>
    </Row>
  );
}

export default function StoryCard({
  story: { article, reason, otherOutletCount },
  hasActions,
  now,
}) {
  const { openArticle } = useArticleActions(article);
  const isMention = reason.type === 'mention';
  return (
    <Card>
      <ArticleHeadline
        article={article}
        otherOutletCount={otherOutletCount}
        badgeLabel={isMention && text.mentionsYou}
        now={now}
        onPress={openArticle}
      >
        {isMention && article.mention_context ? (
          <MentionQuote context={article.mention_context} />
        ) : (
          <StoryReason reason={reason} />
        )}
      </ArticleHeadline>
      {hasActions && <StoryActions article={article} />}
    </Card>
  );
}
