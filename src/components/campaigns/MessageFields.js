import { useRef } from 'react';
import { StyleSheet } from 'react-native';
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
import { measureLongestSms } from '../../../functions/domain/campaigns/renderSms.js';
import { getSupporterStrings } from '../../../functions/domain/campaigns/supporterStrings.js';
import { replaceNonGsmPunctuation } from '../../../functions/domain/channels/gsmText.js';
import { measureSms } from '../../../functions/domain/channels/measureSms.js';
import AppText from '../../design/AppText.js';
import Chip from '../../design/Chip.js';
import Column from '../../design/Column.js';
import Row from '../../design/Row.js';
import TextField from '../../design/TextField.js';
import { strings } from '../../i18n/strings.js';
import AssistedField from '../assistant/AssistedField.js';
import ChannelAdvice from '../drafts/ChannelAdvice.js';

const text = strings.campaigns.composer;

/** Returns the body field's `hint` or, past the limit, its `error`. */
function describeSegments(message, longestNames) {
  const measurement = measureLongestSms(message, longestNames);
  const { smsOptOut } = getSupporterStrings(message.locale);
  const summary = [
    `${text.segments(measurement)}.`,
    text.segmentsHint(smsOptOut, hasFirstNameField(message.body) && measurement.name),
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
      <Column gap="none">
        <Row wrap gap="none" justify="space-between">
          <AppText variant="bodyStrong" aria-hidden>
            {text.body}
          </AppText>
          <Row wrap gap="xs" style={styles.chips}>
            {hasRoomForField && (
              <Chip
                icon="add"
                label={text.insertName}
                accessibilityLabel={text.insertNameLabel}
                onPress={insertName}
              />
            )}
            <Chip icon="eye-outline" label={text.preview} onPress={onPreview} />
          </Row>
        </Row>
        <AssistedField
          targetKey={`campaign/${campaign.id}`}
          kind={channel}
          scope={campaign.scope}
          label={text.body}
          isLabelHidden
          placeholder={text.bodyPlaceholder}
          value={body}
          maxLength={MAX_CAMPAIGN_BODY_LENGTH}
          onChangeText={(value) => onChange({ body: value })}
          onSelectionChange={({ nativeEvent }) =>
            (cursorOffsetRef.current = nativeEvent.selection.end)
          }
          {...(channel === 'sms' && describeSegments(message, longestNames))}
        />
      </Column>
      {channel === 'sms' && (
        <ChannelAdvice
          variant={{ channel, text: body }}
          measurement={measureSms(replaceNonGsmPunctuation(body))}
          onChangeText={(value) => onChange({ body: value })}
        />
      )}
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

const styles = StyleSheet.create({ chips: { flexShrink: 1 } });
