import { MAX_SAMPLE_LENGTH } from '../../../functions/domain/voice/collections.js';
import { MIN_SAMPLE_WORD_COUNT } from '../../../functions/domain/voice/samples/draftSamples.js';
import { countWords } from '../../../functions/domain/voice/tokenize.js';
import DisabledReason from '../../components/common/DisabledReason.js';
import AppText from '../../design/AppText.js';
import Button from '../../design/Button.js';
import Screen from '../../design/Screen.js';
import TextField from '../../design/TextField.js';
import { useDeviceValue } from '../../hooks/useDeviceValue.js';
import { useSampleAdder } from '../../hooks/voice/useSampleAdder.js';
import { strings } from '../../i18n/strings.js';

const text = strings.voice.samples.questions;
const EMPTY_ANSWERS = text.prompts.map(() => '');

export default function VoiceQuestionsScreen({ navigation }) {
  const [answers, setAnswers] = useDeviceValue('voice_answers', EMPTY_ANSWERS);
  const isComplete = answers.every((answer) => countWords(answer) >= MIN_SAMPLE_WORD_COUNT);
  const adding = useSampleAdder(() => {
    setAnswers(EMPTY_ANSWERS);
    navigation.goBack();
  });
  const updateAnswer = (answerIndex, answer) =>
    setAnswers(answers.map((other, index) => (index === answerIndex ? answer : other)));

  const footer = (
    <>
      <DisabledReason reason={!isComplete && text.tooShort(MIN_SAMPLE_WORD_COUNT)} />
      <Button
        label={text.confirm}
        isDisabled={!isComplete}
        isLoading={adding.isRunning}
        onPress={() => adding.runAction(answers, { source: 'answer' })}
      />
    </>
  );
  return (
    <Screen title={text.title} footer={footer}>
      <AppText color="textSecondary">{text.introduction}</AppText>
      {text.prompts.map((prompt, index) => (
        <TextField
          key={prompt}
          multiline
          label={prompt}
          placeholder={text.placeholder}
          maxLength={MAX_SAMPLE_LENGTH}
          value={answers[index]}
          onChangeText={(answer) => updateAnswer(index, answer)}
        />
      ))}
    </Screen>
  );
}
