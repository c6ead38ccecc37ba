import type { ExpoConfig } from 'expo/config';

const GREEN = '#2e7d32';

/** What the template and the libraries ask for, and the app does not use. */
const UNUSED_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.ACTIVITY_RECOGNITION',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  // Push messages and launcher badges, which come with expo-notifications.
  'com.google.android.c2dm.permission.RECEIVE',
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

const ALWAYS_REASON =
  'During a walk, Fellway follows you with the screen off, to warn you if you leave the route. Your location never leaves this phone.';

const config: ExpoConfig = {
  name: 'Fellway',
  slug: 'fellway',
  version: '1.0.0',
  scheme: 'fellway',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: 'app.fellway' },
  android: {
    package: 'app.fellway',
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: GREEN },
    allowBackup: false,
    // Android refuses expo-task-manager's jobs, and so every fix, without the first of these.
    permissions: ['RECEIVE_BOOT_COMPLETED', 'POST_NOTIFICATIONS'],
    blockedPermissions: UNUSED_PERMISSIONS,
  },
  web: { favicon: './assets/icon.png', output: 'single' },
  plugins: [
    './plugins/withLocalAlertsOnly',
    './plugins/withNoBackup',
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 220, backgroundColor: GREEN }],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Fellway shows where you are on the map and how much of your walk is left. Your location never leaves this phone.',
        locationAlwaysAndWhenInUsePermission: ALWAYS_REASON,
        locationAlwaysPermission: ALWAYS_REASON,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    ['expo-sensors', { motionPermission: false }],
    ['expo-notifications', { icon: './assets/mark.png', color: GREEN }],
  ],
};

export default config;
