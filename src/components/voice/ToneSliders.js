import Card from '../../design/Card.js';
import RangeSlider from '../../design/RangeSlider.js';
import { strings } from '../../i18n/strings.js';

/** `tone` is `{ tone_formal, tone_combative }`; `onChange` receives the changed entry. */
export default function ToneSliders({ tone, onChange }) {
  return (
    <Card>
      {Object.entries(strings.voice.sliders).map(([name, labels]) => (
        <RangeSlider
          key={name}
          {...labels}
          value={tone[name]}
          onChange={(value) => onChange({ [name]: value })}
        />
      ))}
    </Card>
  );
}
