import type { ExpoConfig } from 'expo/config';

import colors from './src/colors.json' with { type: 'json' };

const APPLICATION_ID = 'app.lowtide';

const alarmSoundFiles = ['morning_birds', 'soft_piano', 'singing_bowl', 'gentle_chimes'].flatMap(
  (soundId) => [`./assets/alarms/${soundId}_60s.ogg`, `./assets/alarms/${soundId}_29s.wav`],
);

// WorkManager calls these constructors by reflection. Remove when expo-background-task is
// 58.0.16 or later, which ships the rules.
const extraProguardRules = [
  '-keep class * extends androidx.room.RoomDatabase { <init>(); }',
  '-keep class * extends androidx.work.InputMerger { <init>(); }',
].join('\n');

const config: ExpoConfig = {
  name: 'Lowtide',
  slug: 'lowtide',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: colors.background,
  icon: './assets/brand/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    infoPlist: { NSLocationDefaultAccuracyReduced: true },
  },
  android: {
    package: APPLICATION_ID,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    adaptiveIcon: {
      foregroundImage: './assets/brand/adaptive-icon.png',
      monochromeImage: './assets/brand/monochrome-icon.png',
      backgroundColor: colors.background,
    },
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: [
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    ['react-native-audio-api', { disableFFmpeg: true }],
    ['expo-build-properties', { android: { extraProguardRules } }],
    [
      'expo-splash-screen',
      {
        image: './assets/brand/splash-icon.png',
        imageWidth: 200,
        backgroundColor: colors.background,
      },
    ],
    [
      'expo-notifications',
      { icon: './assets/brand/notification-icon.png', sounds: alarmSoundFiles },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Lowtide uses your approximate location to show the weather.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    'expo-background-task',
    'expo-localization',
  ],
};

export default config;
