// A gesture changes only shared values on the UI thread. React renders once, when it ends.

import { useLayoutEffect } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { clampNumber, snapTranslation } from '../../../functions/domain/designs/geometry.js';
import {
  listSnapGuides,
  moveText,
  resizeText,
} from '../../../functions/domain/designs/placement.js';

export const NO_GUIDES = { x: null, y: null };

const SNAP_DISTANCE = 6;
const MIN_RESIZE_FACTOR = 0.25;
const MAX_RESIZE_FACTOR = 4;

/** Returns the `textGesture` (tap, drag, pinch), the corner's `handleGesture` and the text's `animatedStyle`. */
export function useTextGestures({ scene, element, scale, activeGuides, onTap, onPlace }) {
  const { id, frame, align } = element;
  const { bounds } = scene;
  const guides = listSnapGuides(scene, id);
  // The position is absolute, so the text does not jump while React catches up with a drop.
  const transform = useSharedValue({ x: frame.x, y: frame.y, factor: 1 });
  useLayoutEffect(() => transform.set({ x: frame.x, y: frame.y, factor: 1 }), [transform, frame]);

  const commitMove = (translation) => onPlace(moveText(scene, element, translation));
  const commitResize = (factor) => {
    transform.set({ x: frame.x, y: frame.y, factor: 1 });
    onPlace(resizeText(scene, element, factor));
  };
  const previewResize = (factor) => {
    'worklet';
    transform.set({
      x: frame.x,
      y: frame.y,
      factor: clampNumber(factor, MIN_RESIZE_FACTOR, MAX_RESIZE_FACTOR),
    });
  };
  const finishResize = () => {
    'worklet';
    scheduleOnRN(commitResize, transform.get().factor);
  };

  const drag = Gesture.Pan()
    .withTestId(`drag-${id}`)
    .maxPointers(1)
    .onUpdate((event) => {
      const translation = { x: event.translationX / scale, y: event.translationY / scale };
      const snapped = snapTranslation({
        frame,
        translation,
        guides,
        bounds,
        threshold: SNAP_DISTANCE / scale,
      });
      transform.set({ x: frame.x + snapped.x, y: frame.y + snapped.y, factor: 1 });
      activeGuides.set({ x: snapped.guideX, y: snapped.guideY });
    })
    .onEnd(() => {
      activeGuides.set(NO_GUIDES);
      scheduleOnRN(commitMove, { x: transform.get().x - frame.x, y: transform.get().y - frame.y });
    });
  const pinch = Gesture.Pinch()
    .onUpdate((event) => previewResize(event.scale))
    .onEnd(finishResize);
  const tap = Gesture.Tap().onStart(() => scheduleOnRN(onTap));

  // The handle's signed distance from the side about which the text scales.
  const handleDistance = frame.width * scale * { left: 1, center: 0.5, right: -1 }[align];
  const handleGesture = Gesture.Pan()
    .minDistance(1)
    .onUpdate((event) => previewResize(1 + event.translationX / handleDistance))
    .onEnd(finishResize);

  const animatedStyle = useAnimatedStyle(() => {
    const { x, y, factor } = transform.get();
    return { transform: [{ translateX: x * scale }, { translateY: y * scale }, { scale: factor }] };
  });
  return { textGesture: Gesture.Race(drag, pinch, tap), handleGesture, animatedStyle };
}
