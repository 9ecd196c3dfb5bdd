// The one renderer: thumbnails, the editor, exports and the page's images all draw through it.

import { StyleSheet, View } from 'react-native';
import { useBrandFonts } from '../../../hooks/brand/useBrandFonts.js';
import SceneElement from './SceneElement.js';

/** Draws `scene` at `width` layout units. The editor passes its own `Element` and `elementProps`. */
export default function DesignCanvas({
  scene,
  width,
  Element = SceneElement,
  elementProps,
  style,
  children,
  ...viewProps
}) {
  const areFontsReady = useBrandFonts();
  const scale = width / scene.width;
  const surface = { width, height: scene.height * scale, backgroundColor: scene.background };
  return (
    <View
      collapsable={false}
      accessibilityIgnoresInvertColors
      style={[styles.canvas, surface, style]}
      {...viewProps}
    >
      {areFontsReady &&
        scene.elements.map((element, index) => (
          <Element key={element.id ?? index} element={element} scale={scale} {...elementProps} />
        ))}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ canvas: { overflow: 'hidden' } });
