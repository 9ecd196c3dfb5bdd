import { useRef } from 'react';
import { Keyboard } from 'react-native';
import { isBlank } from '../../../../functions/domain/text.js';
import Button from '../../../design/Button.js';
import Row from '../../../design/Row.js';
import Screen from '../../../design/Screen.js';
import { useDraftAssistant } from '../../../hooks/assistant/useDraftAssistant.js';
import { useMarks } from '../../../hooks/assistant/useMarks.js';
import { strings } from '../../../i18n/strings.js';
import AssistantStatus from '../../assistant/AssistantStatus.js';
import DisabledReason from '../../common/DisabledReason.js';
import BodyEditor from '../BodyEditor.js';
import LengthMeter from './LengthMeter.js';

const { longForm, text } = strings.drafts;

/** The text can be many screens long, so its status and the way to its tools are in the footer. */
export default function LongTextStep({ draft, updateDraft, selectStep, screenProps }) {
  const scrollViewRef = useRef(null);
  const assistant = useDraftAssistant(draft, updateDraft);
  const { marks, highlights } = useMarks(assistant);
  const markCount = new Set(marks.map((mark) => mark.text)).size;
  const isEmpty = isBlank(draft.body);

  function showTools() {
    Keyboard.dismiss();
    scrollViewRef.current.scrollToEnd();
  }

  const footer = (
    <>
      <AssistantStatus assistant={assistant} />
      {isEmpty ? (
        <DisabledReason reason={!assistant.paidRequest.isRunning && text.textRequired} />
      ) : (
        <LengthMeter draft={draft} />
      )}
      <Row wrap>
        <Button
          grow
          variant="secondary"
          icon={markCount > 0 ? 'alert-circle-outline' : 'sparkles-outline'}
          label={
            markCount > 0 ? strings.assistant.factCheck.remaining(markCount) : longForm.showTools
          }
          isDisabled={isEmpty}
          onPress={showTools}
        />
        <Button
          grow
          label={longForm.finish}
          isDisabled={isEmpty}
          onPress={() => selectStep('publish')}
        />
      </Row>
    </>
  );
  return (
    <Screen {...screenProps} footer={footer} scrollProps={{ ref: scrollViewRef }}>
      <BodyEditor assistant={assistant} marks={marks} highlights={highlights} />
    </Screen>
  );
}
