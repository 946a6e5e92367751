import Bugsnag from '@bugsnag/expo';

/** Starts Bugsnag, which then reports unhandled errors by itself. Without `bugsnagApiKey`, errors are only logged. */
export function createCrashReporter({ bugsnagApiKey }) {
  if (!bugsnagApiKey) {
    return { reportError: console.error };
  }
  // Log and request breadcrumbs are left out: they could hold users' text.
  Bugsnag.start({ apiKey: bugsnagApiKey, enabledBreadcrumbTypes: ['error', 'state'] });
  return { reportError: (error) => Bugsnag.notify(error) };
}
