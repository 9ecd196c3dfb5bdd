import { buildAltText } from '../../../../functions/domain/designs/buildAltText.js';
import { useServices } from '../../../contexts/ServicesContext.js';
import AppText from '../../../design/AppText.js';
import Banner from '../../../design/Banner.js';
import BottomSheet from '../../../design/BottomSheet.js';
import Button from '../../../design/Button.js';
import Card from '../../../design/Card.js';
import SectionLabel from '../../../design/SectionLabel.js';
import { useSnackbar } from '../../../design/SnackbarProvider.js';
import { useAsyncAction } from '../../../hooks/useAsyncAction.js';
import { useProfile } from '../../../hooks/useProfile.js';
import { useTextActions } from '../../../hooks/useTextActions.js';
import { describeFormat } from '../../../i18n/describeFormat.js';
import { strings } from '../../../i18n/strings.js';
import ExportWarnings from './ExportWarnings.js';

const text = strings.designs.export;

export default function ExportSheet({ scene, editor, exportPng, onSelect, onClose }) {
  const { sharing, photos, links } = useServices();
  const profile = useProfile();
  const { copyText } = useTextActions();
  const showSnackbar = useSnackbar();
  const altText = buildAltText(scene);

  const shareAction = useAsyncAction(async () =>
    sharing.shareFile({ uri: await exportPng(), mimeType: 'image/png' }),
  );
  const saveAction = useAsyncAction(
    async () => {
      await photos.savePhoto(await exportPng());
      showSnackbar({ message: text.saved });
    },
    { isErrorInline: true },
  );
  const settingsAction = useAsyncAction(links.openSystemSettings);
  // The sheet stays open during a capture, so that a second one cannot replace its stage.
  const isExporting = shareAction.isRunning || saveAction.isRunning;
  const isPermissionDenied = saveAction.error?.code === 'photo_permission_denied';

  const footer = (
    <>
      {saveAction.error && (
        <Banner
          tone="error"
          message={saveAction.errorMessage}
          actionLabel={isPermissionDenied ? text.openSettings : null}
          onAction={settingsAction.runAction}
        />
      )}
      <Button
        variant="secondary"
        icon="download-outline"
        label={text.save}
        isLoading={saveAction.isRunning}
        isDisabled={shareAction.isRunning}
        onPress={saveAction.runAction}
      />
      <Button
        icon="share-outline"
        label={text.share}
        isLoading={shareAction.isRunning}
        isDisabled={saveAction.isRunning}
        onPress={shareAction.runAction}
      />
    </>
  );
  return (
    <BottomSheet title={text.open} onClose={() => !isExporting && onClose()} footer={footer}>
      <AppText color="textSecondary">
        {describeFormat(editor.design.format, profile.country).join('\n')}
      </AppText>
      <ExportWarnings
        editor={editor}
        scene={scene}
        onSelect={(selection) => !isExporting && onSelect(selection)}
      />
      {altText !== '' && (
        <Card>
          <SectionLabel>{text.altText}</SectionLabel>
          <AppText selectable>{altText}</AppText>
          <AppText variant="caption" color="textSecondary">
            {text.altTextHint}
          </AppText>
          <Button
            isCompact
            variant="text"
            icon="copy-outline"
            label={text.copyAltText}
            onPress={() => copyText(altText)}
          />
        </Card>
      )}
    </BottomSheet>
  );
}
