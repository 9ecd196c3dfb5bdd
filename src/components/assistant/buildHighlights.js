/** Converts the fact check's marks to TextArea's `highlights`. */
export function buildHighlights(marks) {
  return marks.map(({ start, end, type }) => ({
    start,
    end,
    tone: type === 'solicitation' ? 'error' : 'warning',
  }));
}
