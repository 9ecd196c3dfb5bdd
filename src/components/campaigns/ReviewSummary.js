import { sum } from 'es-toolkit/math';
import { EXCLUSION_REASONS } from '../../../functions/domain/campaigns/audience.js';
import Column from '../../design/Column.js';
import ListSection from '../../design/ListSection.js';
import ProgressBar from '../../design/ProgressBar.js';
import { formatElapsedTime } from '../../i18n/formatElapsedTime.js';
import { strings } from '../../i18n/strings.js';
import CheckLine from '../reach/CheckLine.js';
import CountItem from '../reach/CountItem.js';

const text = strings.campaigns.confirmation;

function describeTest(lastTest, review, now) {
  if (lastTest === null) return { text: text.untested, isWarning: true };
  if (lastTest.message_hash !== review.message_hash)
    return { text: text.testOutdated, isWarning: true };
  return { text: text.tested(formatElapsedTime(lastTest.at, now)) };
}

/** Shows the server's `review`: who is left out and why, and what has been checked. */
export default function ReviewSummary({ campaign, review, now }) {
  const { channel } = campaign;
  const { recipient_count: recipientCount, exclusion_counts: exclusionCounts } = review;
  const excludedCount = sum(Object.values(exclusionCounts));
  return (
    <>
      <ProgressBar label={text.share} value={recipientCount} max={recipientCount + excludedCount} />
      <ListSection title={text.excluded(excludedCount)}>
        {EXCLUSION_REASONS.filter((reason) => exclusionCounts[reason] > 0).map((reason) => (
          <CountItem
            key={reason}
            title={strings.campaigns.reasons[channel][reason]}
            count={exclusionCounts[reason]}
          />
        ))}
      </ListSection>
      <Column gap="sm">
        <CheckLine text={text.included[channel]} />
        <CheckLine {...describeTest(campaign.last_test, review, now)} />
        <CheckLine
          text={text.dailyLimit(channel, review)}
          isWarning={recipientCount > review.remaining_count}
        />
      </Column>
    </>
  );
}
