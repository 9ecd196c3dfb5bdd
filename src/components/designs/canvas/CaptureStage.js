import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import DesignCanvas from './DesignCanvas.js';

/** Draws a scene off screen at its exported size, without the editor's handles. */
export default function CaptureStage({ scene, layoutScale, getImageProps, onMount }) {
  const canvasRef = useRef(null);
  useEffect(() => {
    onMount(canvasRef.current);
  }, [onMount]);
  return (
    <View aria-hidden testID="capture-stage" style={styles.stage}>
      <DesignCanvas
        ref={canvasRef}
        scene={scene}
        width={scene.width * layoutScale}
        elementProps={{ getImageProps }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { position: 'absolute', bottom: 0, left: -10000, pointerEvents: 'none' },
});
