import { pick } from 'es-toolkit/object';
import { useState } from 'react';
import { MAX_IDEA_LENGTH } from '../../../functions/domain/drafts/collections.js';
import { fitBriefTexts } from '../../../functions/domain/drafts/fitBriefTexts.js';
import { SCOPE_TABLE } from '../../../functions/domain/roles/roleTable.js';
import { isBlank } from '../../../functions/domain/text.js';
import AppText from '../../design/AppText.js';
import Screen from '../../design/Screen.js';
import { useSnackbar } from '../../design/SnackbarProvider.js';
import TextField from '../../design/TextField.js';
import { strings } from '../../i18n/strings.js';
import SuggestedTopics from '../news/SuggestedTopics.js';
import ToneOverride from '../voice/ToneOverride.js';
import BriefActions from './BriefActions.js';
import DraftScopeControl from './DraftScopeControl.js';
import DraftSources from './DraftSources.js';
import PurposePicker from './PurposePicker.js';

const text = strings.drafts.idea;

function buildTopicChanges(draft, topic) {
  const { source_article_id, event_id } = topic;
  const purpose = SCOPE_TABLE[draft.scope].topicPurposes[event_id ? 'event' : 'article'];
  return { ...fitBriefTexts(topic), source_article_id, event_id, purpose };
}

export default function IdeaStep({ screenProps, ...stepProps }) {
  const { draft, updateDraft } = stepProps;
  const showSnackbar = useSnackbar();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [topicId, setTopicId] = useState(null);

  function selectTopic(topic) {
    const changes = buildTopicChanges(draft, topic);
    updateDraft(changes);
    setTopicId(topic.topicId);
    showSnackbar({
      message: text.topicAdded,
      actionLabel: strings.common.undo,
      onAction: () => updateDraft(pick(draft, Object.keys(changes))),
    });
  }

  const footer = <BriefActions {...stepProps} onInvalid={() => setIsSubmitted(true)} />;
  return (
    <Screen {...screenProps} footer={footer} scrollKey={topicId}>
      <DraftScopeControl draft={draft} updateDraft={updateDraft} />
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
      <PurposePicker draft={draft} updateDraft={updateDraft} />
      <DraftSources draft={draft} updateDraft={updateDraft} />
      {!isBlank(draft.idea) && (
        <ToneOverride tone={draft.tone} onChange={(tone) => updateDraft({ tone })} />
      )}
      <SuggestedTopics scope={draft.scope} onSelect={selectTopic} />
    </Screen>
  );
}
