import { useState } from 'react';
import { MAX_IDEA_LENGTH } from '../../../functions/domain/drafts/collections.js';
import { isBlank } from '../../../functions/domain/text.js';
import AppText from '../../design/AppText.js';
import Button from '../../design/Button.js';
import Screen from '../../design/Screen.js';
import TextField from '../../design/TextField.js';
import { usePaidRequest } from '../../hooks/usePaidRequest.js';
import { strings } from '../../i18n/strings.js';
import GuardedButton from '../common/GuardedButton.js';

const text = strings.drafts.idea;

export default function IdeaStep({ draft, updateDraft, screenProps }) {
  const { startRequest, isRunning } = usePaidRequest(`draft/${draft.id}`);
  const [isSubmitted, setIsSubmitted] = useState(false);

  function requestDraft() {
    // Only a blank or unedited body may be replaced without asking.
    const isReplaceable = isBlank(draft.body) || draft.body === draft.model_body;
    const context = { draft_id: draft.id, body: isReplaceable ? draft.body : null };
    startRequest({ functionName: 'draft', input: { idea: draft.idea }, context });
    updateDraft({ step: 'text' });
  }

  const footer = (
    <GuardedButton
      kind="ai"
      creditCost={1}
      label={text.draft}
      isLoading={isRunning}
      onPress={requestDraft}
      validate={() => {
        setIsSubmitted(true);
        return !isBlank(draft.idea);
      }}
      sibling={
        <Button
          grow
          variant="secondary"
          label={isBlank(draft.body) ? text.writeMyself : text.backToText}
          onPress={() =>
            updateDraft({
              step: 'text',
              body: isBlank(draft.body) && !isRunning ? draft.idea : draft.body,
            })
          }
        />
      }
    />
  );
  return (
    <Screen {...screenProps} footer={footer}>
      <AppText variant="title">{text.title}</AppText>
      <TextField
        multiline
        minLines={4}
        isLabelHidden
        label={text.label}
        placeholder={text.placeholder}
        maxLength={MAX_IDEA_LENGTH}
        value={draft.idea}
        error={isSubmitted && isBlank(draft.idea) ? text.ideaRequired : null}
        onChangeText={(idea) => updateDraft({ idea })}
      />
    </Screen>
  );
}
