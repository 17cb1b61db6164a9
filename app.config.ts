import type { ExpoConfig } from 'expo/config'

const APP_ID = 'app.margent.player'
const PAGE_COLOR = '#1b1a18'

const config: ExpoConfig = {
  name: 'Margent',
  slug: 'margent',
  scheme: 'margent',
  version: '0.1.0',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  backgroundColor: PAGE_COLOR,
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    appleTeamId: process.env.APPLE_TEAM_ID,
    infoPlist: {
      // A server or an AI provider at home often has no certificate; the app asks before using one.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: true },
      NSLocalNetworkUsageDescription: 'Margent connects to your own server when you add one.',
      // iOS backs up the books' files. Without their records, a restored phone would show none.
      RCTAsyncStorageExcludeFromBackup: false,
    },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: PAGE_COLOR },
    blockedPermissions: [
      'android.permission.RECORD_AUDIO',
      'android.permission.ACTIVITY_RECOGNITION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
    // The system's backup stops at 25 MB, and would bring back books without their audio.
    allowBackup: false,
  },
  web: { output: 'single', favicon: './assets/icon.png' },
  plugins: [
    // One bundle, so that no screen needs the network once the browser app has loaded.
    ['expo-router', { asyncRoutes: false, sitemap: false }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    ['expo-audio', { microphonePermission: false, recordAudioAndroid: false }],
    ['expo-sensors', { motionPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/mark.png', imageWidth: 240, backgroundColor: PAGE_COLOR },
    ],
    ['expo-build-properties', { android: { usesCleartextTraffic: true } }],
    './plugins/withStorageCap.js',
    './plugins/withLeftToRight.js',
    '@bacons/apple-targets',
  ],
}

export default config
