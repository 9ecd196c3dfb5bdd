import { STYLE_SAMPLES } from '../../../functions/domain/voice/collections.js';
import { MIN_JUDGING_SAMPLE_COUNT } from '../../../functions/domain/voice/judgeStyleMatch.js';
import CollectionBoundary from '../../components/common/CollectionBoundary.js';
import FirstSampleActions from '../../components/voice/FirstSampleActions.js';
import SampleList from '../../components/voice/SampleList.js';
import Button from '../../design/Button.js';
import Screen from '../../design/Screen.js';
import { useRecords } from '../../hooks/useRecords.js';
import { strings } from '../../i18n/strings.js';

const text = strings.voice.samples;

export default function WritingSamplesScreen({ navigation }) {
  const samples = useRecords(STYLE_SAMPLES);
  const footer =
    samples.length < MIN_JUDGING_SAMPLE_COUNT ? (
      <FirstSampleActions />
    ) : (
      <Button icon="add" label={text.add} onPress={() => navigation.navigate('AddSamples')} />
    );
  return (
    <CollectionBoundary collections={[STYLE_SAMPLES]} screenTitle={text.title}>
      <Screen title={text.title} isScrollable={false} footer={footer}>
        <SampleList samples={samples} />
      </Screen>
    </CollectionBoundary>
  );
}
