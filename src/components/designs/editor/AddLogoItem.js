import { BRAND_KIT } from '../../../../functions/domain/brand/collections.js';
import ListItem from '../../../design/ListItem.js';
import { useImagePicker } from '../../../hooks/assets/useImagePicker.js';
import { useSingleton } from '../../../hooks/useRecords.js';
import { strings } from '../../../i18n/strings.js';

export default function AddLogoItem() {
  const [, saveBrandKit] = useSingleton(BRAND_KIT);
  const { pickImage } = useImagePicker();

  async function addLogo() {
    const assetId = await pickImage({ shape: 'logo' });
    if (assetId) saveBrandKit({ logo_path: assetId });
  }

  return (
    <ListItem
      title={strings.brand.addLogo}
      subtitle={strings.designs.extras.addLogoHint}
      onPress={addLogo}
    />
  );
}
