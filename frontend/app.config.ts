import type { ExpoConfig } from 'expo/config';

const bundleId = process.env.BUNDLE_ID || 'app.dingdot';

// This path also resolves from dev/, whose development build extends this configuration.
const ASSETS = '../frontend/assets';

/** The union of the reasons that the native dependencies declare in their own manifests. */
const API_ACCESS_REASONS = {
  NSPrivacyAccessedAPICategoryDiskSpace: ['85F4.1', 'E174.1'],
  NSPrivacyAccessedAPICategoryFileTimestamp: ['0A2A.1', '3B52.1', 'C617.1'],
  NSPrivacyAccessedAPICategorySystemBootTime: ['35F9.1'],
  NSPrivacyAccessedAPICategoryUserDefaults: ['CA92.1'],
};

/** What the backend stores: owner token, push token, subscription, names and notes, photos. */
const COLLECTED_DATA_TYPES = [
  'NSPrivacyCollectedDataTypeUserID',
  'NSPrivacyCollectedDataTypeDeviceID',
  'NSPrivacyCollectedDataTypePurchaseHistory',
  'NSPrivacyCollectedDataTypeOtherUserContent',
  'NSPrivacyCollectedDataTypePhotosorVideos',
];

const config: ExpoConfig = {
  name: 'Dingdot',
  slug: 'dingdot',
  scheme: 'dingdot',
  version: '1.0.0',
  platforms: ['ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  updates: { enabled: false },
  ios: {
    bundleIdentifier: bundleId,
    buildNumber: '1',
    icon: {
      light: `${ASSETS}/icon.png`,
      dark: `${ASSETS}/icon-dark.png`,
      tinted: `${ASSETS}/icon-tinted.png`,
    },
    config: { usesNonExemptEncryption: false },
    entitlements: {
      'com.apple.developer.icloud-container-identifiers': [`iCloud.${bundleId}`],
      'com.apple.developer.icloud-services': ['CloudKit'],
      'com.apple.developer.usernotifications.time-sensitive': true,
    },
    infoPlist: {
      // The share sheet's Save Image action requires this string.
      NSPhotoLibraryAddUsageDescription: "Dingdot saves your door's QR code to your photos.",
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyAccessedAPITypes: Object.entries(API_ACCESS_REASONS).map(([category, reasons]) => ({
        NSPrivacyAccessedAPIType: category,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
      NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map((dataType) => ({
        NSPrivacyCollectedDataType: dataType,
        NSPrivacyCollectedDataTypeLinked: true,
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
      })),
    },
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-notifications', { sounds: [`${ASSETS}/chime.wav`] }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-image-picker',
      {
        photosPermission: 'Dingdot attaches the photo you choose to a test ring.',
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: `${ASSETS}/splash.png`,
        imageWidth: 240,
        backgroundColor: '#F5F3EE',
        dark: { image: `${ASSETS}/splash.png`, backgroundColor: '#0F1115' },
      },
    ],
    [
      'react-native-nfc-manager',
      {
        nfcPermission: "Dingdot writes your door's link to an NFC sticker.",
        // App Store Connect rejects an upload whose entitlement lists the NDEF format.
        includeNdefEntitlement: false,
      },
    ],
  ],
};

export default config;
