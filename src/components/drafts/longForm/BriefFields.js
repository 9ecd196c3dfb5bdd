import {
  MAX_IDEA_LENGTH,
  MAX_SOURCE_LENGTH,
} from '../../../../functions/domain/drafts/collections.js';
import {
  getTargetWordCount,
  MAX_SPEECH_MINUTES,
  REPLY_STANCES,
  TEXT_LENGTHS,
} from '../../../../functions/domain/drafts/longForm.js';
import SectionLabel from '../../../design/SectionLabel.js';
import TextField from '../../../design/TextField.js';
import { strings } from '../../../i18n/strings.js';
import PurposePicker from '../PurposePicker.js';
import ChoiceField from './ChoiceField.js';
import DetailField from './DetailField.js';

const text = strings.drafts.longForm;
const SPEECH_MINUTES = [1, 2, 3, 5, 7, 10, 15, 20, MAX_SPEECH_MINUTES];

function IdeaField({ draft, updateDraft, isInvalid }) {
  return (
    <TextField
      {...text.briefs[draft.kind]}
      multiline
      maxLength={MAX_IDEA_LENGTH}
      value={draft.idea}
      error={isInvalid ? text.briefRequired : null}
      onChangeText={(idea) => updateDraft({ idea })}
    />
  );
}

function LengthField({ kind, details, onChange }) {
  const isSpeech = kind === 'speech';
  const name = isSpeech ? 'minutes' : 'length';
  return (
    <ChoiceField
      label={text.length}
      hint={text.targetWords(getTargetWordCount(kind, details))}
      values={isSpeech ? SPEECH_MINUTES : TEXT_LENGTHS}
      getLabel={isSpeech ? text.minutes : (length) => text.lengths[length]}
      value={details[name]}
      onChange={(value) => onChange({ [name]: value })}
    />
  );
}

function SpeechFields({ detailProps, ...draftProps }) {
  return (
    <>
      <DetailField {...detailProps} name="occasion" />
      <DetailField {...detailProps} name="audience" />
      <IdeaField {...draftProps} />
      <PurposePicker {...draftProps} />
      <LengthField {...detailProps} kind="speech" />
    </>
  );
}

function PressReleaseFields({ detailProps, ...draftProps }) {
  return (
    <>
      <IdeaField {...draftProps} />
      <PurposePicker {...draftProps} />
      <DetailField {...detailProps} name="headline" minLines={1} />
      <DetailField {...detailProps} name="quote" minLines={2} />
      <DetailField {...detailProps} name="dateline" />
      <LengthField {...detailProps} kind="press_release" />
      <SectionLabel>{text.closingHeading}</SectionLabel>
      <DetailField {...detailProps} name="boilerplate" minLines={3} />
      <DetailField {...detailProps} name="press_contact" minLines={2} />
    </>
  );
}

function ReplyFields({ detailProps, draft, updateDraft, isInvalid }) {
  return (
    <>
      <TextField
        {...text.source}
        multiline
        minLines={4}
        maxLength={MAX_SOURCE_LENGTH}
        value={draft.source_text}
        error={isInvalid ? text.sourceRequired : null}
        onChangeText={(source_text) => updateDraft({ source_text })}
      />
      <ChoiceField
        label={text.stance}
        values={REPLY_STANCES}
        getLabel={(stance) => text.stances[stance]}
        value={draft.details.stance}
        onChange={(stance) => detailProps.onChange({ stance })}
      />
      <IdeaField draft={draft} updateDraft={updateDraft} />
      <PurposePicker draft={draft} updateDraft={updateDraft} />
      <LengthField {...detailProps} kind="reply" />
    </>
  );
}

const FIELDS_BY_KIND = {
  speech: SpeechFields,
  press_release: PressReleaseFields,
  reply: ReplyFields,
};

/** `isInvalid` shows the error of the kind's one required field. */
export default function BriefFields({ draft, updateDraft, isInvalid }) {
  const Fields = FIELDS_BY_KIND[draft.kind];
  const detailProps = {
    details: draft.details,
    onChange: (changes) => updateDraft({ details: { ...draft.details, ...changes } }),
  };
  return (
    <Fields
      draft={draft}
      updateDraft={updateDraft}
      isInvalid={isInvalid}
      detailProps={detailProps}
    />
  );
}
