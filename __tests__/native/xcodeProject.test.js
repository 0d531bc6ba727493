import packageJson from '../../package.json';
import { isMissing, listFiles, listMatches } from './support/projectFiles';
import {
  findBuildPhase,
  getBuildSettings,
  listBuildPhaseFiles,
  listDependencyNames,
  listReferencedFiles,
} from './support/xcodeProject';
import { readPlist } from './support/xml';

const APP = 'AppealBinder';
const WIDGET = 'AppealBinderWidget';
const CONFIGURATIONS = ['Debug', 'Release'];

test('every file that the project references exists', () => {
  const filePaths = listReferencedFiles();

  expect(filePaths).toContain('ios/AppealBinder/AppDelegate.swift');
  expect(filePaths.filter(isMissing)).toEqual([]);
});

test('the app builds the widget extension and embeds it in PlugIns', () => {
  const plugInsSubfolderSpec = 13;

  expect(listDependencyNames(APP)).toEqual([WIDGET]);
  expect(listBuildPhaseFiles(APP, 'PBXCopyFilesBuildPhase')).toEqual([
    `$(BUILT_PRODUCTS_DIR)/${WIDGET}.appex`,
  ]);
  expect(findBuildPhase(APP, 'PBXCopyFilesBuildPhase').dstSubfolderSpec).toBe(
    plugInsSubfolderSpec,
  );
});

test.each(CONFIGURATIONS)(
  "the %s widget's bundle id extends the app's",
  configuration => {
    const appId = getBuildSettings(
      APP,
      configuration,
    ).PRODUCT_BUNDLE_IDENTIFIER;

    expect(getBuildSettings(WIDGET, configuration)).toMatchObject({
      PRODUCT_BUNDLE_IDENTIFIER: `${appId}.widget`,
    });
  },
);

test.each([
  ['Debug', 'dev/index.js'],
  ['Release', 'index.js'],
])('a %s build bundles %s', (configuration, expectedEntryFile) => {
  expect(getBuildSettings(APP, configuration).ENTRY_FILE).toBe(
    expectedEntryFile,
  );
  expect(isMissing(expectedEntryFile)).toBe(false);
});

describe.each([APP, WIDGET])('target %s', target => {
  const resourcePaths = listBuildPhaseFiles(target, 'PBXResourcesBuildPhase');

  test('compiles its own sources and the shared ones', () => {
    const expectedPaths = [
      ...listFiles(`ios/${target}`, '.swift'),
      ...listFiles(`ios/${target}`, '.m'),
      ...listFiles('ios/Shared', '.swift'),
    ].sort();

    expect(listBuildPhaseFiles(target, 'PBXSourcesBuildPhase')).toEqual(
      expectedPaths,
    );
  });

  test('bundles its privacy manifest', () => {
    expect(resourcePaths).toContain(`ios/${target}/PrivacyInfo.xcprivacy`);
  });

  test('bundles each Inter font that its Info.plist registers', () => {
    const expectedPaths = readPlist(`ios/${target}/Info.plist`)
      .UIAppFonts.filter(fileName => fileName.startsWith('Inter'))
      .map(fileName => `src/assets/fonts/${fileName}`);

    expect(resourcePaths.filter(filePath => filePath.endsWith('.ttf'))).toEqual(
      expectedPaths,
    );
  });

  describe.each(CONFIGURATIONS)('in %s', configuration => {
    const settings = getBuildSettings(target, configuration);

    test('uses its own Info.plist', () => {
      expect(settings.INFOPLIST_FILE).toBe(`${target}/Info.plist`);
    });

    test('requires iOS 16.4', () => {
      expect(settings.IPHONEOS_DEPLOYMENT_TARGET).toBe('16.4');
    });

    test('has the version of package.json', () => {
      expect(settings.MARKETING_VERSION).toBe(packageJson.version);
    });

    test('is entitled to the App Group that holds the widget file', () => {
      const expectedGroups = listMatches(
        'ios/Shared/WidgetTimelineFile.swift',
        /appGroupIdentifier = "(.+)"/g,
      );

      expect(readPlist(`ios/${settings.CODE_SIGN_ENTITLEMENTS}`)).toEqual({
        'com.apple.security.application-groups': expectedGroups,
      });
    });
  });
});
