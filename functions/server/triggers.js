// Declarations for the functions that are not callables. Every handler takes `context` first.

import { onDocumentCreated } from 'firebase-functions/firestore';
import { onRequest } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';
import { onTaskDispatched } from 'firebase-functions/tasks';
import { SECOND_MS } from '../domain/time.js';
import { withTimeout } from '../domain/withTimeout.js';
import { createLazyHandler } from './createLazyHandler.js';

// While Firestore is down, the Admin SDK retries a read for about 45 s.
const READ_TIMEOUT_MS = 15 * SECOND_MS;
const READ_METHODS = ['GET', 'HEAD'];

function definePublicFunction({ handler, sendFailure, ...functionOptions }) {
  return ({ getContext, options }) =>
    onRequest({ ...options, invoker: 'public', ...functionOptions }, async (request, response) => {
      const context = getContext();
      try {
        await handler(context, request, response);
      } catch (error) {
        context.logger.error('HTTP function failed', error);
        await sendFailure(request, response);
      }
    });
}

/**
 * A function that browsers open. It answers a failure with a 503 notice. A POST has no timeout,
 * because its write could still succeed after the notice.
 */
export function defineHttpFunction({ handler, ...functionOptions }) {
  return definePublicFunction({
    ...functionOptions,
    handler(context, request, response) {
      const result = Promise.resolve(handler(context, request, response));
      return READ_METHODS.includes(request.method) ? withTimeout(result, READ_TIMEOUT_MS) : result;
    },
    sendFailure: createLazyHandler(() => import('./sendFailurePage.js'), 'sendFailurePage'),
  });
}

/** A function that another server calls. It has no timeout, and a failure is an empty 503. */
export function defineWebhook(definition) {
  return definePublicFunction({
    ...definition,
    sendFailure: (request, response) => response.status(503).end(),
  });
}

/** Enqueue with `context.taskQueue.enqueue(functionName, data)`. A task runs at least once. */
export function defineTaskFunction({ handler, ...functionOptions }) {
  return ({ getContext, options }) =>
    onTaskDispatched({ ...options, ...functionOptions }, ({ data }) => handler(getContext(), data));
}

export function defineCreateTrigger({ handler, ...functionOptions }) {
  return ({ getContext, options }) =>
    onDocumentCreated({ ...options, retry: true, ...functionOptions }, (event) =>
      handler(getContext(), event),
    );
}

/** Runs every job in `jobs` each minute. A failing job does not stop the others. */
export function defineScheduledFunction({ jobs, ...functionOptions }) {
  return ({ getContext, options }) =>
    onSchedule({ ...options, schedule: 'every 1 minutes', ...functionOptions }, async () => {
      const results = await Promise.allSettled(jobs.map((runJob) => runJob(getContext())));
      const failures = results.filter(({ status }) => status === 'rejected');
      if (failures.length > 0) {
        const errors = failures.map(({ reason }) => reason);
        throw new AggregateError(errors, `${errors.length} of ${jobs.length} jobs failed`);
      }
    });
}
