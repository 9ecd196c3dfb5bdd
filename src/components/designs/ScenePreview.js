import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII } from '../../design/tokens.js';
import { useColors } from '../../design/useColors.js';
import DesignCanvas from './canvas/DesignCanvas.js';

/** A scene in a frame that is `width` wide or, without one, as wide as its parent. */
export default function ScenePreview({ scene, width, label, borderRadius = RADII.small }) {
  const [measuredWidth, setMeasuredWidth] = useState(0);
  const borderColor = useColors().border;
  const canvasWidth = width ?? measuredWidth;
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={width ? undefined : (event) => setMeasuredWidth(event.nativeEvent.layout.width)}
      style={[
        styles.frame,
        { width: width ?? '100%', aspectRatio: scene.width / scene.height, borderRadius },
      ]}
    >
      {canvasWidth > 0 && <DesignCanvas scene={scene} width={canvasWidth} />}
      <View style={[StyleSheet.absoluteFill, styles.border, { borderColor, borderRadius }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  border: { borderWidth: StyleSheet.hairlineWidth },
});
