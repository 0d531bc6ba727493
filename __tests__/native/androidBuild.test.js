import path from 'path';
import packageJson from '../../package.json';
import {
  isMissing,
  listFiles,
  listMatches,
  readText,
} from './support/projectFiles';

const APP_BUILD_FILE = 'android/app/build.gradle';
const ROOT_BUILD_FILE = 'android/build.gradle';

function findAppModulePath(pattern) {
  const [relativePath] = listMatches(APP_BUILD_FILE, pattern);
  return path.posix.join('android/app', relativePath);
}

test('the app requires API 30', () => {
  expect(listMatches(ROOT_BUILD_FILE, /minSdkVersion = (\d+)/g)).toEqual([
    '30',
  ]);
});

test('the app has the version of package.json', () => {
  expect(listMatches(APP_BUILD_FILE, /versionName "(.+)"/g)).toEqual([
    packageJson.version,
  ]);
});

test('a release build bundles index.js', () => {
  expect(findAppModulePath(/entryFile = file\("(.+)"\)/g)).toBe('index.js');
});

test('the fonts are copied from src/assets/fonts', () => {
  expect(findAppModulePath(/from "(.+)"/g)).toBe('src/assets/fonts');
});

test("Notifee's Maven repository exists", () => {
  const [relativePath] = listMatches(
    ROOT_BUILD_FILE,
    /uri\("\$rootDir\/(.+)"\)/g,
  );

  expect(isMissing(`android/${relativePath}/app/notifee/core`)).toBe(false);
});

test('the release build type is signed only with the release key', () => {
  const [releaseBuildType] = listMatches(
    APP_BUILD_FILE,
    /buildTypes \{.*?release \{(.*)/gs,
  );

  expect(releaseBuildType.match(/signingConfigs\.\w+/g)).toEqual([
    'signingConfigs.release',
  ]);
});

test.each(['edgeToEdgeEnabled', 'hermesEnabled', 'newArchEnabled'])(
  '%s is true',
  property => {
    expect(readText('android/gradle.properties').split('\n')).toContain(
      `${property}=true`,
    );
  },
);

test('the patched PDF library does not log the HTML', () => {
  const logCalls = listFiles(
    'node_modules/react-native-html-to-pdf/android/src',
    '.kt',
  ).flatMap(filePath => listMatches(filePath, /(Log\.\w\(.+)/g));

  expect(logCalls.length).toBeGreaterThan(0);
  expect(logCalls.filter(call => /\$\{?(options|m?html)/i.test(call))).toEqual(
    [],
  );
});

test('the patched file library does not log the path of a failed move', () => {
  const [modulePath] = listFiles(
    'node_modules/@dr.pogodin/react-native-fs/android/src',
    'ReactNativeFsModule.kt',
  );
  const [moveFileSource] = listMatches(
    modulePath,
    /(fun moveFile\(.+?\n {4}\})/gs,
  );

  expect(moveFileSource).not.toContain('printStackTrace');
});
