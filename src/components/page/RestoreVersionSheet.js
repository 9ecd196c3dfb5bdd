import { pick } from 'es-toolkit/object';
import { isEqual } from 'es-toolkit/predicate';
import { useState } from 'react';
import { BRAND_KIT } from '../../../functions/domain/brand/collections.js';
import ConfirmSheet from '../../design/ConfirmSheet.js';
import ListGroup from '../../design/ListGroup.js';
import { useSnackbar } from '../../design/SnackbarProvider.js';
import ToggleItem from '../../design/ToggleItem.js';
import { usePageEditor } from '../../hooks/page/usePageEditor.js';
import { useOpenLink } from '../../hooks/useOpenLink.js';
import { useSingleton } from '../../hooks/useRecords.js';
import { strings } from '../../i18n/strings.js';

const texts = strings.page.versions;

/** Emails and designs share the brand kit, so it is restored only on request. */
export default function RestoreVersionSheet({ snapshot, onClose }) {
  const openLink = useOpenLink();
  const showSnackbar = useSnackbar();
  const { page, savePage } = usePageEditor();
  const [brandKit, saveBrandKit] = useSingleton(BRAND_KIT);
  const [includesBrandKit, setIncludesBrandKit] = useState(false);
  const currentContent = {
    page: pick(page, Object.keys(snapshot.page)),
    brand_kit: pick(brandKit, Object.keys(snapshot.brand_kit)),
  };

  function saveContent(content) {
    savePage(content.page);
    if (includesBrandKit) saveBrandKit(content.brand_kit);
  }

  function restoreVersion() {
    saveContent(snapshot);
    onClose();
    openLink({ name: 'page' });
    showSnackbar({
      message: texts.restored,
      actionLabel: strings.common.undo,
      onAction: () => saveContent(currentContent),
    });
  }

  return (
    <ConfirmSheet
      title={texts.restoreTitle}
      message={texts.restoreMessage}
      confirmLabel={texts.confirmRestore}
      onConfirm={restoreVersion}
      onClose={onClose}
    >
      {!isEqual(currentContent.brand_kit, snapshot.brand_kit) && (
        <ListGroup>
          <ToggleItem
            title={texts.restoreBrandKit}
            value={includesBrandKit}
            onChange={setIncludesBrandKit}
          />
        </ListGroup>
      )}
    </ConfirmSheet>
  );
}
