import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';
import { EVENTS } from '../../../functions/domain/calendar/collections.js';
import { CONTACT_SUMMARY } from '../../../functions/domain/contacts/collections.js';
import { DRAFTS } from '../../../functions/domain/drafts/collections.js';
import { collectHealthInputs } from '../../../functions/domain/health/collectHealthInputs.js';
import { HEALTH_SNAPSHOTS } from '../../../functions/domain/health/collections.js';
import { computeHealthScores } from '../../../functions/domain/health/computeHealthScores.js';
import { describeHealthSuggestion } from '../../../functions/domain/health/describeHealthSuggestion.js';
import { listHealthSuggestions } from '../../../functions/domain/health/listHealthSuggestions.js';
import { ARTICLES } from '../../../functions/domain/news/collections.js';
import { PUBLIC_PAGE } from '../../../functions/domain/page/collections.js';
import { useWorkspace } from '../../contexts/WorkspaceContext.js';
import { saveHealthSnapshot } from '../../stores/health/saveHealthSnapshot.js';
import { useConsentedContactCount } from '../contacts/useConsentedContactCount.js';
import { usePageContent } from '../home/usePageContent.js';
import { useToday } from '../home/useToday.js';
import { useRecords } from '../useRecords.js';
import { useScope } from '../useScope.js';

export const HEALTH_COLLECTIONS = [
  PUBLIC_PAGE,
  DRAFTS,
  EVENTS,
  ARTICLES,
  CONTACT_SUMMARY,
  HEALTH_SNAPSHOTS,
];

/**
 * Returns the live `scores`, `total` and `suggestions`, and keeps today's snapshot current. Use it
 * only once HEALTH_COLLECTIONS are ready, or the snapshot records partial data.
 */
export function useHealth() {
  const workspace = useWorkspace();
  const { scope } = useScope();
  const { now, today } = useToday();
  const page = usePageContent();
  const drafts = useRecords(DRAFTS);
  const events = useRecords(EVENTS);
  const articles = useRecords(ARTICLES);
  const consentedContactCount = useConsentedContactCount();

  const { inputs, scores, total } = useMemo(() => {
    const healthInputs = collectHealthInputs({
      page,
      drafts,
      events,
      articles,
      consentedContactCount,
      now,
    });
    return { inputs: healthInputs, ...computeHealthScores(healthInputs) };
  }, [page, drafts, events, articles, consentedContactCount, now]);

  // A covered screen holds stale records, which must not overwrite a newer snapshot.
  useFocusEffect(
    useCallback(() => {
      saveHealthSnapshot(workspace, { today, scores, total });
    }, [workspace, today, scores, total]),
  );

  const suggestions = listHealthSuggestions({ scores, scope, inputs }).map((suggestion) => ({
    ...suggestion,
    ...describeHealthSuggestion(suggestion, scope),
  }));
  return { scores, total, suggestions, today };
}
