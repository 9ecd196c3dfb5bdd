import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { SECOND_MS } from '../../../functions/domain/time.js';
import { useServices } from '../../contexts/ServicesContext.js';

export const TICKER_INTERVAL_MS = 5 * SECOND_MS;
export const VISIBILITY_CHECK_INTERVAL_MS = SECOND_MS;
export const TICKER_GESTURE_ID = 'news-ticker';
const ACTIVATION_DISTANCE = 12;
const MIN_SWIPE_DISTANCE = 40;
const ENTRY_DISTANCE = 120;

function useSignal(signal, initialValue) {
  const [value, setValue] = useState(initialValue);
  useEffect(() => signal.subscribe(setValue), [signal]);
  return value;
}

/** Measures `viewRef` each second while `isEnabled`, since a ScrollView tells its children nothing. */
function useIsInViewport(viewRef, isEnabled) {
  const windowHeight = useWindowDimensions().height;
  const [isInViewport, setIsInViewport] = useState(true);
  useEffect(() => {
    if (!isEnabled) return undefined;
    const handleMeasure = (x, y, width, height) =>
      setIsInViewport(y + height > 0 && y < windowHeight);
    const timer = setInterval(
      () => viewRef.current?.measureInWindow(handleMeasure),
      VISIBILITY_CHECK_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [viewRef, isEnabled, windowHeight]);
  return isInViewport;
}

function useCanAutoScroll(viewRef) {
  const { accessibility, appLifecycle } = useServices();
  const isFocused = useIsFocused();
  const isAppActive = useSignal(appLifecycle, true);
  const hasScreenReader = useSignal(accessibility.screenReader, false);
  const hasReducedMotion = useSignal(accessibility.reducedMotion, false);
  const isAllowed = isFocused && isAppActive && !hasScreenReader && !hasReducedMotion;
  return useIsInViewport(viewRef, isAllowed) && isAllowed;
}

/** The ticker's position among `itemCount` items, its swipe gesture and its slide animation. */
export function useTicker(itemCount, viewRef) {
  const [position, setPosition] = useState(0);
  const [isTouched, setIsTouched] = useState(false);
  const offset = useSharedValue(0);
  const isRunning = useCanAutoScroll(viewRef) && !isTouched && itemCount > 1;

  function moveBy(step) {
    setPosition((current) => (current + step + itemCount) % itemCount);
    offset.set(withSequence(withTiming(step * ENTRY_DISTANCE, { duration: 0 }), withTiming(0)));
  }

  const showNextItem = useEffectEvent(() => moveBy(1));
  useEffect(() => {
    if (!isRunning) return undefined;
    const timer = setTimeout(showNextItem, TICKER_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [isRunning, position]);

  const gesture = Gesture.Pan()
    .withTestId(TICKER_GESTURE_ID)
    .runOnJS(true)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onBegin(() => setIsTouched(true))
    .onUpdate(({ translationX }) => offset.set(translationX))
    .onEnd(({ translationX }) => {
      if (Math.abs(translationX) < MIN_SWIPE_DISTANCE) offset.set(withTiming(0));
      else moveBy(-Math.sign(translationX));
    })
    .onFinalize(() => setIsTouched(false));

  const slideStyle = useAnimatedStyle(() => ({
    opacity: Math.max(0, 1 - Math.abs(offset.get()) / (2 * ENTRY_DISTANCE)),
    transform: [{ translateX: offset.get() }],
  }));

  return {
    index: position % itemCount,
    gesture,
    slideStyle,
    moveBy,
    isSliding: () => Math.abs(offset.get()) > ACTIVATION_DISTANCE,
  };
}
