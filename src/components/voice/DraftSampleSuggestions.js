import { useMemo } from 'react';
import { DRAFTS } from '../../../functions/domain/drafts/collections.js';
import { getDraftTitle } from '../../../functions/domain/drafts/draftTitle.js';
import { sortByRecency } from '../../../functions/domain/drafts/groupDrafts.js';
import {
  canSampleDraft,
  getDraftSampleOptions,
} from '../../../functions/domain/voice/samples/draftSamples.js';
import AppText from '../../design/AppText.js';
import Card from '../../design/Card.js';
import Column from '../../design/Column.js';
import Icon from '../../design/Icon.js';
import Row from '../../design/Row.js';
import SectionLabel from '../../design/SectionLabel.js';
import { useRecords } from '../../hooks/useRecords.js';
import { useSampleAdder } from '../../hooks/voice/useSampleAdder.js';
import { strings } from '../../i18n/strings.js';
import { getSamplePreview } from './SampleItem.js';

const text = strings.voice.samples.drafts;
const MAX_CHECKED_DRAFT_COUNT = 50;
const MAX_SUGGESTION_COUNT = 2;

/** Offers recent published drafts that the user wrote and that are not among `samples`. */
export default function DraftSampleSuggestions({ samples }) {
  const drafts = useRecords(DRAFTS);
  const { runAction: addSamples } = useSampleAdder();
  const suggestedDrafts = useMemo(
    () =>
      sortByRecency(drafts)
        .slice(0, MAX_CHECKED_DRAFT_COUNT)
        .filter((draft) => canSampleDraft(draft, samples))
        .slice(0, MAX_SUGGESTION_COUNT),
    [drafts, samples],
  );
  if (suggestedDrafts.length === 0) return null;
  return (
    <Column gap="sm">
      <SectionLabel>{text.heading}</SectionLabel>
      {suggestedDrafts.map((draft) => (
        <Card
          key={draft.id}
          variant="suggestion"
          label={text.use(getDraftTitle(draft))}
          onPress={() => addSamples([draft.body], getDraftSampleOptions(draft))}
        >
          <Row gap="md" justify="space-between">
            <AppText numberOfLines={2}>{getSamplePreview(draft.body)}</AppText>
            <Icon name="add-circle-outline" color="primary" size={26} />
          </Row>
        </Card>
      ))}
    </Column>
  );
}
