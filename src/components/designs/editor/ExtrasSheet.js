import { MAX_LAYER_TEXT_LENGTH } from '../../../../functions/domain/designs/collections.js';
import { FORMATS } from '../../../../functions/domain/designs/formats.js';
import {
  DISCLAIMER_LAYER_ID,
  getLayer,
  LOGO_LAYER_ID,
  QR_CODE_LAYER_ID,
} from '../../../../functions/domain/designs/layers.js';
import BottomSheet from '../../../design/BottomSheet.js';
import Button from '../../../design/Button.js';
import ListGroup from '../../../design/ListGroup.js';
import TextField from '../../../design/TextField.js';
import ToggleItem from '../../../design/ToggleItem.js';
import { strings } from '../../../i18n/strings.js';
import AddLogoItem from './AddLogoItem.js';

const text = strings.designs.extras;

function findQrCodeBlocker(isPrint, { isPagePromotable, pageUrl }) {
  if (!isPrint) return text.qrCodeNeedsPrint;
  if (!isPagePromotable) return text.qrCodeIsCampaign;
  return pageUrl ? null : text.qrCodeNeedsPage;
}

function LayerToggle({ editor, layerId, title, hint, disabledReason }) {
  return (
    <ToggleItem
      title={title}
      subtitle={disabledReason || hint}
      value={!disabledReason && !getLayer(editor.design, layerId).is_hidden}
      isDisabled={Boolean(disabledReason)}
      onChange={(isShown) => editor.editLayer(layerId, { is_hidden: !isShown })}
    />
  );
}

export default function ExtrasSheet({ editor, resources, onClose }) {
  const { isPrint } = FORMATS[editor.design.format];
  const disclaimer = getLayer(editor.design, DISCLAIMER_LAYER_ID);

  return (
    <BottomSheet
      title={text.title}
      onClose={onClose}
      footer={<Button label={strings.common.done} onPress={onClose} />}
    >
      <ListGroup>
        {resources.brandKit.logo_path ? (
          <LayerToggle editor={editor} layerId={LOGO_LAYER_ID} title={text.logo} />
        ) : (
          <AddLogoItem />
        )}
        <LayerToggle
          editor={editor}
          layerId={QR_CODE_LAYER_ID}
          title={text.qrCode}
          hint={text.qrCodeHint}
          disabledReason={findQrCodeBlocker(isPrint, resources)}
        />
        <LayerToggle
          editor={editor}
          layerId={DISCLAIMER_LAYER_ID}
          title={text.disclaimer}
          hint={text.disclaimerHint}
        />
      </ListGroup>
      {!disclaimer.is_hidden && (
        <TextField
          multiline
          minLines={2}
          label={text.disclaimerField}
          hint={isPrint ? text.printerHint : text.disclaimerFieldHint}
          value={disclaimer.text ?? resources.disclaimer}
          maxLength={MAX_LAYER_TEXT_LENGTH}
          onChangeText={(value) =>
            editor.editLayer(DISCLAIMER_LAYER_ID, { text: value }, DISCLAIMER_LAYER_ID)
          }
        />
      )}
      {!disclaimer.is_hidden && disclaimer.text !== null && (
        <Button
          variant="text"
          label={text.usePageDisclaimer}
          onPress={() => editor.editLayer(DISCLAIMER_LAYER_ID, { text: null })}
        />
      )}
    </BottomSheet>
  );
}
