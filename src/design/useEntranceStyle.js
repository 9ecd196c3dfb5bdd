import { useReducedMotion } from 'react-native-reanimated';

const buildEntranceStyle = (from) => ({
  animationName: { from },
  animationDuration: 200,
  animationTimingFunction: 'ease-out',
});

// Only the first keyframe is given, so a view's layout and touch area are its final ones.
const ENTRANCE_STYLES = {
  fade: buildEntranceStyle({ opacity: 0 }),
  slide: buildEntranceStyle({ opacity: 0, transform: [{ translateY: 48 }] }),
};

/** Returns the style that animates an Animated.View when it mounts, or null under Reduce Motion. */
export function useEntranceStyle(type) {
  return useReducedMotion() ? null : ENTRANCE_STYLES[type];
}
