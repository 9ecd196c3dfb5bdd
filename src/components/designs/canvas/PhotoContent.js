import { Image, StyleSheet, View } from 'react-native';
import { computeImageFrame } from '../../../../functions/domain/designs/geometry.js';
import TextLine from './TextLine.js';
import { getFrameStyle } from './getFrameStyle.js';

const RING_SIZE_RATIOS = [0.72, 1.1, 1.5];

/** Stands in for a missing photo. */
function Monogram({ element: { frame, initials, initialsColor, fontFamily }, scale }) {
  const side = Math.min(frame.width, frame.height);
  return (
    <>
      {RING_SIZE_RATIOS.map((ratio) => {
        const size = side * ratio;
        const ring = {
          x: (frame.width - size) / 2,
          y: (frame.height - size) / 2,
          width: size,
          height: size,
        };
        const border = {
          borderColor: initialsColor,
          borderRadius: (size * scale) / 2,
          borderWidth: side * 0.03 * scale,
        };
        return <View key={ratio} style={[styles.ring, getFrameStyle(ring, scale), border]} />;
      })}
      <TextLine
        text={initials}
        frame={{ ...frame, x: 0, y: 0 }}
        font={{ fontFamily }}
        fontSize={side * 0.27}
        color={initialsColor}
        scale={scale}
      />
    </>
  );
}

/** Clips `children`, the image, to the photo's frame. */
export function PhotoClip({ element: { color, radius, opacity }, scale, children }) {
  return (
    <View style={[styles.clip, { backgroundColor: color, borderRadius: radius * scale, opacity }]}>
      {children}
    </View>
  );
}

export default function PhotoContent({ element, scale, imageProps }) {
  const { image, frame, crop } = element;
  return (
    <PhotoClip element={element} scale={scale}>
      {image ? (
        <Image
          source={{ uri: image.uri }}
          fadeDuration={0}
          style={getFrameStyle(computeImageFrame(image, frame, crop), scale)}
          {...imageProps}
        />
      ) : (
        <Monogram element={element} scale={scale} />
      )}
    </PhotoClip>
  );
}

const styles = StyleSheet.create({
  clip: { flex: 1, overflow: 'hidden' },
  ring: { opacity: 0.13 },
});
