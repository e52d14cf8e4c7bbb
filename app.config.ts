import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist } from 'expo/config-plugins';

const BRAND_COLOR = '#0670B0';
const DARK_BACKGROUND_COLOR = '#0B141C';
const APPLICATION_ID = 'app.turna.mobile';
const buildNumber = process.env.BUILD_NUMBER ?? '1';
const googleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY;

// The App Store refuses a binary without a motion text, because expo-location links Core Motion.
const permissionTexts = {
  en: {
    NSCameraUsageDescription: 'Turna uses the camera to scan shipment barcodes.',
    NSLocationWhenInUseUsageDescription:
      'Turna uses your location to show nearby service points and the route to them.',
    NSMotionUsageDescription: 'Turna does not use your motion and fitness data.',
  },
  tr: {
    NSCameraUsageDescription: 'Turna, gönderi barkodlarını okutabilmeniz için kamerayı kullanır.',
    NSLocationWhenInUseUsageDescription:
      'Turna, yakınınızdaki hizmet noktalarını ve yol tarifini göstermek için konumunuzu kullanır.',
    NSMotionUsageDescription: 'Turna, hareket ve fitness verilerinizi kullanmaz.',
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
    buildNumber,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // Local networking lets a development build reach the API on the developer's computer.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: Number(buildNumber),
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
    // Android would otherwise mirror the layout on a phone set to a right-to-left language.
    ['expo-localization', { supportedLocales: Object.keys(permissionTexts), supportsRTL: false }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: permissionTexts.en.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: permissionTexts.en.NSMotionUsageDescription,
      },
    ],
    ['expo-navigation-bar', { enforceContrast: false }],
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

// expo-notifications always adds the push entitlement, which local notifications do not need.
export default withEntitlementsPlist(config, (modConfig) => {
  delete modConfig.modResults['aps-environment'];
  return modConfig;
});
