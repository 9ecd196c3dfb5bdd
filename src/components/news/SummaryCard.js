import AppText from '../../design/AppText.js';
import Banner from '../../design/Banner.js';
import Card from '../../design/Card.js';
import Divider from '../../design/Divider.js';
import Row from '../../design/Row.js';
import SectionLabel from '../../design/SectionLabel.js';
import { SUMMARY_CREDIT_COST, useArticleSummary } from '../../hooks/news/useArticleSummary.js';
import { describeError } from '../../i18n/describeError.js';
import { strings } from '../../i18n/strings.js';
import GuardedButton from '../common/GuardedButton.js';
import PaidRequestError from '../common/PaidRequestError.js';

const text = strings.news.article;

export default function SummaryCard({ article }) {
  const { summary, paidRequest, requestSummary } = useArticleSummary(article);

  if (summary) {
    return (
      <Card>
        <SectionLabel>{text.summary}</SectionLabel>
        {summary.summary.split('\n').map((bullet, index) => (
          <Row key={index} align="flex-start">
            <AppText aria-hidden variant="bodyStrong" color="primary" style={{ flexShrink: 0 }}>
              •
            </AppText>
            <AppText>{bullet}</AppText>
          </Row>
        ))}
        <Divider />
        <AppText variant="captionStrong" color="primary">
          {text.why}
        </AppText>
        <AppText>{summary.why_relevant}</AppText>
        <AppText variant="caption" color="textSecondary">
          {text.summaryNote}
        </AppText>
      </Card>
    );
  }
  if (paidRequest.error?.code === 'article_too_short') {
    return (
      <Banner
        tone="neutral"
        message={describeError(paidRequest.error)}
        actionLabel={strings.common.dismiss}
        onAction={paidRequest.dismissRequest}
      />
    );
  }
  return (
    <Card variant="suggestion">
      <AppText color="textSecondary">{text.summaryHint}</AppText>
      <PaidRequestError paidRequest={paidRequest} />
      <GuardedButton
        kind="ai"
        variant="secondary"
        creditCost={SUMMARY_CREDIT_COST}
        label={strings.news.summarize}
        isLoading={paidRequest.isRunning}
        onPress={requestSummary}
      />
    </Card>
  );
}
