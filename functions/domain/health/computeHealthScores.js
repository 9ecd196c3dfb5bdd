import { mean } from 'es-toolkit/math';
import { mapValues } from 'es-toolkit/object';

export const MAX_SCORE = 100;

/** Each dimension's input, and the value of that input that scores 100. */
export const HEALTH_DIMENSIONS = {
  message: { input: 'positionCount', target: 3 },
  presence: { input: 'isPagePublished', target: 1 },
  audience: { input: 'consentedContactCount', target: 500 },
  content: { input: 'recentPostCount', target: 5 },
  calendar: { input: 'upcomingEventCount', target: 4 },
  awareness: { input: 'openedArticleCount', target: 10 },
};

export function computeHealthTotal(scores) {
  return Math.round(mean(Object.keys(HEALTH_DIMENSIONS).map((name) => scores[name] ?? 0)));
}

export function computeHealthScores(inputs) {
  const scores = mapValues(HEALTH_DIMENSIONS, ({ input, target }) =>
    Math.min(MAX_SCORE, Math.round((Number(inputs[input] ?? 0) * MAX_SCORE) / target)),
  );
  return { scores, total: computeHealthTotal(scores) };
}
