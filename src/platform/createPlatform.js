import { createCrashReporter } from './crashReporter.js';
import { createDeviceAdapters } from './deviceAdapters.js';
import { createSocialSignIn } from './socialSignIn.js';
import { createAuthPersistence } from '../services/authPersistence.js';
import { createBackend } from '../services/backend.js';

/** Creates the `platform` that App takes, from the real services and device modules. */
export function createPlatform(settings) {
  const crashReporter = createCrashReporter(settings);
  const { firebaseOptions, functionsOrigin } = settings;
  const backend = createBackend({ firebaseOptions, functionsOrigin, persistence: createAuthPersistence() });

  return {
    backend,
    crashReporter,
    legal: settings.legal,
    socialSignIn: createSocialSignIn(settings),
    // No provider is chosen. See docs/payments.md for the adapter that goes here.
    paymentSheet: null,
    ...createDeviceAdapters(backend),
  };
}
