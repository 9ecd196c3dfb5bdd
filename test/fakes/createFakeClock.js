/** A clock that stands still until a test moves it. */
export function createFakeClock(initialInstant = new Date()) {
  let timeMs = new Date(initialInstant).getTime();
  return {
    now: () => new Date(timeMs),
    setTime: (instant) => (timeMs = new Date(instant).getTime()),
    advanceTime: (durationMs) => (timeMs += durationMs),
  };
}
