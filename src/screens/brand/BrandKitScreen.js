import { pick } from 'es-toolkit/object';
import { BRAND_KIT } from '../../../functions/domain/brand/collections.js';
import { normalizeBrandColors } from '../../../functions/domain/brand/deriveBrandTheme.js';
import { getBrandFont } from '../../../functions/domain/brand/fonts.js';
import BrandColorList from '../../components/brand/BrandColorList.js';
import BrandPreview from '../../components/brand/BrandPreview.js';
import FontOptions from '../../components/brand/FontOptions.js';
import LogoCard from '../../components/brand/LogoCard.js';
import PaletteOptions from '../../components/brand/PaletteOptions.js';
import CollectionBoundary from '../../components/common/CollectionBoundary.js';
import ConnectionBanner from '../../components/common/ConnectionBanner.js';
import AppText from '../../design/AppText.js';
import Screen from '../../design/Screen.js';
import SectionLabel from '../../design/SectionLabel.js';
import { useSnackbar } from '../../design/SnackbarProvider.js';
import { useSingleton } from '../../hooks/useRecords.js';
import { strings } from '../../i18n/strings.js';

const text = strings.brand;

export default function BrandKitScreen() {
  const [brandKit, saveChanges] = useSingleton(BRAND_KIT);
  const showSnackbar = useSnackbar();
  const colors = normalizeBrandColors(brandKit.colors);

  function saveWithUndo(changes, message) {
    const previousValues = pick(brandKit, Object.keys(changes));
    saveChanges(changes);
    showSnackbar({
      message,
      actionLabel: strings.common.undo,
      onAction: () => saveChanges(previousValues),
    });
  }

  return (
    <CollectionBoundary collections={[BRAND_KIT]} screenTitle={text.title}>
      <Screen title={text.title} toolbar={<BrandPreview />}>
        <ConnectionBanner />
        <AppText variant="caption" color="textSecondary">
          {text.intro}
        </AppText>
        <SectionLabel>{text.palettes}</SectionLabel>
        <PaletteOptions
          colors={colors}
          onChange={(palette) => saveWithUndo({ colors: palette }, text.paletteApplied)}
        />
        <SectionLabel>{text.colors}</SectionLabel>
        <BrandColorList
          colors={colors}
          onChange={(value) => saveChanges({ colors: value })}
          onRemove={(value) => saveWithUndo({ colors: value }, text.colorRemoved)}
        />
        <SectionLabel>{text.font}</SectionLabel>
        <FontOptions
          value={getBrandFont(brandKit.font).id}
          onChange={(font) => saveChanges({ font })}
        />
        <SectionLabel>{text.logo}</SectionLabel>
        <LogoCard
          logoId={brandKit.logo_path}
          onChange={(assetId) => saveChanges({ logo_path: assetId })}
          onRemove={() => saveWithUndo({ logo_path: null }, text.logoRemoved)}
        />
      </Screen>
    </CollectionBoundary>
  );
}
