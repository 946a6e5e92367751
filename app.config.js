const DARK_BACKGROUND = '#14161D';
const LIGHT_BACKGROUND = '#F4EFE6';

const applicationId = process.env.APPLICATION_ID || 'app.rambla';
const googleIosClientId = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID;

// Google's iOS URL scheme is its client id with the parts reversed.
const googleSignInPlugins = googleIosClientId
  ? [
      [
        '@react-native-google-signin/google-signin',
        { iosUrlScheme: googleIosClientId.split('.').reverse().join('.') },
      ],
    ]
  : [];

export default {
  name: 'Rambla',
  slug: 'rambla',
  scheme: 'rambla',
  version: '0.1.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/brand/icon.png',
  ios: {
    bundleIdentifier: applicationId,
    // An iPad can be a venue display, and locks its orientation only in full screen.
    supportsTablet: true,
    requireFullScreen: true,
    usesAppleSignIn: process.env.EXPO_PUBLIC_APPLE_SIGN_IN === 'true',
  },
  android: {
    package: applicationId,
    adaptiveIcon: { foregroundImage: './assets/brand/adaptive-icon.png', backgroundColor: DARK_BACKGROUND },
    // A backup would copy the session and the offline data to another phone.
    allowBackup: false,
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/brand/splash.png',
        imageWidth: 200,
        backgroundColor: LIGHT_BACKGROUND,
        dark: { backgroundColor: DARK_BACKGROUND },
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Rambla uses your location to show places around you and to confirm that you are at one.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Rambla uses only the photos that you choose to share.',
        microphonePermission: false,
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission: 'Rambla uses the camera to scan tickets at the door.',
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_API_KEY }],
    ...googleSignInPlugins,
  ],
};
