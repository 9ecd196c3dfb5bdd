import Bugsnag from '@bugsnag/expo';
import { redactCrashEvent } from './redactCrashEvent.js';

export function startCrashReporter(apiKey) {
  Bugsnag.start({
    apiKey,
    autoTrackSessions: false,
    enabledBreadcrumbTypes: [],
    logger: null,
    onError: redactCrashEvent,
  });
  return { reportError: (error) => Bugsnag.notify(error) };
}
