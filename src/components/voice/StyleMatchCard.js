import { useNavigation } from '@react-navigation/native';
import { partition, uniq } from 'es-toolkit/array';
import { useMemo } from 'react';
import { enforceRules } from '../../../functions/domain/voice/enforceRules.js';
import { findRuleViolations } from '../../../functions/domain/voice/findRuleViolations.js';
import {
  judgeStyleMatch,
  MIN_JUDGING_SAMPLE_COUNT,
} from '../../../functions/domain/voice/judgeStyleMatch.js';
import Banner from '../../design/Banner.js';
import { useDebouncedValue } from '../../hooks/voice/useDebouncedValue.js';
import { STYLE_ANALYSIS_DELAY_MS } from '../../hooks/voice/useRuleHighlights.js';
import { useVoice } from '../../hooks/voice/useVoice.js';
import { strings } from '../../i18n/strings.js';
import StyleMatchSummary from './StyleMatchSummary.js';

function describeViolations(violations) {
  const messages = violations.map((violation) =>
    strings.voice.violations[violation.type](violation),
  );
  return uniq(messages).join('\n');
}

function analyzeText(text, voice, { sampleKind, kind }) {
  const violations = findRuleViolations(text, voice, { kind });
  const [repairable, unrepairable] = partition(violations, ({ repair }) => repair !== null);
  return {
    missingSampleCount: MIN_JUDGING_SAMPLE_COUNT - voice.styleProfiles[sampleKind].sampleCount,
    match: judgeStyleMatch(text, voice, sampleKind),
    repairableMessage: describeViolations(repairable),
    unrepairableMessage: describeViolations(unrepairable),
  };
}

/**
 * "Sounds like you" and the rules that `text` breaks, computed after a pause in typing. With
 * `onChangeText` it offers to repair what code can repair. With `isModelText` it asks for samples
 * while there are too few.
 */
export default function StyleMatchCard({
  text,
  sampleKind,
  kind = sampleKind,
  isModelText,
  onChangeText,
}) {
  const navigation = useNavigation();
  const voice = useVoice();
  const debouncedText = useDebouncedValue(text, STYLE_ANALYSIS_DELAY_MS);
  const analysis = useMemo(
    () => voice && analyzeText(debouncedText, voice, { sampleKind, kind }),
    [debouncedText, voice, sampleKind, kind],
  );
  if (analysis === null) return null;

  const { match, missingSampleCount, repairableMessage, unrepairableMessage } = analysis;
  return (
    <>
      {unrepairableMessage !== '' && <Banner icon="flag" message={unrepairableMessage} />}
      {repairableMessage !== '' && (
        <Banner
          icon="flag"
          message={repairableMessage}
          actionLabel={onChangeText && strings.voice.match.fix}
          onAction={() => onChangeText(enforceRules(text, voice, { kind }).text)}
        />
      )}
      {isModelText && missingSampleCount > 0 && (
        <Banner
          tone="primary"
          icon="sparkles"
          message={strings.voice.match.needsSamples(missingSampleCount)}
          actionLabel={strings.voice.match.addSamples}
          onAction={() => navigation.navigate('AddSamples')}
        />
      )}
      {match && <StyleMatchSummary match={match} />}
    </>
  );
}
