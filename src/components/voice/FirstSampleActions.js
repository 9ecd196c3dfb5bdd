import { useNavigation } from '@react-navigation/native';
import Button from '../../design/Button.js';
import Column from '../../design/Column.js';
import { strings } from '../../i18n/strings.js';

const text = strings.voice.samples;

/** The two ways to get started: with existing texts, or without any. */
export default function FirstSampleActions() {
  const { navigate } = useNavigation();
  return (
    <Column gap="sm">
      <Button icon="add" label={text.add} onPress={() => navigate('AddSamples')} />
      <Button
        variant="secondary"
        icon="chatbubbles-outline"
        label={text.questions.start}
        onPress={() => navigate('VoiceQuestions')}
      />
    </Column>
  );
}
