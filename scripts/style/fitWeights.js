import { meanBy, sum, sumBy } from 'es-toolkit/math';

const ITERATION_COUNT = 300;
const LEARNING_RATE = 0.5;
const L2_PENALTY = 0.05;

export const computeDotProduct = (left, right) =>
  sum(left.map((value, index) => value * right[index]));

/** Subtracts each family's mean within a trial, since only texts of one trial are compared. */
function centerTrial(rows) {
  const means = rows[0].scores.map((_, index) => meanBy(rows, ({ scores }) => scores[index]));
  return rows.map((row) => ({
    ...row,
    scores: row.scores.map((score, index) => score - means[index]),
  }));
}

/**
 * Fits a non-negative weight for each family by class-balanced logistic regression. A trial holds
 * one profile's `{ scores, isOwnText }` rows.
 */
export function fitWeights(trials) {
  const centeredRows = trials.flatMap(centerTrial);
  const deviations = centeredRows[0].scores.map((_, index) =>
    Math.sqrt(meanBy(centeredRows, ({ scores }) => scores[index] ** 2)),
  );
  const ownCount = centeredRows.filter(({ isOwnText }) => isOwnText).length;
  const rows = centeredRows.map(({ scores, isOwnText }) => ({
    inputs: scores.map((score, index) => score / deviations[index]),
    label: Number(isOwnText),
    rowWeight: 0.5 / (isOwnText ? ownCount : centeredRows.length - ownCount),
  }));

  let weights = deviations.map(() => 0);
  let intercept = 0;
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration += 1) {
    const residuals = rows.map(({ inputs, label, rowWeight }) => {
      const probability = 1 / (1 + Math.exp(-intercept - computeDotProduct(inputs, weights)));
      return { inputs, error: rowWeight * (probability - label) };
    });
    intercept -= LEARNING_RATE * sumBy(residuals, ({ error }) => error);
    weights = weights.map((weight, index) => {
      const gradient = sumBy(residuals, ({ inputs, error }) => error * inputs[index]);
      return Math.max(0, weight - LEARNING_RATE * (gradient + L2_PENALTY * weight));
    });
  }
  return weights.map((weight, index) => weight / deviations[index]);
}
