import type { ExpoConfig } from 'expo/config';

const BRAND_COLOR = '#0670B0';
const DARK_BACKGROUND_COLOR = '#0B141C';
const APPLICATION_ID = 'app.turna.mobile';
const googleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY;

const permissionTexts = {
  en: {
    NSCameraUsageDescription: 'Turna uses the camera to scan shipment barcodes.',
    NSLocationWhenInUseUsageDescription:
      'Turna uses your location to show nearby service points and the route to them.',
  },
  tr: {
    NSCameraUsageDescription: 'Turna, gönderi barkodlarını okutabilmeniz için kamerayı kullanır.',
    NSLocationWhenInUseUsageDescription:
      'Turna, yakınınızdaki hizmet noktalarını ve yol tarifini göstermek için konumunuzu kullanır.',
  },
};

const config: ExpoConfig = {
  name: 'Turna',
  slug: 'turna',
  scheme: 'turna',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  experiments: { reactCompiler: true },
  extra: { hasGoogleMapsKey: Boolean(googleMapsApiKey) },
  locales: {
    en: { ios: permissionTexts.en },
    tr: { ios: permissionTexts.tr },
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // Local networking lets a development build reach the API on the developer's computer.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APPLICATION_ID,
    // AsyncStorage holds cached addresses and shipments, which must not reach cloud backups.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    // Libraries request these by default; the app uses none of them.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.WRITE_SETTINGS',
    ],
  },
  plugins: [
    '@react-native-community/datetimepicker',
    'expo-font',
    'expo-image',
    'expo-sharing',
    'expo-status-bar',
    'expo-web-browser',
    [
      'expo-camera',
      {
        cameraPermission: permissionTexts.en.NSCameraUsageDescription,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    ['expo-localization', { supportedLocales: Object.keys(permissionTexts) }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: permissionTexts.en.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: BRAND_COLOR,
        dark: { backgroundColor: DARK_BACKGROUND_COLOR },
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: googleMapsApiKey }],
  ],
};

export default config;
