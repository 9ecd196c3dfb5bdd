import { AppError } from '../../domain/errors.js';
import { ARTICLES } from '../../domain/news/collections.js';
import { buildSummaryMessages, parseSummary } from '../../domain/news/summaryPrompt.js';
import { PUBLIC_PAGE } from '../../domain/page/collections.js';
import { SINGLETON_ID } from '../../domain/records/defineCollection.js';
import { runPaidRequest } from '../../server/credits.js';
import { buildUpdateData, getCollectionReference, readRecord } from '../../server/records.js';
import { requireConsent } from '../assistant/loadAuthor.js';

const MIN_FULL_TEXT_LENGTH = 1200;
const MIN_SUMMARIZED_LENGTH = 400;
const EXCERPT_ENDING = /(?:…|\.\.\.|read more|continue reading)\W*$/i;

/** Resolves to '' when the page cannot be fetched, which is usual behind a paywall. */
async function readPageText({ feedClient, logger }, url) {
  const { extractArticleText } = await import('../../parsers/feeds/parseWebPage.js');
  try {
    return extractArticleText(await feedClient.fetchDocument(url));
  } catch (error) {
    if (!(error instanceof AppError)) throw error;
    logger.info('Article page not read', { code: error.code });
    return '';
  }
}

async function readArticleText(context, { text, url }) {
  if (text.length >= MIN_FULL_TEXT_LENGTH && !EXCERPT_ENDING.test(text)) return text;
  const pageText = await readPageText(context, url);
  const longestText = pageText.length > text.length ? pageText : text;
  if (longestText.length < MIN_SUMMARIZED_LENGTH) {
    throw new AppError(
      'article_too_short',
      `A summary needs ${MIN_SUMMARIZED_LENGTH} characters, got ${longestText.length}`,
    );
  }
  return longestText;
}

/** Resolves to `{ summary, why_relevant }`. The article's id is the request id, so it is charged once. */
export async function summariseArticle(context, { input, profile }) {
  const { firestore, languageModel, clock } = context;
  const article = await readRecord(firestore, profile.id, ARTICLES, input.article_id);
  if (article === null)
    throw new AppError('article_missing', `No article has id ${input.article_id}`);
  if (article.summary !== null)
    return { summary: article.summary, why_relevant: article.why_relevant };

  const result = await runPaidRequest(context, {
    profile,
    requestId: article.id,
    usageType: 'summary',
    maxCreditCost: 1,
    async generateResult() {
      requireConsent(profile);
      const [text, page] = await Promise.all([
        readArticleText(context, article),
        readRecord(firestore, profile.id, PUBLIC_PAGE, SINGLETON_ID),
      ]);
      const messages = buildSummaryMessages({
        profile,
        positions: page?.positions ?? [],
        title: article.title,
        text,
      });
      return {
        result: parseSummary(await languageModel.generateText({ messages })),
        creditCost: 1,
      };
    },
  });
  await getCollectionReference(firestore, profile.id, ARTICLES)
    .doc(article.id)
    .update(buildUpdateData(clock.now(), result));
  return result;
}
