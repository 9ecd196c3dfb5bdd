import {
  getPostalAddressField,
  SENDER_SETTINGS,
} from '../../../functions/domain/campaigns/collections.js';
import {
  buildDisclaimerTemplate,
  requiresImprint,
} from '../../../functions/domain/page/disclaimer.js';
import { getPageScope } from '../../../functions/domain/page/publication.js';
import { isBlank } from '../../../functions/domain/text.js';
import { useProfile } from '../useProfile.js';
import { useCollectionStatus, useSingleton } from '../useRecords.js';
import { usePageEditor } from './usePageEditor.js';

/**
 * Fills the standard imprint with the postal `address` that emails use. `isEditable` is false where
 * no imprint is required, and once the disclaimer has the owner's own wording.
 */
export function useImprintAddress() {
  const profile = useProfile();
  const { page, savePage } = usePageEditor();
  const [senderSettings, saveSenderSettings] = useSingleton(SENDER_SETTINGS);
  const isReady = useCollectionStatus(SENDER_SETTINGS) === 'ready';
  const fieldName = getPostalAddressField(getPageScope({ profile, page }));
  const buildImprint = (address) =>
    isBlank(address) ? '' : buildDisclaimerTemplate({ profile, page, address });
  const isApplied = page.disclaimer === buildImprint(senderSettings[fieldName]);

  function applyAddress(address) {
    saveSenderSettings({ [fieldName]: address });
    savePage({ disclaimer: buildImprint(address) });
  }

  return {
    address: senderSettings[fieldName],
    isEditable: isReady && requiresImprint(profile) && (isApplied || isBlank(page.disclaimer)),
    isApplied,
    applyAddress,
  };
}
