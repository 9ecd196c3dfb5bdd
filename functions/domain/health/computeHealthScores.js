const MAX_SCORE = 100;

/** Each dimension's input, and the value of that input that scores 100. */
export const HEALTH_DIMENSIONS = {
  message: { input: 'positionCount', target: 3 },
  presence: { input: 'isPagePublished', target: 1 },
  audience: { input: 'consentedContactCount', target: 500 },
  content: { input: 'recentPostCount', target: 5 },
  calendar: { input: 'upcomingEventCount', target: 4 },
  awareness: { input: 'openedArticleCount', target: 10 },
};

export function computeHealthScores(inputs) {
  const entries = Object.entries(HEALTH_DIMENSIONS).map(([dimension, { input, target }]) => [
    dimension,
    Math.min(MAX_SCORE, Math.round((Number(inputs[input] ?? 0) * MAX_SCORE) / target)),
  ]);
  const scoreSum = entries.reduce((sum, [, score]) => sum + score, 0);
  return { scores: Object.fromEntries(entries), total: Math.round(scoreSum / entries.length) };
}
