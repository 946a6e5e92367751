import Bugsnag from '@bugsnag/expo';
import { deleteApp } from 'firebase/app';
import { createCrashReporter } from '../../src/platform/crashReporter.js';
import { createPlatform } from '../../src/platform/createPlatform.js';
import { readSettings } from '../../src/platform/settings.js';

jest.mock('@bugsnag/expo', () => ({ start: jest.fn(), notify: jest.fn() }));
jest.mock('@react-native-google-signin/google-signin', () => ({}));
jest.mock('react-native-maps', () => ({}));

beforeEach(() => {
  jest.clearAllMocks();
  Object.assign(process.env, {
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'demo-production',
    EXPO_PUBLIC_FIREBASE_API_KEY: 'key',
    EXPO_PUBLIC_FIREBASE_APP_ID: 'app',
    EXPO_PUBLIC_TERMS_URL: 'https://rambla.example/terms',
    EXPO_PUBLIC_PRIVACY_URL: 'https://rambla.example/privacy',
    EXPO_PUBLIC_CONTACT_EMAIL: 'hello@rambla.example',
  });
});

test('the production platform uses the Firebase project of the environment', async () => {
  const { backend } = createPlatform(readSettings());

  expect(backend.app.options).toEqual({ projectId: 'demo-production', apiKey: 'key', appId: 'app' });
  expect(backend.functionsOrigin).toBe('https://us-central1-demo-production.cloudfunctions.net');
  await deleteApp(backend.app);
});

test('a missing setting is named in the error', () => {
  Object.assign(process.env, { EXPO_PUBLIC_FIREBASE_API_KEY: '' });

  expect(readSettings).toThrow('EXPO_PUBLIC_FIREBASE_API_KEY');
});

test('Bugsnag is not started without a key', () => {
  createCrashReporter({});

  expect(Bugsnag.start).not.toHaveBeenCalled();
});

test('with a key, errors go to Bugsnag', () => {
  const error = new Error('failure');

  createCrashReporter({ bugsnagApiKey: 'key' }).reportError(error);

  expect(Bugsnag.notify).toHaveBeenCalledWith(error);
});
