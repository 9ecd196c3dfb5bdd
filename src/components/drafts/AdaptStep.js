import { useMemo } from 'react';
import { CHANNELS } from '../../../functions/domain/channels/channels.js';
import { getFooter } from '../../../functions/domain/drafts/footer.js';
import { findVariant, hashBody } from '../../../functions/domain/drafts/variants.js';
import Button from '../../design/Button.js';
import Chip from '../../design/Chip.js';
import ChipGroup from '../../design/ChipGroup.js';
import Screen from '../../design/Screen.js';
import StatusView from '../../design/StatusView.js';
import { useVariantEditor } from '../../hooks/drafts/useVariantEditor.js';
import { usePaidRequest } from '../../hooks/usePaidRequest.js';
import { strings } from '../../i18n/strings.js';
import GuardedButton from '../common/GuardedButton.js';
import AdaptOutcome from './AdaptOutcome.js';
import VariantCard from './VariantCard.js';

const text = strings.drafts.adapt;

export default function AdaptStep({ draft, updateDraft, selectStep, screenProps }) {
  const editor = useVariantEditor(draft, updateDraft);
  const paidRequest = usePaidRequest(`adapt/${draft.id}`);
  const bodyHash = useMemo(() => hashBody(draft.body), [draft.body]);
  const { variants, scope, tone } = draft;

  /** `replaceableTexts` maps each channel to the text that its result may replace, or to null. */
  function requestAdaptation(sourceText, sourceHash, replaceableTexts) {
    paidRequest.startRequest({
      functionName: 'adapt',
      input: {
        text: sourceText,
        channels: Object.keys(replaceableTexts),
        footer_length: getFooter(draft).length,
        scope,
        tone,
      },
      context: { draft_id: draft.id, body_hash: sourceHash, texts: replaceableTexts },
    });
  }

  function adaptAllVariants() {
    const entries = variants.map((variant) => [
      variant.channel,
      variant.is_edited ? null : variant.text,
    ]);
    requestAdaptation(draft.body, bodyHash, Object.fromEntries(entries));
  }

  return (
    <Screen
      {...screenProps}
      footer={<Button label={text.continue} onPress={() => selectStep('publish')} />}
    >
      <ChipGroup isScrollable>
        {CHANNELS.map((channel) => (
          <Chip
            key={channel}
            label={strings.drafts.channels[channel]}
            isSelected={findVariant(draft, channel) !== null}
            onPress={() => editor.toggleChannel(channel)}
          />
        ))}
      </ChipGroup>
      {variants.length === 0 ? (
        <StatusView icon="share-social-outline" {...text.noChannels} />
      ) : (
        <GuardedButton
          kind="ai"
          variant="secondary"
          isCompact
          label={text.tailor(variants.length)}
          creditCost={variants.length}
          isLoading={paidRequest.isRunning}
          onPress={adaptAllVariants}
        />
      )}
      <AdaptOutcome paidRequest={paidRequest} editor={editor} />
      {variants.map((variant) => (
        <VariantCard
          key={variant.channel}
          variant={variant}
          footer={getFooter(draft, variant.channel)}
          isStale={variant.body_hash !== bodyHash}
          isAdapting={paidRequest.isRunning}
          onChangeText={(variantText) =>
            editor.updateVariant(variant.channel, { text: variantText, is_edited: true })
          }
          onUseBody={() => editor.replaceVariantText(variant.channel, draft.body)}
          onKeep={() => editor.updateVariant(variant.channel, { body_hash: bodyHash })}
          onRestore={() => editor.restoreTypedText(variant)}
          onShorten={() =>
            requestAdaptation(variant.text, variant.body_hash, { [variant.channel]: variant.text })
          }
        />
      ))}
    </Screen>
  );
}
