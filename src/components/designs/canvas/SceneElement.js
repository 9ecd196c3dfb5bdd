import { useMemo } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { BLACK, WHITE } from '../../../../functions/domain/brand/colors.js';
import { buildQrCodePath } from '../../../../functions/domain/designs/buildQrCodePath.js';
import IconContent from './IconContent.js';
import PhotoContent from './PhotoContent.js';
import TextContent from './TextContent.js';
import { getFrameStyle } from './getFrameStyle.js';

const LOGO_PADDING_RATIO = 0.12;
// Svg truncates a numeric size to whole units, which would leave a gap at the canvas edge.
const SVG_SIZE = { width: '100%', height: '100%' };

function BoxContent({ element: { color, radius, stroke }, scale }) {
  const paint = stroke
    ? { borderColor: color, borderWidth: stroke * scale }
    : { backgroundColor: color };
  return <View style={[styles.fill, paint, { borderRadius: radius * scale }]} />;
}

function PathContent({ element: { viewBox, path, color } }) {
  return (
    <Svg {...SVG_SIZE} viewBox={`0 0 ${viewBox.join(' ')}`} preserveAspectRatio="none">
      <Path d={path} fill={color} />
    </Svg>
  );
}

/** Always black on white, whatever the brand colours, so that every camera reads it. */
function QrCodeContent({ element: { url } }) {
  const { path, size } = useMemo(() => buildQrCodePath(url), [url]);
  return (
    <Svg {...SVG_SIZE} viewBox={`0 0 ${size} ${size}`}>
      <Rect width={size} height={size} rx={1.5} fill={WHITE} />
      <Path d={path} fill={BLACK} />
    </Svg>
  );
}

/** On a white plate, because a logo's own colours may match the background. */
function LogoContent({ element: { frame, image }, scale, imageProps }) {
  const padding = frame.height * LOGO_PADDING_RATIO;
  const imageScale =
    Math.min(
      (frame.width - 2 * padding) / image.width,
      (frame.height - 2 * padding) / image.height,
    ) * scale;
  return (
    <View style={[styles.fill, styles.logo, { borderRadius: padding * scale }]}>
      <Image
        source={{ uri: image.uri }}
        fadeDuration={0}
        style={{ width: image.width * imageScale, height: image.height * imageScale }}
        {...imageProps}
      />
    </View>
  );
}

const CONTENTS = {
  box: BoxContent,
  icon: IconContent,
  logo: LogoContent,
  path: PathContent,
  photo: PhotoContent,
  qrCode: QrCodeContent,
  text: TextContent,
};

/** Draws one element of a scene. `getImageProps(element)` returns extra props for its Image. */
export default function SceneElement({ element, scale, getImageProps }) {
  const Content = CONTENTS[element.type];
  return (
    <View aria-hidden style={[styles.element, getFrameStyle(element.frame, scale)]}>
      <Content element={element} scale={scale} imageProps={getImageProps?.(element)} />
    </View>
  );
}

const styles = StyleSheet.create({
  element: { pointerEvents: 'none' },
  fill: { flex: 1 },
  logo: { backgroundColor: WHITE, alignItems: 'center', justifyContent: 'center' },
});
