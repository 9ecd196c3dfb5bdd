import { DEFAULT_WORDS_PER_MINUTE } from '../../../functions/domain/drafts/longForm.js';
import { useDeviceValue } from '../useDeviceValue.js';

/** Returns `[wordsPerMinute, setWordsPerMinute]`. The teleprompter's pace also times speeches. */
export function useSpeakingPace() {
  return useDeviceValue('words_per_minute', DEFAULT_WORDS_PER_MINUTE);
}
