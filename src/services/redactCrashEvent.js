/**
 * Removes everything from a Bugsnag event that could quote a draft or a supporter: error messages,
 * breadcrumb details and metadata. The error's class and stack trace locate the fault.
 */
export function redactCrashEvent(event) {
  const code = event.originalError?.code;
  const errorMessage = /^[\w/-]{1,60}$/.test(code ?? '') ? String(code) : '';
  event.errors.forEach((error) => Object.assign(error, { errorMessage }));
  event.breadcrumbs = [];
  Object.keys(event.toJSON().metaData).forEach((section) => event.clearMetadata(section));
}
