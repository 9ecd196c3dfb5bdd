import { useMemo } from 'react';
import { findMarks, shiftMarks } from '../../../functions/domain/assistant/factCheck.js';
import { listFactSources } from '../../../functions/domain/assistant/factSources.js';
import { buildSourceIndex } from '../../../functions/domain/assistant/findUnsupportedClaims.js';
import { EVENTS } from '../../../functions/domain/calendar/collections.js';
import { PUBLIC_PAGE } from '../../../functions/domain/page/collections.js';
import { PLANS } from '../../../functions/domain/plan/collections.js';
import { findLatestPlan } from '../../../functions/domain/plan/currentPlan.js';
import { SINGLETON_ID } from '../../../functions/domain/records/defineCollection.js';
import { useToday } from '../home/useToday.js';
import { useProfile } from '../useProfile.js';
import { useRecord, useRecords } from '../useRecords.js';
import { useDebouncedValue } from '../voice/useDebouncedValue.js';

const CHECK_DELAY_MS = 400;

/**
 * Returns the fact check's `marks` in `text`, and the same as TextArea's `highlights`. The check runs
 * after a pause in typing; until then the previous highlights move with the text.
 */
export function useMarks({ document, brief }, text = document.body) {
  const { model_claims: modelClaims, typed_claims, confirmed_claims } = document;
  const trustedClaims = useMemo(
    () => [...typed_claims, ...confirmed_claims],
    [typed_claims, confirmed_claims],
  );
  const { scope, idea, source_text, details } = brief;
  const profile = useProfile();
  const { today } = useToday();
  const page = useRecord(PUBLIC_PAGE, SINGLETON_ID);
  const event = useRecord(EVENTS, brief.event_id);
  const plan = findLatestPlan(useRecords(PLANS));

  // Typing can change each of these, because the page editor's fields are part of the page.
  const editableInput = useMemo(
    () => ({ text, page, brief: { idea, source_text, details } }),
    [text, page, idea, source_text, details],
  );
  const input = useDebouncedValue(editableInput, CHECK_DELAY_MS);

  // One string, so the index is rebuilt only when a source's content changes.
  const sourceText = useMemo(() => {
    if (modelClaims.length === 0) return '';
    const sources = listFactSources({ ...input, profile, event, plan, today });
    // Text that is saved to the page as it arrives must not vouch for itself.
    const otherSources = sources.filter((source) => source.trim() !== input.text.trim());
    return [...otherSources, ...trustedClaims].join('\n\n');
  }, [input, profile, event, plan, today, modelClaims, trustedClaims]);
  const sourceIndex = useMemo(() => buildSourceIndex([sourceText]), [sourceText]);

  const marks = useMemo(
    () => findMarks(input.text, { modelClaims, trustedClaims, sourceIndex, scope }),
    [input.text, modelClaims, trustedClaims, sourceIndex, scope],
  );
  const highlights = shiftMarks(marks, input.text, text).map(({ start, end, type }) => ({
    start,
    end,
    tone: type === 'solicitation' ? 'error' : 'warning',
  }));
  return { marks, highlights };
}
