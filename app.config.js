import { withEntitlementsPlist } from 'expo/config-plugins.js';
import { colors } from './styles/colors.js';
import { parseServerUrl } from './utils/serverUrl.js';

const DEFAULT_APP_ID = 'app.hereabouts';

const PURPOSE_TEXTS = {
  foregroundLocation:
    'Hereabouts shows where you are on the venue map, and shares it with the groups you choose, for as long as you choose.',
  backgroundLocation:
    'While you are sharing, Hereabouts keeps your group up to date with your phone in your pocket. It stops when your sharing ends.',
  camera: 'Hereabouts uses the camera to scan a group’s invite QR code.',
  motion: 'Hereabouts uses the air pressure sensor to tell which floor of a venue you are on.',
};

// The project template and library manifests add these, and the app uses none of them.
// RECEIVE_BOOT_COMPLETED stays: the task manager cannot schedule its jobs without it.
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.ACTIVITY_RECOGNITION',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.RECORD_AUDIO',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
];

/** expo-notifications always adds the entitlement for remote push, which the app does not use. */
function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
}

/**
 * The part of the configuration that `dev/app.config.js` extends.
 * @param {string} assetDirectory The path of assets/ from the project's directory.
 */
export function createBaseConfig(assetDirectory) {
  const appId = process.env.APP_ID ?? DEFAULT_APP_ID;
  const buildNumber = process.env.APP_BUILD_NUMBER ?? '1';
  const notificationIcon = `${assetDirectory}/notification-icon.png`;

  return {
    name: 'Hereabouts',
    slug: 'hereabouts',
    scheme: 'hereabouts',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'dark',
    backgroundColor: colors.background,
    primaryColor: colors.primary,
    icon: `${assetDirectory}/icon.png`,
    ios: {
      bundleIdentifier: appId,
      buildNumber,
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        // Plain http only on the local network, where a development build finds its server.
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      },
    },
    android: {
      package: appId,
      versionCode: Number(buildNumber),
      // A backup would copy the phone number and running shares to another device.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: `${assetDirectory}/adaptive-icon.png`,
        backgroundColor: colors.primary,
      },
      blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
    },
    plugins: [
      // Modifications run in reverse order, so this one runs after that of expo-notifications.
      withoutPushEntitlement,
      [
        'expo-camera',
        {
          cameraPermission: PURPOSE_TEXTS.camera,
          microphonePermission: false,
          recordAudioAndroid: false,
        },
      ],
      // A right-to-left system language would mirror the coordinates of tiles and markers.
      ['expo-localization', { supportsRTL: false }],
      [
        'expo-location',
        {
          locationWhenInUsePermission: PURPOSE_TEXTS.foregroundLocation,
          locationAlwaysAndWhenInUsePermission: PURPOSE_TEXTS.backgroundLocation,
          locationAlwaysPermission: false,
          motionUsagePermission: PURPOSE_TEXTS.motion,
          isIosBackgroundLocationEnabled: true,
          isAndroidBackgroundLocationEnabled: true,
          isAndroidForegroundServiceEnabled: true,
          androidForegroundServiceIcon: notificationIcon,
        },
      ],
      ['expo-notifications', { icon: notificationIcon, color: colors.primary }],
      ['expo-secure-store', { faceIDPermission: false }],
      ['expo-sensors', { motionPermission: PURPOSE_TEXTS.motion }],
      [
        'expo-splash-screen',
        {
          image: `${assetDirectory}/splash-icon.png`,
          imageWidth: 120,
          backgroundColor: colors.background,
        },
      ],
    ],
  };
}

/** Lets the app open the invite links of `serverUrl`. */
function withAppLinks(config, serverUrl) {
  const { hostname } = new URL(serverUrl);
  const intentFilter = {
    action: 'VIEW',
    autoVerify: true,
    category: ['BROWSABLE', 'DEFAULT'],
    data: [{ scheme: 'https', host: hostname, pathPrefix: '/join/' }],
  };

  return {
    ...config,
    ios: { ...config.ios, associatedDomains: [`applinks:${hostname}`] },
    android: { ...config.android, intentFilters: [intentFilter] },
  };
}

export default function createAppConfig() {
  const config = createBaseConfig('./assets');
  const { EXPO_PUBLIC_SERVER_URL: serverUrl, NODE_ENV: mode } = process.env;
  // A development build receives its server from `npm run dev`. A release fails to build without one.
  const isDevelopmentBuild = !serverUrl && mode !== 'production';
  return isDevelopmentBuild ? config : withAppLinks(config, parseServerUrl(serverUrl));
}
