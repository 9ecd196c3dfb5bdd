import { useNavigation } from '@react-navigation/native';
import { ARTICLES } from '../../../functions/domain/news/collections.js';
import { buildArticleSource } from '../../../functions/domain/news/selectArticles.js';
import { SCOPE_TABLE } from '../../../functions/domain/roles/roleTable.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { useSnackbar } from '../../design/SnackbarProvider.js';
import { strings } from '../../i18n/strings.js';
import { useDraftNavigation } from '../drafts/useDraftNavigation.js';
import { useCollectionStore } from '../useRecords.js';
import { useScope } from '../useScope.js';

export function useArticleActions(article) {
  const navigation = useNavigation();
  const { clock } = useServices();
  const store = useCollectionStore(ARTICLES);
  const showSnackbar = useSnackbar();
  const { startDraft } = useDraftNavigation();
  const { topicPurposes } = SCOPE_TABLE[useScope().scope];
  const setDismissed = (isDismissed) =>
    store.updateRecord(article.id, { is_mention_dismissed: isDismissed });

  function startArticleDraft(values) {
    store.updateRecord(article.id, { opened_at: clock.now().toISOString() });
    startDraft({ ...values, ...buildArticleSource(article) });
  }

  return {
    openArticle: () => navigation.push('Article', { articleId: article.id }),
    draftPost: () =>
      startArticleDraft({ kind: 'post', idea: article.title, purpose: topicPurposes.article }),
    draftReply: () =>
      startArticleDraft({ kind: 'reply', idea: strings.news.replyIdea(article.title) }),
    dismissMention() {
      setDismissed(true);
      showSnackbar({
        message: strings.news.mentions.dismissed,
        actionLabel: strings.common.undo,
        onAction: () => setDismissed(false),
      });
    },
  };
}
