import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { BLACK, WHITE } from '../../../../functions/domain/brand/colors.js';
import { useColors } from '../../../design/useColors.js';
import { useTextGestures } from '../../../hooks/designs/useTextGestures.js';
import { strings } from '../../../i18n/strings.js';
import TextContent from '../canvas/TextContent.js';
import { getFrameStyle } from '../canvas/getFrameStyle.js';
import { getActivationProps } from './getActivationProps.js';

const OUTLINE_OFFSET = 4;
const HANDLE_SIZE = 16;
const HANDLE_TARGET_SIZE = 44;
const HANDLE_OFFSET = -(HANDLE_TARGET_SIZE / 2 + OUTLINE_OFFSET);

export default function EditableText({ isSelected, ...gestureOptions }) {
  const { element, scale, onTap } = gestureOptions;
  const colors = useColors();
  const { textGesture, handleGesture, animatedStyle } = useTextGestures(gestureOptions);
  const frameStyle = getFrameStyle({ ...element.frame, x: 0, y: 0 }, scale);
  const handleSide = element.align === 'right' ? 'left' : 'right';
  return (
    <GestureDetector gesture={textGesture}>
      <Animated.View
        {...getActivationProps(strings.designs.text.layerLabel(element.text), onTap)}
        style={[frameStyle, { transformOrigin: `${element.align} top` }, animatedStyle]}
      >
        <View style={styles.content}>
          <TextContent element={element} scale={scale} />
          {isSelected && <View style={styles.outline} />}
        </View>
        {isSelected && (
          <GestureDetector gesture={handleGesture}>
            <View
              collapsable={false}
              testID="resize-handle"
              style={[styles.handleTarget, { [handleSide]: HANDLE_OFFSET }]}
            >
              <View
                style={[
                  styles.handle,
                  { backgroundColor: colors.surface, borderColor: colors.primary },
                ]}
              />
            </View>
          </GestureDetector>
        )}
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, pointerEvents: 'none' },
  // Two tones keep the outline visible on any brand colour or photo.
  outline: {
    position: 'absolute',
    inset: -OUTLINE_OFFSET,
    borderWidth: 1.5,
    borderColor: WHITE,
    boxShadow: `0 0 0 1px ${BLACK}`,
    borderRadius: OUTLINE_OFFSET,
  },
  handleTarget: {
    position: 'absolute',
    bottom: HANDLE_OFFSET,
    width: HANDLE_TARGET_SIZE,
    height: HANDLE_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  handle: {
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    borderRadius: HANDLE_SIZE / 2,
    borderWidth: 3,
  },
});
