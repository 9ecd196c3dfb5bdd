import { useEffect } from 'react';
import { usePaidRequest } from '../usePaidRequest.js';

export const SUMMARY_CREDIT_COST = 1;

/** `summary` is null, or has the fields `summary` and `why_relevant`. */
export function useArticleSummary(article) {
  const paidRequest = usePaidRequest(`summary/${article.id}`);
  const { request, result, startRequest, dismissRequest } = paidRequest;
  const isStored = article.summary !== null;

  useEffect(() => {
    if (isStored && request !== null) dismissRequest();
  }, [isStored, request, dismissRequest]);

  return {
    paidRequest,
    summary: isStored ? article : result,
    requestSummary: () =>
      startRequest({ functionName: 'summarise', input: { article_id: article.id } }),
  };
}
