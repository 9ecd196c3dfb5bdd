import { union, without } from 'es-toolkit/array';
import { listActiveTraits, measureSample } from '../../../functions/domain/voice/buildVoice.js';
import { VOICE_SETTINGS } from '../../../functions/domain/voice/collections.js';
import { testTrait } from '../../../functions/domain/voice/traits/findTraits.js';
import AppText from '../../design/AppText.js';
import Banner from '../../design/Banner.js';
import BottomSheet from '../../design/BottomSheet.js';
import ListGroup from '../../design/ListGroup.js';
import ToggleItem from '../../design/ToggleItem.js';
import { useSingleton } from '../../hooks/useRecords.js';
import { strings } from '../../i18n/strings.js';
import Excerpt from './Excerpt.js';

const text = strings.voice.profile;
const MAX_EXAMPLE_LINES = 8;

function findExample(trait, samples, sampleKind) {
  const examples = samples.filter((sample) => testTrait(trait, measureSample(sample)));
  return examples.find(({ kind }) => kind === sampleKind) ?? examples[0];
}

/** Shows the evidence for `trait`, and switches it on or off. */
export default function TraitSheet({ trait, voice, sampleKind, onClose }) {
  const [{ disabled_traits: disabledIds }, saveSettings] = useSingleton(VOICE_SETTINGS);
  const isEnabled = !disabledIds.includes(trait.id);
  const isOverruled = isEnabled && !listActiveTraits(voice, sampleKind).includes(trait);
  const example = findExample(trait, voice.samples, sampleKind);
  const setEnabled = (value) =>
    saveSettings({
      disabled_traits: value ? without(disabledIds, trait.id) : union(disabledIds, [trait.id]),
    });

  return (
    <BottomSheet title={strings.voice.traits[trait.type].label(trait)} onClose={onClose}>
      <AppText color="textSecondary">
        {text.evidence(trait, voice.styleProfiles[sampleKind].sampleCount)}
      </AppText>
      {example && (
        <Excerpt label={text.example} text={example.text} numberOfLines={MAX_EXAMPLE_LINES} />
      )}
      <ListGroup>
        <ToggleItem title={text.useTrait} value={isEnabled} onChange={setEnabled} />
      </ListGroup>
      {isOverruled && <Banner tone="neutral" message={text.overruled} />}
    </BottomSheet>
  );
}
