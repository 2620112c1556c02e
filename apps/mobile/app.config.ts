import type { ExpoConfig } from 'expo/config';
import en from './locales/en.json' with { type: 'json' };

const id = process.env.DOGLIFE_APP_ID ?? 'app.doglife.journal';
const paper = { light: '#FAF5EC', dark: '#191512' };

export default {
  name: 'Dog Life',
  slug: 'doglife',
  version: '0.1.0',
  scheme: 'doglife',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { en: './locales/en.json', ko: './locales/ko.json' },
  ios: {
    bundleIdentifier: id,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true, ...en.ios },
  },
  android: {
    package: id,
    // Android's own backup would copy private entries and routes to Google.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/paw.png', backgroundColor: paper.light },
    googleServicesFile: process.env.DOGLIFE_GOOGLE_SERVICES_FILE,
    // WRITE_EXTERNAL_STORAGE stays: before Android 10 the picker opens no camera without it.
    blockedPermissions: ['READ_EXTERNAL_STORAGE', 'SYSTEM_ALERT_WINDOW'].map(
      (name) => `android.permission.${name}`,
    ),
  },
  experiments: { reactCompiler: true },
  web: { output: 'single', favicon: './assets/icon.png' },
  plugins: [
    'expo-router',
    'expo-notifications',
    './modules/icloud/app.plugin.js',
    ['expo-localization', { supportedLocales: ['en', 'ko'] }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/paw.png',
        imageWidth: 200,
        backgroundColor: paper.light,
        dark: { backgroundColor: paper.dark },
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: en.ios.NSPhotoLibraryUsageDescription,
        cameraPermission: en.ios.NSCameraUsageDescription,
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: en.ios.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: process.env.DOGLIFE_ANDROID_MAPS_KEY }],
  ],
  extra: {
    eas: { projectId: process.env.DOGLIFE_EXPO_PROJECT_ID },
    hasAndroidMapsKey: !!process.env.DOGLIFE_ANDROID_MAPS_KEY,
  },
} satisfies ExpoConfig;
