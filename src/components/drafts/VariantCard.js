import { useMemo } from 'react';
import { findOverflowStart } from '../../../functions/domain/channels/findOverflowStart.js';
import { measureChannelText } from '../../../functions/domain/channels/measureChannelText.js';
import { MAX_BODY_LENGTH } from '../../../functions/domain/drafts/collections.js';
import { appendFooter } from '../../../functions/domain/drafts/footer.js';
import AppText from '../../design/AppText.js';
import Banner from '../../design/Banner.js';
import Button from '../../design/Button.js';
import Card from '../../design/Card.js';
import Icon from '../../design/Icon.js';
import Row from '../../design/Row.js';
import TextArea from '../../design/TextArea.js';
import { strings } from '../../i18n/strings.js';
import GuardedButton from '../common/GuardedButton.js';
import ChannelAdvice from './ChannelAdvice.js';
import ChannelHeading from './ChannelHeading.js';

const { adapt, channels } = strings.drafts;

function analyzeVariant(channel, text, footer) {
  const measurement = measureChannelText(channel, appendFooter(text, footer));
  const highlights = measurement.isOverLimit
    ? [{ start: findOverflowStart(channel, text, footer), end: text.length, tone: 'error' }]
    : [];
  return { measurement, highlights };
}

export default function VariantCard({
  variant,
  footer,
  isStale,
  isAdapting,
  onChangeText,
  onUseBody,
  onKeep,
  onShorten,
  onRestore,
}) {
  const { channel, text } = variant;
  const { measurement, highlights } = useMemo(
    () => analyzeVariant(channel, text, footer),
    [channel, text, footer],
  );
  return (
    <Card variant={measurement.isOverLimit ? 'error' : 'default'}>
      <ChannelHeading channel={channel} measurement={measurement} />
      <TextArea
        minLines={2}
        label={adapt.label(channels[channel])}
        maxLength={MAX_BODY_LENGTH}
        value={text}
        highlights={highlights}
        onChangeText={onChangeText}
      />
      {footer !== '' && <AppText color="textSecondary">{footer}</AppText>}
      <ChannelAdvice variant={variant} measurement={measurement} onChangeText={onChangeText} />
      {Boolean(variant.typed_text) && !variant.is_edited && (
        <Button
          isCompact
          variant="text"
          icon="arrow-undo-outline"
          label={adapt.restore}
          onPress={onRestore}
        />
      )}
      {isStale && (
        <>
          <Banner icon="time-outline" message={adapt.stale} />
          <Row wrap>
            <Button
              grow
              isCompact
              variant="secondary"
              label={adapt.useNewText}
              onPress={onUseBody}
            />
            <Button grow isCompact variant="secondary" label={adapt.keepVersion} onPress={onKeep} />
          </Row>
        </>
      )}
      {measurement.isOverLimit && (
        <Row wrap justify="space-between">
          <Row gap="xs">
            <Icon name="alert-circle" color="error" size={18} />
            <AppText variant="captionStrong" color="error">
              {adapt.tooLong(Math.max(1, measurement.length - measurement.limit))}
            </AppText>
          </Row>
          <GuardedButton
            kind="ai"
            variant="secondary"
            isCompact
            icon={null}
            label={adapt.shorten}
            creditCost={1}
            isLoading={isAdapting}
            onPress={onShorten}
          />
        </Row>
      )}
    </Card>
  );
}
