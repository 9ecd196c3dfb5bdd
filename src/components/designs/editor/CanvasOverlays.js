import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { FORMATS } from '../../../../functions/domain/designs/formats.js';

// These lie on the user's colours, so they do not follow the app's theme.
const GUIDE_COLOR = '#FF2D92';
const COVERED_EDGE_COLOR = 'rgba(128, 128, 128, 0.35)';

function SnapGuide({ axis, activeGuides, scale }) {
  const animatedStyle = useAnimatedStyle(() => {
    const position = activeGuides.get()[axis];
    const offset = (position ?? 0) * scale;
    return {
      opacity: position === null ? 0 : 1,
      transform: [axis === 'x' ? { translateX: offset } : { translateY: offset }],
    };
  });
  return <Animated.View style={[styles.guide, styles[axis], animatedStyle]} />;
}

/** The snap guides, and the edges of a story that a channel's controls cover. */
export default function CanvasOverlays({ format, scale, activeGuides }) {
  const { safeTop, safeBottom } = FORMATS[format];
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlays]}>
      <View style={[styles.coveredEdge, { height: safeTop * scale }]} />
      <View style={[styles.coveredEdge, { height: safeBottom * scale }]} />
      <SnapGuide axis="x" activeGuides={activeGuides} scale={scale} />
      <SnapGuide axis="y" activeGuides={activeGuides} scale={scale} />
    </View>
  );
}

const styles = StyleSheet.create({
  overlays: { justifyContent: 'space-between', pointerEvents: 'none' },
  coveredEdge: { backgroundColor: COVERED_EDGE_COLOR },
  guide: { position: 'absolute', top: 0, left: 0, backgroundColor: GUIDE_COLOR },
  x: { width: 1, height: '100%' },
  y: { width: '100%', height: 1 },
});
