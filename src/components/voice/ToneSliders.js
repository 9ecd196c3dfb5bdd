import { getToneBand } from '../../../functions/domain/voice/tone.js';
import Card from '../../design/Card.js';
import Column from '../../design/Column.js';
import RangeSlider from '../../design/RangeSlider.js';
import { strings } from '../../i18n/strings.js';
import Excerpt from './Excerpt.js';

const text = strings.voice.tone;

/** `tone` is `{ tone_formal, tone_combative }`; `onChange` receives the changed entry. */
export default function ToneSliders({ tone, onChange }) {
  const example = text.examples[getToneBand(tone.tone_formal)][getToneBand(tone.tone_combative)];
  return (
    <Card>
      <Column gap="none">
        {Object.entries(strings.voice.sliders).map(([name, labels]) => (
          <RangeSlider
            key={name}
            {...labels}
            value={tone[name]}
            onChange={(value) => onChange({ [name]: value })}
          />
        ))}
        <Excerpt label={text.exampleHeading} text={example} minLines={2} aria-live="polite" />
      </Column>
    </Card>
  );
}
