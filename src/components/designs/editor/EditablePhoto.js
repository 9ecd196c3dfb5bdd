import { useLayoutEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { adjustCrop, computeImageFrame } from '../../../../functions/domain/designs/geometry.js';
import Touchable from '../../../design/Touchable.js';
import { strings } from '../../../i18n/strings.js';
import PhotoContent, { PhotoClip } from '../canvas/PhotoContent.js';
import { getFrameStyle } from '../canvas/getFrameStyle.js';
import { getActivationProps } from './getActivationProps.js';

const { label } = strings.designs.photo;

/** Pans and zooms on the UI thread, and reports the crop when a gesture ends. */
function CroppablePhoto({ element, scale, onTap, onCrop }) {
  const { frame, crop } = element;
  const imageSize = { width: element.image.width, height: element.image.height };
  const liveCrop = useSharedValue(crop);
  useLayoutEffect(() => liveCrop.set(crop), [liveCrop, crop]);

  const changeCrop = (change) => {
    'worklet';
    liveCrop.set(adjustCrop(imageSize, frame, liveCrop.get(), change));
  };
  const commitCrop = () => {
    'worklet';
    scheduleOnRN(onCrop, liveCrop.get());
  };
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange((event) =>
      changeCrop({ x: event.changeX / scale, y: event.changeY / scale, zoom: 1 }),
    )
    .onEnd(commitCrop);
  const pinch = Gesture.Pinch()
    .withTestId('pinch-photo')
    .onChange((event) => changeCrop({ x: 0, y: 0, zoom: event.scaleChange }))
    .onEnd(commitCrop);
  const tap = Gesture.Tap().onStart(() => scheduleOnRN(onTap));

  const animatedStyle = useAnimatedStyle(() => {
    const { x, y } = computeImageFrame(imageSize, frame, liveCrop.get());
    return {
      transform: [
        { translateX: x * scale },
        { translateY: y * scale },
        { scale: liveCrop.get().zoom },
      ],
    };
  });
  const baseFrame = computeImageFrame(imageSize, frame, { zoom: 1, focus_x: 0, focus_y: 0 });

  return (
    <GestureDetector gesture={Gesture.Race(Gesture.Simultaneous(pan, pinch), tap)}>
      <View
        collapsable={false}
        {...getActivationProps(label, onTap)}
        style={getFrameStyle(frame, scale)}
      >
        <PhotoClip element={element} scale={scale}>
          <Animated.Image
            source={{ uri: element.image.uri }}
            resizeMethod="scale"
            style={[styles.image, getFrameStyle(baseFrame, scale), animatedStyle]}
          />
        </PhotoClip>
      </View>
    </GestureDetector>
  );
}

export default function EditablePhoto(props) {
  const { element, scale, onTap } = props;
  if (element.image) return <CroppablePhoto {...props} />;
  return (
    <Touchable label={label} onPress={() => onTap()} style={getFrameStyle(element.frame, scale)}>
      <PhotoContent element={element} scale={scale} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ image: { transformOrigin: 'left top' } });
