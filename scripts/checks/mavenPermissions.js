const android = (...names) => names.map((name) => `android.permission.${name}`);

/** What the libraries that Gradle fetches merge in. Their manifests are not in node_modules. */
export const MAVEN_PERMISSIONS = {
  'androidx.biometric:biometric': android('USE_BIOMETRIC', 'USE_FINGERPRINT'),
  'androidx.media3:media3-exoplayer': android('ACCESS_NETWORK_STATE', 'WAKE_LOCK'),
  'com.android.installreferrer': [
    'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  ],
  'com.google.firebase:firebase-messaging': [
    ...android('ACCESS_NETWORK_STATE', 'WAKE_LOCK'),
    'com.google.android.c2dm.permission.RECEIVE',
  ],
  'me.leolin:ShortcutBadger': [
    ...android('READ_APP_BADGE'),
    'com.anddoes.launcher.permission.UPDATE_COUNT',
    'com.htc.launcher.permission.READ_SETTINGS',
    'com.htc.launcher.permission.UPDATE_SHORTCUT',
    'com.huawei.android.launcher.permission.CHANGE_BADGE',
    'com.majeur.launcher.permission.UPDATE_BADGE',
    'com.oppo.launcher.permission.READ_SETTINGS',
    'com.oppo.launcher.permission.WRITE_SETTINGS',
    'com.sec.android.provider.badge.permission.READ',
    'com.sec.android.provider.badge.permission.WRITE',
    'com.sonyericsson.home.permission.BROADCAST_BADGE',
    'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
    'me.everything.badger.permission.BADGE_COUNT_READ',
    'me.everything.badger.permission.BADGE_COUNT_WRITE',
  ],
  'org.maplibre.gl:android-sdk': android(
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'ACCESS_WIFI_STATE',
    'INTERNET',
  ),
};
