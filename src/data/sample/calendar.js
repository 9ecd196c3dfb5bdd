export function buildCalendarSamples() {
  return [];
}
