import { StyleSheet } from 'react-native';
import { WHITE } from '../../../functions/domain/brand/colors.js';
import AppText from '../../design/AppText.js';
import Button from '../../design/Button.js';
import Card from '../../design/Card.js';
import Row from '../../design/Row.js';
import { RADII } from '../../design/tokens.js';
import { useImagePicker } from '../../hooks/assets/useImagePicker.js';
import { strings } from '../../i18n/strings.js';
import AssetImage from '../assets/AssetImage.js';

const text = strings.brand;

export default function LogoCard({ logoId, onChange, onRemove }) {
  const { pickImage, isPicking } = useImagePicker();

  async function chooseLogo() {
    const assetId = await pickImage({ shape: 'logo' });
    if (assetId) onChange(assetId);
  }

  return (
    <Card>
      {logoId ? (
        <AssetImage
          assetId={logoId}
          label={text.logoLabel}
          resizeMode="contain"
          style={styles.logo}
        />
      ) : (
        <AppText variant="caption" color="textSecondary">
          {text.logoHint}
        </AppText>
      )}
      <Row wrap>
        <Button
          grow
          isCompact
          variant="secondary"
          icon="image-outline"
          label={logoId ? text.changeLogo : text.addLogo}
          isLoading={isPicking}
          onPress={chooseLogo}
        />
        {logoId && (
          <Button grow isCompact variant="text" label={text.removeLogo} onPress={onRemove} />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  logo: { height: 96, borderRadius: RADII.small, backgroundColor: WHITE },
});
