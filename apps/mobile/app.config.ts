import type { ExpoConfig } from 'expo/config'
import { version } from './package.json'

const VARIANTS = {
  development: { nameSuffix: ' (Dev)', identifier: 'app.keystow.dev', scheme: 'keystow-dev' },
  preview: { nameSuffix: ' (Preview)', identifier: 'app.keystow.preview', scheme: 'keystow-preview' },
  production: { nameSuffix: '', identifier: 'app.keystow', scheme: 'keystow' },
}

const variantName = process.env.APP_VARIANT ?? 'production'
if (!Object.hasOwn(VARIANTS, variantName)) {
  throw new Error(`APP_VARIANT must be one of ${Object.keys(VARIANTS).join(', ')}, got "${variantName}"`)
}
const variant = VARIANTS[variantName as keyof typeof VARIANTS]

const config: ExpoConfig = {
  name: `Keystow${variant.nameSuffix}`,
  slug: 'keystow',
  version,
  scheme: variant.scheme,
  platforms: ['ios', 'android'],
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: variant.identifier,
    buildNumber: '1',
    supportsTablet: true,
    infoPlist: {
      // Cleartext is allowed only for the assistant's model server on the local network.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      NSLocalNetworkUsageDescription: 'Keystow connects to the model server that you enter for the assistant.',
    },
  },
  android: {
    package: variant.identifier,
    versionCode: 1,
    allowBackup: false,
    // Expo's template and libraries add these. The system picker and the share sheet need no storage permission.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: '#1558D6',
    },
  },
  plugins: [
    'expo-router',
    'expo-background-task',
    './plugins/withoutBackgroundFetch',
    [
      'expo-notifications',
      { enableRemoteNotifications: false, icon: './assets/notification-icon.png', color: '#1558D6' },
    ],
    [
      'expo-build-properties',
      {
        android: {
          // Android can allow cleartext only for the whole app. The assistant's client limits it to private addresses,
          // and the Azure client sends only HTTPS.
          usesCleartextTraffic: true,
          // R8 can remove classes that native modules reach only through JNI, and no release build has been tried with it.
          enableMinifyInReleaseBuilds: false,
          enableShrinkResourcesInReleaseBuilds: false,
        },
      },
    ],
    ['./plugins/withAsyncStorageSize', { megabytes: 200 }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 96,
        backgroundColor: '#F0F5FF',
        dark: { backgroundColor: '#1A2233' },
      },
    ],
    [
      'expo-local-authentication',
      { faceIDPermission: 'Keystow uses Face ID to confirm that it is you before it shows or copies a secret.' },
    ],
  ],
  experiments: { reactCompiler: true },
  extra: {
    // Each cloud needs its own app registration. Without one, the sign-in screen asks for the user's own.
    builtInClientIds: {
      commercial: process.env.KEYSTOW_CLIENT_ID_COMMERCIAL,
      usgov: process.env.KEYSTOW_CLIENT_ID_USGOV,
      china: process.env.KEYSTOW_CLIENT_ID_CHINA,
    },
  },
}

export default config
