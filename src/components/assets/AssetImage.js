import { Image, View } from 'react-native';
import { useColors } from '../../design/useColors.js';
import { useAssetUri } from '../../hooks/assets/useAssetUri.js';

/** Shows `fallback`, or a blank of the same size, until the asset is on this device. */
export default function AssetImage({ assetId, label, style, resizeMode = 'cover', fallback }) {
  const uri = useAssetUri(assetId);
  const backgroundColor = useColors().surfaceMuted;
  if (uri === null) return fallback ?? <View style={[{ backgroundColor }, style]} />;
  return (
    <Image
      source={{ uri }}
      resizeMode={resizeMode}
      accessible={Boolean(label)}
      accessibilityLabel={label}
      accessibilityIgnoresInvertColors
      style={style}
    />
  );
}
