import { useMemo, useState } from 'react';
import {
  splitLongText,
  splitPastedText,
} from '../../../functions/domain/voice/samples/splitSamples.js';
import DisabledReason from '../../components/common/DisabledReason.js';
import Excerpt from '../../components/voice/Excerpt.js';
import SampleInput from '../../components/voice/SampleInput.js';
import { getSamplePreview } from '../../components/voice/SampleItem.js';
import AppText from '../../design/AppText.js';
import Button from '../../design/Button.js';
import ListGroup from '../../design/ListGroup.js';
import Screen from '../../design/Screen.js';
import ToggleItem from '../../design/ToggleItem.js';
import { useSampleAdder } from '../../hooks/voice/useSampleAdder.js';
import { useSampleInput } from '../../hooks/voice/useSampleInput.js';
import { strings } from '../../i18n/strings.js';

const text = strings.voice.samples.paste;
const MAX_PREVIEW_COUNT = 3;

function SamplePreviews({ sampleTexts }) {
  const hiddenCount = sampleTexts.length - MAX_PREVIEW_COUNT;
  return (
    <>
      {sampleTexts.slice(0, MAX_PREVIEW_COUNT).map((sampleText, index) => (
        <Excerpt
          key={index}
          label={text.preview(index + 1)}
          text={getSamplePreview(sampleText)}
          numberOfLines={2}
        />
      ))}
      {hiddenCount > 0 && <AppText color="textSecondary">{text.more(hiddenCount)}</AppText>}
    </>
  );
}

export default function AddSamplesScreen({ navigation }) {
  const input = useSampleInput();
  const [splitsParagraphs, setSplitsParagraphs] = useState(false);
  const sourceText = input.file?.text ?? input.pastedText;
  const [sections, paragraphs] = useMemo(
    () => [splitPastedText(sourceText), splitPastedText(sourceText, { splitsParagraphs: true })],
    [sourceText],
  );
  const texts = splitsParagraphs ? paragraphs : sections;
  const sampleTexts = texts.flatMap(splitLongText);
  const adding = useSampleAdder(() => {
    if (!input.file) input.setPastedText('');
    navigation.goBack();
  });

  const footer = (
    <>
      <DisabledReason reason={texts.length === 0 && text.emptyReason} />
      <Button
        label={text.confirm(sampleTexts.length)}
        isDisabled={texts.length === 0}
        isLoading={adding.isRunning}
        onPress={() => adding.runAction(texts, { source: input.file ? 'file' : 'pasted' })}
      />
    </>
  );
  return (
    <Screen title={strings.voice.samples.add} footer={footer}>
      <SampleInput input={input} />
      {paragraphs.length > sections.length && (
        <ListGroup>
          <ToggleItem
            title={text.splitParagraphs}
            value={splitsParagraphs}
            onChange={setSplitsParagraphs}
          />
        </ListGroup>
      )}
      {(input.file !== null || sampleTexts.length > 1) && (
        <SamplePreviews sampleTexts={sampleTexts} />
      )}
    </Screen>
  );
}
