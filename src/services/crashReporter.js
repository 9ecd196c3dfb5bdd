import Bugsnag from '@bugsnag/expo';

/** Starts Bugsnag. Console and network breadcrumbs stay off, because they can hold users' text. */
export function startCrashReporter(apiKey) {
  Bugsnag.start({ apiKey, enabledBreadcrumbTypes: ['state'] });
  return { reportError: (error) => Bugsnag.notify(error) };
}
