import { useController } from 'react-hook-form';
import { isBlank } from '../../../functions/domain/text.js';
import { MAX_SAMPLE_LENGTH } from '../../../functions/domain/voice/collections.js';
import Button from '../../design/Button.js';
import SectionLabel from '../../design/SectionLabel.js';
import TextField from '../../design/TextField.js';
import { strings } from '../../i18n/strings.js';
import ToneSliders from '../voice/ToneSliders.js';

const text = strings.onboarding.voice;
// A text longer than MAX_SAMPLE_LENGTH is stored as several samples.
const MAX_PASTE_LENGTH = 10 * MAX_SAMPLE_LENGTH;

export default function VoiceFields({ control }) {
  const toneFields = {
    tone_formal: useController({ control, name: 'tone_formal' }).field,
    tone_combative: useController({ control, name: 'tone_combative' }).field,
  };
  const { value: samples, onChange: setSamples } = useController({
    control,
    name: 'samples',
  }).field;
  const updateSample = (sampleIndex, sample) =>
    setSamples(samples.map((other, index) => (index === sampleIndex ? sample : other)));

  return (
    <>
      <ToneSliders
        tone={{
          tone_formal: toneFields.tone_formal.value,
          tone_combative: toneFields.tone_combative.value,
        }}
        onChange={(changes) =>
          Object.entries(changes).forEach(([name, value]) => toneFields[name].onChange(value))
        }
      />
      <SectionLabel>{text.samplesHeading}</SectionLabel>
      {samples.map((sample, index) => (
        <TextField
          key={index}
          multiline
          isLabelHidden
          label={text.sampleLabel(index + 1)}
          placeholder={text.samplePlaceholder}
          hint={samples.length === 1 && isBlank(sample) ? text.samplesHint : undefined}
          maxLength={MAX_PASTE_LENGTH}
          value={sample}
          onChangeText={(value) => updateSample(index, value)}
        />
      ))}
      {!isBlank(samples.at(-1)) && (
        <Button
          variant="text"
          icon="add"
          label={text.addSample}
          onPress={() => setSamples([...samples, ''])}
        />
      )}
    </>
  );
}
