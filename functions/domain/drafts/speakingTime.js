// Two Chinese or Japanese characters take about as long to say as one word.
const SPOKEN_WORD_PATTERN =
  /[\u3040-\u30ff\u3400-\u9fff]{1,2}|[^\s\u3000-\u9fff\uff00-\uff0f–—-][^\s\u3000-\u9fff–—]*/g;

export function countSpokenWords(text) {
  return text.match(SPOKEN_WORD_PATTERN)?.length ?? 0;
}

export function getSpeakingSeconds(wordCount, wordsPerMinute) {
  return Math.round((60 * wordCount) / wordsPerMinute);
}
