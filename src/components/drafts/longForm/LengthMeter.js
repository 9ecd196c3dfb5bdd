import { useMemo } from 'react';
import {
  countSpokenWords,
  getSpeakingSeconds,
} from '../../../../functions/domain/drafts/speakingTime.js';
import AppText from '../../../design/AppText.js';
import Column from '../../../design/Column.js';
import ProgressBar from '../../../design/ProgressBar.js';
import Row from '../../../design/Row.js';
import { useSpeakingPace } from '../../../hooks/assistant/useSpeakingPace.js';
import { useDebouncedValue } from '../../../hooks/voice/useDebouncedValue.js';
import { strings } from '../../../i18n/strings.js';

const text = strings.drafts.longForm;
const COUNT_DELAY_MS = 200;

/** The word count and, for a speech, its speaking time against the planned length. */
export default function LengthMeter({ draft }) {
  const [wordsPerMinute] = useSpeakingPace();
  const body = useDebouncedValue(draft.body, COUNT_DELAY_MS);
  const wordCount = useMemo(() => countSpokenWords(body), [body]);
  const wordCountText = (
    <AppText variant="caption" color="textSecondary">
      {text.wordCount(wordCount)}
    </AppText>
  );
  if (draft.kind !== 'speech') return wordCountText;

  const { minutes } = draft.details;
  const seconds = getSpeakingSeconds(wordCount, wordsPerMinute);
  const plannedSeconds = 60 * minutes;
  const isOverTime = seconds > plannedSeconds;
  return (
    <Column gap="xs">
      <Row wrap justify="space-between">
        <AppText variant="captionStrong" color={isOverTime ? 'warning' : 'text'}>
          {text.speakingTime(seconds, minutes)}
          {isOverTime && ` · ${text.overTime(seconds - plannedSeconds)}`}
        </AppText>
        {wordCountText}
      </Row>
      <ProgressBar
        label={text.speakingTimeLabel}
        value={Math.min(seconds, plannedSeconds)}
        max={plannedSeconds}
        color={isOverTime ? 'accent' : 'primary'}
      />
    </Column>
  );
}
