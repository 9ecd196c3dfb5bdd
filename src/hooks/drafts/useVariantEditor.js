import {
  findVariant,
  hashBody,
  removeVariant,
  upsertVariant,
} from '../../../functions/domain/drafts/variants.js';
import { useSnackbar } from '../../design/SnackbarProvider.js';
import { strings } from '../../i18n/strings.js';
import { useDeviceValue } from '../useDeviceValue.js';

const DEFAULT_CHANNELS = ['x', 'facebook'];

/** Changes a post's channel variants. Whatever discards text offers Undo. */
export function useVariantEditor(draft, updateDraft) {
  const showSnackbar = useSnackbar();
  const [usualChannels, setUsualChannels] = useDeviceValue('usual_channels', DEFAULT_CHANNELS);

  const updateVariant = (channel, changes) =>
    updateDraft((current) => ({ variants: upsertVariant(current, channel, changes) }));

  function offerUndo(message, variant) {
    showSnackbar({
      message,
      actionLabel: strings.common.undo,
      onAction: () => updateVariant(variant.channel, variant),
    });
  }

  return {
    updateVariant,

    /** Gives a post without variants the channels that the user chose last time. */
    addUsualVariants() {
      if (draft.variants.length === 0) usualChannels.forEach((channel) => updateVariant(channel));
    },

    toggleChannel(channel) {
      const variant = findVariant(draft, channel);
      const variants = variant ? removeVariant(draft, channel) : upsertVariant(draft, channel);
      updateDraft({ variants });
      setUsualChannels(variants.map((other) => other.channel));
      if (variant && variant.text !== draft.body) {
        offerUndo(strings.drafts.adapt.removed(strings.drafts.channels[channel]), variant);
      }
    },

    restoreTypedText({ channel, typed_text }) {
      updateVariant(channel, { text: typed_text, is_edited: true, typed_text: null });
    },

    replaceVariantText(channel, text, bodyHash = hashBody(draft.body)) {
      const variant = findVariant(draft, channel);
      updateVariant(channel, { text, body_hash: bodyHash, is_edited: false });
      if (variant) offerUndo(strings.drafts.adapt.replaced, variant);
    },
  };
}
