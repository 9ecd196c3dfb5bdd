import { SAMPLE_KINDS } from '../../../functions/domain/voice/collections.js';
import SegmentedControl from '../../design/SegmentedControl.js';
import { strings } from '../../i18n/strings.js';

const OPTIONS = SAMPLE_KINDS.map((value) => ({ value, label: strings.voice.samples.kinds[value] }));

export default function SampleKindControl({ value, onChange }) {
  return <SegmentedControl options={OPTIONS} value={value} onChange={onChange} />;
}
