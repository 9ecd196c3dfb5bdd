import { useEffect, useRef, useState } from 'react';
import { SECOND_MS } from '../../../functions/domain/time.js';

// A longer gap between frames means that the app was suspended, and must not skip text.
const MAX_FRAME_DURATION_MS = 100;

/**
 * Scrolls a ScrollView from top to end in `durationSeconds`. Spread `scrollProps` on the view.
 * Dragging pauses it, and it resumes from wherever the drag ended.
 */
export function useAutoScroll(durationSeconds) {
  const scrollViewRef = useRef(null);
  const progressRef = useRef(0);
  const [isRunning, setIsRunning] = useState(false);
  const [shownProgress, setShownProgress] = useState(0);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const maxOffset = Math.max(1, contentHeight - viewportHeight);

  // A change of text size keeps the same words at the reading line.
  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: progressRef.current * maxOffset, animated: false });
  }, [maxOffset]);

  useEffect(() => {
    if (!isRunning) return undefined;
    let previousMs = null;
    let frameId = requestAnimationFrame(advanceFrame);
    function advanceFrame(timestampMs) {
      const elapsedMs = Math.min(timestampMs - (previousMs ?? timestampMs), MAX_FRAME_DURATION_MS);
      previousMs = timestampMs;
      progressRef.current = Math.min(
        1,
        progressRef.current + elapsedMs / SECOND_MS / Math.max(1, durationSeconds),
      );
      scrollViewRef.current?.scrollTo({ y: progressRef.current * maxOffset, animated: false });
      if (progressRef.current < 1) frameId = requestAnimationFrame(advanceFrame);
      else setIsRunning(false);
    }
    return () => cancelAnimationFrame(frameId);
  }, [isRunning, durationSeconds, maxOffset]);

  const getRemainingSeconds = (progress) => Math.round((1 - progress) * durationSeconds);

  function handleScroll({ nativeEvent }) {
    const progress = Math.min(1, Math.max(0, nativeEvent.contentOffset.y / maxOffset));
    // The view reports whole pixels, which would stall a scroll of under one pixel a frame.
    if (!isRunning) progressRef.current = progress;
    if (getRemainingSeconds(progress) !== getRemainingSeconds(shownProgress))
      setShownProgress(progress);
  }

  function scrollToStart() {
    progressRef.current = 0;
    scrollViewRef.current.scrollTo({ y: 0, animated: false });
  }

  return {
    isRunning,
    viewportHeight,
    remainingSeconds: getRemainingSeconds(shownProgress),
    scrollToStart,
    toggleRunning() {
      if (!isRunning && getRemainingSeconds(progressRef.current) === 0) scrollToStart();
      setIsRunning(!isRunning);
    },
    scrollProps: {
      ref: scrollViewRef,
      scrollEventThrottle: 16,
      onScroll: handleScroll,
      onScrollBeginDrag: () => setIsRunning(false),
      onLayout: ({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height),
      onContentSizeChange: (width, height) => setContentHeight(height),
    },
  };
}
