import { useMemo } from 'react';
import { shiftMarks } from '../../../functions/domain/assistant/factCheck.js';
import { findRuleViolations } from '../../../functions/domain/voice/findRuleViolations.js';
import { useDebouncedValue } from './useDebouncedValue.js';
import { useVoice } from './useVoice.js';

export const STYLE_ANALYSIS_DELAY_MS = 500;
const PHRASE_RULE_TYPES = ['avoid', 'replace'];

function findPhraseMarks(text, voice) {
  return findRuleViolations(text, voice)
    .filter(({ type }) => PHRASE_RULE_TYPES.includes(type))
    .map(({ start, end }) => ({ start, end, text: text.slice(start, end), tone: 'warning' }));
}

/** Returns TextArea `highlights` for the phrases in `text` that break a rule. */
export function useRuleHighlights(text) {
  const voice = useVoice();
  const analyzedText = useDebouncedValue(text, STYLE_ANALYSIS_DELAY_MS);
  const marks = useMemo(
    () => (voice?.rules.length > 0 ? findPhraseMarks(analyzedText, voice) : []),
    [analyzedText, voice],
  );
  return shiftMarks(marks, analyzedText, text);
}
