// Declarations for the functions that are not callables. Every handler takes `context` first.

import { onDocumentCreated } from 'firebase-functions/firestore';
import { onRequest } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';
import { onTaskDispatched } from 'firebase-functions/tasks';

export function defineHttpFunction({ handler, ...functionOptions }) {
  return ({ getContext, options }) =>
    onRequest({ ...options, invoker: 'public', ...functionOptions }, async (request, response) => {
      const context = getContext();
      try {
        await handler(context, request, response);
      } catch (error) {
        // Imported on use, so functions start without the page renderer.
        const { sendFailurePage } = await import('./sendFailurePage.js');
        sendFailurePage(context, { request, response, error });
      }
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
