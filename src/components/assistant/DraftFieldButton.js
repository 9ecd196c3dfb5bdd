import { useState } from 'react';
import { canDraft } from '../../../functions/domain/assistant/canDraft.js';
import { MAX_IDEA_LENGTH } from '../../../functions/domain/assistant/documentFields.js';
import Button from '../../design/Button.js';
import TextField from '../../design/TextField.js';
import { strings } from '../../i18n/strings.js';
import GuardedButton from '../common/GuardedButton.js';
import PaidActionSheet from './PaidActionSheet.js';

const text = strings.assistant;

/** Drafts at once when the field has a brief, and otherwise asks what to write first. */
export default function DraftFieldButton({ assistant, hasBrief }) {
  const [isOpen, setIsOpen] = useState(false);
  const { document, brief, paidRequest, requestDraft, setAnswers } = assistant;
  const questions = brief.kind === 'bio' ? text.note.bioQuestions : text.note.questions;
  const answers = questions.map((question, index) => document.answers[index] ?? '');
  const buttonProps = { variant: 'secondary', isCompact: true, isLoading: paidRequest.isRunning };

  if (hasBrief) {
    return (
      <GuardedButton
        {...buttonProps}
        kind="ai"
        creditCost={1}
        label={text.draft}
        onPress={requestDraft}
      />
    );
  }
  return (
    <>
      <Button
        {...buttonProps}
        icon="sparkles"
        label={text.draftForMe}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && assistant.isReady && (
        <PaidActionSheet
          title={text.draftForMe}
          submitLabel={text.draft}
          disabledReason={!canDraft(brief) && text.note.required}
          onSubmit={requestDraft}
          onClose={() => setIsOpen(false)}
        >
          {questions.map((question, index) => (
            <TextField
              key={question.label}
              {...question}
              multiline
              minLines={2}
              maxLength={Math.floor(MAX_IDEA_LENGTH / questions.length)}
              value={answers[index]}
              onChangeText={(answer) =>
                setAnswers(
                  answers.map((other, otherIndex) => (otherIndex === index ? answer : other)),
                )
              }
            />
          ))}
        </PaidActionSheet>
      )}
    </>
  );
}
