import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { DISCLAIMER_LAYER_ID } from '../../../../functions/domain/designs/layers.js';
import Touchable from '../../../design/Touchable.js';
import { SPACING } from '../../../design/tokens.js';
import { useColors } from '../../../design/useColors.js';
import { NO_GUIDES } from '../../../hooks/designs/useTextGestures.js';
import { strings } from '../../../i18n/strings.js';
import DesignCanvas from '../canvas/DesignCanvas.js';
import SceneElement from '../canvas/SceneElement.js';
import { getFrameStyle } from '../canvas/getFrameStyle.js';
import CanvasOverlays from './CanvasOverlays.js';
import EditablePhoto from './EditablePhoto.js';
import EditableText from './EditableText.js';

function EditorElement({ element, scale, scene, editor, selection, activeGuides, onSelect }) {
  const layerId = element.id;
  if (element.isEditable) {
    return (
      <EditableText
        {...{ scene, element, scale, activeGuides }}
        isSelected={selection.layerId === layerId}
        onTap={() => onSelect({ panel: 'words', layerId })}
        onPlace={(placement) => {
          editor.setTextPlacement(layerId, placement);
          onSelect({ panel: 'textStyle', layerId });
        }}
      />
    );
  }
  if (element.type === 'photo') {
    return (
      <EditablePhoto
        element={element}
        scale={scale}
        onTap={() => onSelect({ panel: 'photo' })}
        onCrop={(crop) => editor.editLayer(layerId, crop)}
      />
    );
  }
  if (layerId !== DISCLAIMER_LAYER_ID) return <SceneElement element={element} scale={scale} />;
  return (
    <>
      <SceneElement element={element} scale={scale} />
      <Touchable
        label={strings.designs.text.layerLabel(element.text)}
        hitSlop={SPACING.sm}
        style={getFrameStyle(element.frame, scale)}
        onPress={() => onSelect({ sheet: 'extras' })}
      />
    </>
  );
}

/** The design at the largest size that fits the space between the header and the tools. */
export default function EditorCanvas({ scene, editor, selection, onSelect }) {
  const initialSide = useWindowDimensions().width - 2 * SPACING.lg;
  const [area, setArea] = useState({ width: initialSide, height: initialSide });
  const activeGuides = useSharedValue(NO_GUIDES);
  const { border } = useColors();
  const scale = Math.min(area.width / scene.width, area.height / scene.height);
  return (
    <View style={styles.area} onLayout={(event) => setArea(event.nativeEvent.layout)}>
      {scale > 0 && (
        <DesignCanvas
          testID="editor-canvas"
          scene={scene}
          width={scene.width * scale}
          Element={EditorElement}
          elementProps={{ scene, editor, selection, activeGuides, onSelect }}
          style={{ boxShadow: `0 0 0 1px ${border}` }}
        >
          <CanvasOverlays format={editor.design.format} scale={scale} activeGuides={activeGuides} />
        </DesignCanvas>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    flex: 1,
    marginHorizontal: SPACING.lg,
    marginVertical: SPACING.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
