import { AppError } from '../../domain/errors.js';

/**
 * Resolves to the values of the `promises` that succeed, in their order. After the first success it
 * waits at most `gracePeriodMs` for the others. Rejects when none succeeds, or with any failure
 * that is no AppError.
 */
export async function collectSuccesses(promises, gracePeriodMs) {
  const outcomes = promises.map(() => ({}));
  let timer;
  await new Promise((resolve) => {
    const settlements = promises.map(async (promise, index) => {
      try {
        outcomes[index] = { value: await promise };
        timer ??= setTimeout(resolve, gracePeriodMs);
      } catch (error) {
        outcomes[index] = { error };
      }
    });
    Promise.all(settlements).then(resolve);
  });
  clearTimeout(timer);

  const unexpectedFailure = outcomes.find(({ error }) => error && !(error instanceof AppError));
  if (unexpectedFailure) throw unexpectedFailure.error;
  const successes = outcomes.filter((outcome) => 'value' in outcome);
  if (successes.length === 0) throw outcomes[0].error;
  return successes.map(({ value }) => value);
}
