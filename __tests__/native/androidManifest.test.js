import packageJson from '../../package.json';
import {
  ANDROID_MAIN_DIRECTORY,
  KOTLIN_DIRECTORY,
  isMissing,
} from './support/projectFiles';
import { findElements, readXml } from './support/xml';

// Declared inside Notifee's core archive, which has no manifest in source form.
const NOTIFEE_CORE_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'ACCESS_NOTIFICATION_POLICY',
  'BROADCAST_CLOSE_SYSTEM_DIALOGS',
  'FOREGROUND_SERVICE',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'SCHEDULE_EXACT_ALARM',
  'VIBRATE',
  'WAKE_LOCK',
];

const manifest = readXml(`${ANDROID_MAIN_DIRECTORY}/AndroidManifest.xml`);

function getName(element) {
  return element.attributes['android:name'];
}

function getUnqualifiedName(element) {
  return getName(element).split('.').pop();
}

/** Applies the manifest merger's rule: every declared permission, except the removed ones. */
function listMergedPermissions(buildType) {
  const libraryManifestPaths = Object.keys(packageJson.dependencies)
    .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(filePath => !isMissing(filePath));
  const elements = [
    `android/app/src/${buildType}/AndroidManifest.xml`,
    `${ANDROID_MAIN_DIRECTORY}/AndroidManifest.xml`,
    ...libraryManifestPaths,
  ].flatMap(filePath => findElements(readXml(filePath), 'uses-permission'));
  const declaredNames = new Set([
    ...elements.map(getUnqualifiedName),
    ...NOTIFEE_CORE_PERMISSIONS,
  ]);
  const removedNames = elements
    .filter(element => element.attributes['tools:node'] === 'remove')
    .map(getUnqualifiedName);
  return [...declaredNames].filter(name => !removedNames.includes(name)).sort();
}

test('a release build has only the permissions for reminders and the lock', () => {
  expect(listMergedPermissions('release')).toEqual([
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'SCHEDULE_EXACT_ALARM',
    'USE_BIOMETRIC',
    'VIBRATE',
    'WAKE_LOCK',
  ]);
});

test('a debug build can reach Metro', () => {
  expect(listMergedPermissions('debug')).toContain('INTERNET');
});

test.each(['application', 'activity', 'receiver'])(
  'the %s names a class that exists',
  tagName => {
    const [component] = findElements(manifest, tagName);
    const classPath = getName(component).replaceAll('.', '/');

    expect(isMissing(`${KOTLIN_DIRECTORY}${classPath}.kt`)).toBe(false);
  },
);

test('the widget is refreshed after a boot, an app update and a clock change', () => {
  const [receiver] = findElements(manifest, 'receiver');

  expect(findElements(receiver, 'action').map(getName)).toEqual([
    'android.appwidget.action.APPWIDGET_UPDATE',
    'android.intent.action.BOOT_COMPLETED',
    'android.intent.action.MY_PACKAGE_REPLACED',
    'android.intent.action.TIME_SET',
    'android.intent.action.TIMEZONE_CHANGED',
  ]);
});

test('backup is on, with rules for Android 11 and for later versions', () => {
  const [application] = findElements(manifest, 'application');

  expect(application.attributes).toMatchObject({
    'android:allowBackup': 'true',
    'android:fullBackupContent': '@xml/backup_rules',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
  });
});
