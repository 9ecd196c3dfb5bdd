import { useRef } from 'react';
import {
  MAX_CAMPAIGN_BODY_LENGTH,
  MAX_FIRST_NAME_LENGTH,
  MAX_SUBJECT_LENGTH,
} from '../../../functions/domain/campaigns/collections.js';
import {
  FIRST_NAME_FIELD,
  hasFirstNameField,
  insertFirstNameField,
} from '../../../functions/domain/campaigns/personalize.js';
import {
  measureLongestSms,
  SMS_OPT_OUT_TEXT,
} from '../../../functions/domain/campaigns/renderSms.js';
import Chip from '../../design/Chip.js';
import ChipGroup from '../../design/ChipGroup.js';
import TextField from '../../design/TextField.js';
import { strings } from '../../i18n/strings.js';
import AssistedField from '../assistant/AssistedField.js';

const text = strings.campaigns.composer;

/** Returns the body field's `hint` or, past the limit, its `error`. */
function describeSegments(message, longestNames) {
  const measurement = measureLongestSms(message, longestNames);
  const summary = [
    `${text.segments(measurement)}.`,
    text.segmentsHint(SMS_OPT_OUT_TEXT, hasFirstNameField(message.body) && measurement.name),
    measurement.encoding === 'UCS-2' && text.unicodeHint,
  ];
  return { [measurement.isOverLimit ? 'error' : 'hint']: summary.filter(Boolean).join(' ') };
}

export default function MessageFields({ campaign, message, longestNames, onChange, onPreview }) {
  const { channel, subject, body } = campaign;
  const cursorOffsetRef = useRef(null);
  const hasRoomForField = body.length + FIRST_NAME_FIELD.length < MAX_CAMPAIGN_BODY_LENGTH;
  const insertName = () =>
    onChange({ body: insertFirstNameField(body, cursorOffsetRef.current ?? body.length) });

  return (
    <>
      {channel === 'email' && (
        <TextField
          label={text.subject}
          value={subject}
          maxLength={MAX_SUBJECT_LENGTH}
          onChangeText={(value) => onChange({ subject: value })}
        />
      )}
      <ChipGroup>
        {hasRoomForField && (
          <Chip
            icon="add"
            label={text.insertName}
            accessibilityLabel={text.insertNameLabel}
            onPress={insertName}
          />
        )}
        <Chip icon="eye-outline" label={text.preview} onPress={onPreview} />
      </ChipGroup>
      <AssistedField
        targetKey={`campaign/${campaign.id}`}
        kind={channel}
        scope={campaign.scope}
        label={text.body}
        placeholder={text.bodyPlaceholder}
        value={body}
        maxLength={MAX_CAMPAIGN_BODY_LENGTH}
        onChangeText={(value) => onChange({ body: value })}
        onSelectionChange={({ nativeEvent }) =>
          (cursorOffsetRef.current = nativeEvent.selection.end)
        }
        {...(channel === 'sms' && describeSegments(message, longestNames))}
      />
      {hasFirstNameField(message.subject + body) && (
        <TextField
          label={text.fallback}
          value={campaign.name_fallback}
          maxLength={MAX_FIRST_NAME_LENGTH}
          autoCapitalize="none"
          onChangeText={(value) => onChange({ name_fallback: value })}
        />
      )}
    </>
  );
}
