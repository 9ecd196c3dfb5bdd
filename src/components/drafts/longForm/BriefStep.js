import { useState } from 'react';
import { canDraft } from '../../../../functions/domain/assistant/canDraft.js';
import AppText from '../../../design/AppText.js';
import Screen from '../../../design/Screen.js';
import { strings } from '../../../i18n/strings.js';
import ToneOverride from '../../voice/ToneOverride.js';
import BriefActions from '../BriefActions.js';
import DraftScopeControl from '../DraftScopeControl.js';
import DraftSources from '../DraftSources.js';
import BriefFields from './BriefFields.js';

export default function BriefStep({ screenProps, ...stepProps }) {
  const { draft, updateDraft } = stepProps;
  // Each failed attempt scrolls back to the top, where the required field is.
  const [failureCount, setFailureCount] = useState(0);
  const footer = (
    <BriefActions {...stepProps} onInvalid={() => setFailureCount(failureCount + 1)} />
  );
  return (
    <Screen {...screenProps} footer={footer} scrollKey={failureCount}>
      <DraftScopeControl draft={draft} updateDraft={updateDraft} />
      <AppText variant="title">{strings.drafts.longForm.headings[draft.kind]}</AppText>
      <BriefFields
        draft={draft}
        updateDraft={updateDraft}
        isInvalid={failureCount > 0 && !canDraft(draft)}
      />
      <DraftSources draft={draft} updateDraft={updateDraft} />
      <ToneOverride tone={draft.tone} onChange={(tone) => updateDraft({ tone })} />
    </Screen>
  );
}
