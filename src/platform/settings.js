function requireSetting(settingName, value) {
  if (!value) {
    throw new Error(`Setting ${settingName} is not set. See .env.example.`);
  }
  return value;
}

/** Reads the build's settings. Expo inlines a variable only where it is written out as `process.env.EXPO_PUBLIC_*`. */
export function readSettings() {
  const projectId = requireSetting(
    'EXPO_PUBLIC_FIREBASE_PROJECT_ID',
    process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  );

  return {
    firebaseOptions: {
      projectId,
      apiKey: requireSetting('EXPO_PUBLIC_FIREBASE_API_KEY', process.env.EXPO_PUBLIC_FIREBASE_API_KEY),
      appId: requireSetting('EXPO_PUBLIC_FIREBASE_APP_ID', process.env.EXPO_PUBLIC_FIREBASE_APP_ID),
    },
    functionsOrigin: `https://us-central1-${projectId}.cloudfunctions.net`,
    legal: {
      termsUrl: requireSetting('EXPO_PUBLIC_TERMS_URL', process.env.EXPO_PUBLIC_TERMS_URL),
      privacyUrl: requireSetting('EXPO_PUBLIC_PRIVACY_URL', process.env.EXPO_PUBLIC_PRIVACY_URL),
      contactEmail: requireSetting('EXPO_PUBLIC_CONTACT_EMAIL', process.env.EXPO_PUBLIC_CONTACT_EMAIL),
    },
    bugsnagApiKey: process.env.EXPO_PUBLIC_BUGSNAG_API_KEY,
    googleWebClientId: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
    googleIosClientId: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
    isAppleSignInEnabled: process.env.EXPO_PUBLIC_APPLE_SIGN_IN === 'true',
  };
}
