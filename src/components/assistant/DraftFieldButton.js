import { useState } from 'react';
import { canDraft } from '../../../functions/domain/assistant/canDraft.js';
import { MAX_IDEA_LENGTH } from '../../../functions/domain/assistant/documentFields.js';
import { isBlank } from '../../../functions/domain/text.js';
import Button from '../../design/Button.js';
import TextField from '../../design/TextField.js';
import { useActionGuard } from '../../hooks/useActionGuard.js';
import { strings } from '../../i18n/strings.js';
import DisabledReason from '../common/DisabledReason.js';
import PaidActionSheet from './PaidActionSheet.js';

const text = strings.assistant;

/** Drafts at once when the field has a brief, and otherwise asks what to write first. */
export default function DraftFieldButton({ assistant, hasBrief }) {
  const [isOpen, setIsOpen] = useState(false);
  const { document, brief, paidRequest, requestDraft, setAnswers } = assistant;
  const questions = brief.kind === 'bio' ? text.note.bioQuestions : text.note.questions;
  const answers = questions.map((question, index) => document.answers[index] ?? '');
  const { blockReason, guardAction } = useActionGuard({ kind: 'ai', creditCost: 1 });

  return (
    <>
      <Button
        isCompact
        variant="secondary"
        icon="sparkles"
        label={hasBrief ? strings.common.withCredits(text.draft, 1) : text.draftForMe}
        isLoading={paidRequest.isRunning}
        isDisabled={blockReason !== null}
        onPress={() => (hasBrief ? guardAction(requestDraft) : setIsOpen(true))}
      />
      {/* Once there is text, RewriteBar shows the same reason. */}
      <DisabledReason reason={isBlank(document.body) && blockReason} />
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
