import { adjustCrop } from '../../../../functions/domain/designs/geometry.js';
import {
  DEFAULT_CROP,
  getLayer,
  IMAGE_LAYER_ID,
} from '../../../../functions/domain/designs/layers.js';
import { PUBLIC_PAGE } from '../../../../functions/domain/page/collections.js';
import AppText from '../../../design/AppText.js';
import IconButton from '../../../design/IconButton.js';
import { useImagePicker } from '../../../hooks/assets/useImagePicker.js';
import { useSingleton } from '../../../hooks/useRecords.js';
import { strings } from '../../../i18n/strings.js';
import DirectionButtons from './DirectionButtons.js';
import ToolButton from './ToolButton.js';
import ToolRow from './ToolRow.js';

const { common } = strings;
const text = strings.designs.photo;
const ZOOM_FACTOR = 1.15;
const MOVE_DISTANCE_RATIO = 0.05;

function CropButtons({ element: { image, frame, crop }, onCrop }) {
  const changeCrop = (change) =>
    onCrop(adjustCrop(image, frame, crop, { x: 0, y: 0, zoom: 1, ...change }));
  return (
    <>
      <IconButton
        icon="remove-circle-outline"
        label={text.zoomOut}
        onPress={() => changeCrop({ zoom: 1 / ZOOM_FACTOR })}
      />
      <IconButton
        icon="add-circle-outline"
        label={text.zoomIn}
        onPress={() => changeCrop({ zoom: ZOOM_FACTOR })}
      />
      <DirectionButtons distance={frame.width * MOVE_DISTANCE_RATIO} onMove={changeCrop} />
    </>
  );
}

export default function PhotoPanel({ scene, editor, onSelect }) {
  const [{ photo_path: pagePhotoId }] = useSingleton(PUBLIC_PAGE);
  const { pickImage, isPicking } = useImagePicker();
  const element = scene.elements.find(({ id }) => id === IMAGE_LAYER_ID);
  const photoId = getLayer(editor.design, IMAGE_LAYER_ID).asset_id;
  const setPhoto = (assetId) =>
    editor.editLayer(IMAGE_LAYER_ID, { ...DEFAULT_CROP, asset_id: assetId });

  async function choosePhoto() {
    const assetId = await pickImage({ shape: 'free' });
    if (assetId) setPhoto(assetId);
  }

  return (
    <>
      <ToolRow>
        {element?.image ? (
          <CropButtons
            element={element}
            onCrop={(crop) => editor.editLayer(IMAGE_LAYER_ID, crop)}
          />
        ) : (
          <AppText variant="caption" color="textSecondary" align="center">
            {element ? text.frameHint : text.backgroundHint}
          </AppText>
        )}
      </ToolRow>
      <ToolRow>
        <ToolButton
          icon="images-outline"
          label={photoId ? text.replace : text.choose}
          isLoading={isPicking}
          onPress={choosePhoto}
        />
        {pagePhotoId !== null && pagePhotoId !== photoId && (
          <ToolButton
            icon="person-circle-outline"
            label={text.usePagePhoto}
            onPress={() => setPhoto(pagePhotoId)}
          />
        )}
        {photoId !== null && (
          <ToolButton icon="trash-outline" label={common.remove} onPress={() => setPhoto(null)} />
        )}
        <ToolButton icon="checkmark" label={common.done} onPress={() => onSelect({})} />
      </ToolRow>
    </>
  );
}
