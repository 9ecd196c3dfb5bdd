import { STYLE_SAMPLES } from '../../../functions/domain/voice/collections.js';
import {
  canSampleDraft,
  getDraftSampleOptions,
  isDraftSampled,
} from '../../../functions/domain/voice/samples/draftSamples.js';
import AppText from '../../design/AppText.js';
import Banner from '../../design/Banner.js';
import Button from '../../design/Button.js';
import Card from '../../design/Card.js';
import Row from '../../design/Row.js';
import { useRecords } from '../../hooks/useRecords.js';
import { useSampleAdder } from '../../hooks/voice/useSampleAdder.js';
import { strings } from '../../i18n/strings.js';
import RuleProposals from './RuleProposals.js';

const text = strings.voice.samples.drafts;

/** Offers what a published `draft` can teach: a new sample, and a rule from recurring edits. */
export default function UseAsSampleCard({ draft }) {
  const samples = useRecords(STYLE_SAMPLES);
  const { runAction: addSamples, isRunning } = useSampleAdder();
  return (
    <>
      {isDraftSampled(draft, samples) && (
        <Banner tone="neutral" icon="checkmark-circle-outline" message={text.used} />
      )}
      {canSampleDraft(draft, samples) && (
        <Card variant="suggestion">
          <AppText variant="bodyStrong">{text.offerTitle}</AppText>
          <AppText color="textSecondary">{text.offerMessage}</AppText>
          <Row>
            <Button
              isCompact
              variant="secondary"
              icon="add"
              label={text.offerAction}
              isLoading={isRunning}
              onPress={() => addSamples([draft.body], getDraftSampleOptions(draft))}
            />
          </Row>
        </Card>
      )}
      <RuleProposals maxCount={1} />
    </>
  );
}
