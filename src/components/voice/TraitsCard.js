import { useState } from 'react';
import { listActiveTraits } from '../../../functions/domain/voice/buildVoice.js';
import { MIN_JUDGING_SAMPLE_COUNT } from '../../../functions/domain/voice/judgeStyleMatch.js';
import AppText from '../../design/AppText.js';
import Badge from '../../design/Badge.js';
import Card from '../../design/Card.js';
import Chip from '../../design/Chip.js';
import ChipGroup from '../../design/ChipGroup.js';
import Row from '../../design/Row.js';
import { strings } from '../../i18n/strings.js';
import FirstSampleActions from './FirstSampleActions.js';
import SampleKindControl from './SampleKindControl.js';
import TraitSheet from './TraitSheet.js';

const text = strings.voice.profile;

function TraitChip({ trait, isActive, onPress }) {
  const label = strings.voice.traits[trait.type].label(trait);
  return (
    <Chip
      label={label}
      accessibilityLabel={isActive ? label : text.switchedOff(label)}
      icon={isActive ? undefined : 'eye-off-outline'}
      isSuggestion={!isActive}
      onPress={onPress}
    />
  );
}

function TraitChips({ voice }) {
  const [sampleKind, setSampleKind] = useState('post');
  const [openTraitId, setOpenTraitId] = useState(null);
  const { styleProfiles } = voice;
  const { traits } = styleProfiles[sampleKind];
  const activeTraits = listActiveTraits(voice, sampleKind);
  const openTrait = traits.find(({ id }) => id === openTraitId);
  return (
    <>
      {styleProfiles.post !== styleProfiles.long && (
        <SampleKindControl value={sampleKind} onChange={setSampleKind} />
      )}
      <ChipGroup>
        {traits.map((trait) => (
          <TraitChip
            key={trait.id}
            trait={trait}
            isActive={activeTraits.includes(trait)}
            onPress={() => setOpenTraitId(trait.id)}
          />
        ))}
      </ChipGroup>
      <AppText variant="caption" color="textSecondary">
        {traits.length > 0 ? text.hint : text.noTraits}
      </AppText>
      {openTrait && (
        <TraitSheet
          trait={openTrait}
          voice={voice}
          sampleKind={sampleKind}
          onClose={() => setOpenTraitId(null)}
        />
      )}
    </>
  );
}

export default function TraitsCard({ voice }) {
  const sampleCount = voice.samples.length;
  const missingCount = MIN_JUDGING_SAMPLE_COUNT - sampleCount;
  return (
    <Card>
      <Row justify="space-between" wrap>
        <AppText role="heading" variant="heading">
          {text.heading}
        </AppText>
        {sampleCount > 0 && <Badge label={strings.voice.samples.count(sampleCount)} />}
      </Row>
      {missingCount > 0 ? (
        <>
          <AppText color="textSecondary">
            {sampleCount === 0
              ? strings.voice.samples.emptyMessage
              : text.needsSamples(missingCount)}
          </AppText>
          <FirstSampleActions />
        </>
      ) : (
        <TraitChips voice={voice} />
      )}
    </Card>
  );
}
