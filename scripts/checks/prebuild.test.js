// Generates the native projects in a copy of the app, and reads what they ask of a phone.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, readFileSync, symlinkSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { before, test } from 'node:test';

import { ROOT } from '../../server/lib/paths.js';
import { scratchDir } from '../../server/test/support/database.js';
import { APP_DIR, runExpo } from '../expo.js';
import { MAVEN_PERMISSIONS } from './mavenPermissions.js';

const require = createRequire(path.join(APP_DIR, 'package.json'));
const { AndroidConfig, IOSConfig, XML } = require('expo/config-plugins');
const plist = require('@expo/plist').default;

const copy = path.join(scratchDir(), 'mobile');
const read = (file) => readFileSync(path.resolve(copy, file), 'utf8');
const manifestIn = async (folder) =>
  (await XML.readXMLAsync({ path: path.resolve(copy, folder, 'AndroidManifest.xml') })).manifest;
const permissionsIn = (manifest) => (manifest?.['uses-permission'] ?? []).map(({ $ }) => $);

function infoPlistOf(buildConfiguration) {
  const project = IOSConfig.XcodeUtils.getPbxproj(copy);
  const { buildSettings } = IOSConfig.Target.getXCBuildConfigurationFromPbxproj(project, {
    buildConfiguration,
  });
  return plist.parse(read(`ios/${buildSettings.INFOPLIST_FILE.replaceAll('"', '')}`));
}

/** The names in one column of the manual's table of permissions, from rows that give a reason. */
function documented(column) {
  const [, section] = read(path.join(ROOT, 'docs/phones.md')).split('## Permissions');
  const rows = section.split('\n').filter((line) => line.startsWith('|'));
  const cells = rows.map((row) => row.split('|').slice(1)).filter(([reason]) => reason.trim());
  return cells.flatMap((row) => row[column].match(/(?<=`)\w+(?=`)/g) ?? []).sort();
}

function linkedAndroidLibraries() {
  const ask = (command) => {
    const args = [require.resolve('expo/bin/autolinking'), command, '-p', 'android', '--json'];
    return JSON.parse(execFileSync(process.execPath, args, { cwd: APP_DIR }));
  };
  return [
    ...ask('resolve').modules.flatMap(({ projects }) => projects),
    ...Object.values(ask('react-native-config').dependencies).map((one) => one.platforms.android),
    {
      sourceDir: path.join(
        path.dirname(require.resolve('react-native/package.json')),
        'ReactAndroid',
      ),
    },
  ].map(({ sourceDir }) => sourceDir);
}

async function permissionsOfLibrary(dir) {
  const own = permissionsIn(await manifestIn(path.join(dir, 'src/main')));
  const gradle = ['build.gradle', 'build.gradle.kts'].map((name) => path.join(dir, name));
  const script = gradle.filter(existsSync).map(read).join();
  const fetched = Object.entries(MAVEN_PERMISSIONS).filter(([name]) => script.includes(name));
  return [...own.map((use) => use['android:name']), ...fetched.flatMap(([, names]) => names)];
}

before(async () => {
  for (const name of ['app.json', 'package.json', 'assets', 'plugins']) {
    cpSync(path.join(APP_DIR, name), path.join(copy, name), { recursive: true });
  }
  symlinkSync(path.join(ROOT, 'node_modules'), path.join(copy, '../node_modules'));
  symlinkSync(path.join(APP_DIR, 'node_modules'), path.join(copy, 'node_modules'));
  await runExpo(['prebuild', copy, '--no-install'], { CI: '1', SENTRY_ORG: '' });
});

test("Android asks for the manual's permissions and no others, its libraries' included", async () => {
  const own = permissionsIn(await manifestIn('android/app/src/main'));
  const merged = await Promise.all(linkedAndroidLibraries().map(permissionsOfLibrary));
  const asked = new Set([...own.map((use) => use['android:name']), ...merged.flat()]);
  for (const use of own) if (use['tools:node'] === 'remove') asked.delete(use['android:name']);

  const names = [...asked].map((name) => name.replace('android.permission.', ''));
  assert.deepEqual(names.sort(), documented(2));
  const storage = own.find((use) => use['android:name'].endsWith('WRITE_EXTERNAL_STORAGE'));
  assert.equal(storage['android:maxSdkVersion'], '28');
});

test("iOS asks for the manual's permissions and no others, each in the app's own words", () => {
  const info = infoPlistOf('Release');
  const asked = Object.keys(info).filter((key) => key.endsWith('UsageDescription'));
  assert.deepEqual(asked.sort(), documented(1));
  for (const key of asked) assert.doesNotMatch(info[key], /^$|PRODUCT_NAME/, key);
  assert.deepEqual(info.UIBackgroundModes ?? [], []);
  const entitlements = plist.parse(read(IOSConfig.Entitlements.getEntitlementsPath(copy)));
  assert.deepEqual(Object.keys(entitlements), []);
});

test('only development builds may use plain HTTP', async () => {
  const cleartextIn = async (variant) =>
    (await manifestIn(`android/app/src/${variant}`)).application[0].$[
      'android:usesCleartextTraffic'
    ];
  assert.equal(await cleartextIn('debug'), 'true');
  assert.equal(await cleartextIn('main'), undefined);

  const exceptionsIn = (build) =>
    Object.entries(infoPlistOf(build).NSAppTransportSecurity).filter(([, value]) => value);
  assert.deepEqual(exceptionsIn('Debug'), [['NSAllowsLocalNetworking', true]]);
  assert.deepEqual(exceptionsIn('Release'), []);
});

test('dark mode cannot invert a QR code', () => {
  assert.match(read('android/app/src/main/res/values/styles.xml'), /forceDarkAllowed"[^>]*>false</);
  assert.equal(infoPlistOf('Release').UIUserInterfaceStyle, 'Light');
});

test('Android backs up neither the token nor the database that holds the tickets', async () => {
  const [{ $: application }] = (await manifestIn('android/app/src/main')).application;
  const resources = path.join(
    require.resolve('expo-secure-store/package.json'),
    '../android/src/main/res',
  );
  for (const setting of ['android:fullBackupContent', 'android:dataExtractionRules']) {
    const rules = read(path.join(resources, `${application[setting].replace('@', '')}.xml`));
    const included = rules.match(/(?<=<include domain=")\w+/g);
    assert.deepEqual([...new Set(included)], ['sharedpref']);
    assert.match(rules, /<exclude domain="sharedpref" path="SecureStore"/);
  }
});

test('Android leaves the keyboard to the screens, which pad themselves clear of it', async () => {
  const manifest = await manifestIn('android/app/src/main');
  const activity = AndroidConfig.Manifest.getMainActivityOrThrow({ manifest });
  // Edge to edge, this mode only reports the keyboard. Panning as well would move a form twice.
  assert.equal(activity.$['android:windowSoftInputMode'], 'adjustResize');
  assert.match(read('android/gradle.properties'), /^edgeToEdgeEnabled=true$/m);
});

test('with no Sentry project, a build has no upload step to fail', () => {
  assert.doesNotMatch(read('android/app/build.gradle'), /sentry/i);
  assert.doesNotMatch(read(IOSConfig.Paths.getPBXProjectPath(copy)), /sentry/i);
});
