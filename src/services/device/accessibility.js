import { AccessibilityInfo } from 'react-native';

function createSetting(eventName, readValue) {
  return {
    /** Calls `listener(isEnabled)` with the current value and at each change. */
    subscribe(listener) {
      readValue().then(listener);
      const subscription = AccessibilityInfo.addEventListener(eventName, listener);
      return () => subscription.remove();
    },
  };
}

export const accessibility = {
  screenReader: createSetting('screenReaderChanged', () =>
    AccessibilityInfo.isScreenReaderEnabled(),
  ),
  reducedMotion: createSetting('reduceMotionChanged', () =>
    AccessibilityInfo.isReduceMotionEnabled(),
  ),
};
