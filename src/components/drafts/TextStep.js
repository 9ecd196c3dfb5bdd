import { isBlank } from '../../../functions/domain/text.js';
import Button from '../../design/Button.js';
import Screen from '../../design/Screen.js';
import { useDraftAssistant } from '../../hooks/assistant/useDraftAssistant.js';
import { useMarks } from '../../hooks/assistant/useMarks.js';
import { strings } from '../../i18n/strings.js';
import DisabledReason from '../common/DisabledReason.js';
import BodyEditor from './BodyEditor.js';

const { text } = strings.drafts;

export default function TextStep({ draft, updateDraft, selectStep, screenProps }) {
  const assistant = useDraftAssistant(draft, updateDraft);
  const { marks, highlights } = useMarks(assistant);
  const isEmpty = isBlank(draft.body);

  const footer = (
    <>
      <DisabledReason reason={isEmpty && !assistant.paidRequest.isRunning && text.textRequired} />
      <Button label={text.adapt} isDisabled={isEmpty} onPress={() => selectStep('adapt')} />
    </>
  );
  return (
    <Screen {...screenProps} footer={footer}>
      <BodyEditor assistant={assistant} marks={marks} highlights={highlights} />
    </Screen>
  );
}
