import path from 'path';
import appConfig from '../../app.json';
import {
  isMissing,
  listFiles,
  listMatches,
  readBytes,
  readText,
} from './support/projectFiles';
import { listBuildPhaseFiles } from './support/xcodeProject';
import { findElements, readPlist, readXml } from './support/xml';

const ASSET_CATALOG = 'ios/AppealBinder/Images.xcassets';

const appInfo = readPlist('ios/AppealBinder/Info.plist');
const widgetInfo = readPlist('ios/AppealBinderWidget/Info.plist');

describe("the app's Info.plist", () => {
  test('has the display name of app.json', () => {
    expect(appInfo.CFBundleDisplayName).toBe(appConfig.displayName);
  });

  test('explains the camera, Face ID and the photo library, and nothing else', () => {
    const descriptions = Object.entries(appInfo).filter(([key]) =>
      key.endsWith('UsageDescription'),
    );
    const sentence = expect.stringMatching(/\w\.$/);

    expect(Object.fromEntries(descriptions)).toEqual({
      NSCameraUsageDescription: sentence,
      NSFaceIDUsageDescription: sentence,
      NSPhotoLibraryUsageDescription: sentence,
    });
  });

  test('includes the settings in device backups', () => {
    expect(appInfo.RCTAsyncStorageExcludeFromBackup).toBe(false);
  });

  test('registers the text fonts and the icon font', () => {
    const expectedFileNames = [
      'src/assets/fonts',
      'node_modules/@react-native-vector-icons/material-design-icons/fonts',
    ]
      .flatMap(directory => listFiles(directory, '.ttf'))
      .map(filePath => path.basename(filePath));

    expect(appInfo.UIAppFonts).toEqual(expectedFileNames);
  });

  test('names a scene delegate that exists', () => {
    const { UISceneConfigurations } = appInfo.UIApplicationSceneManifest;
    const [scene] = UISceneConfigurations.UIWindowSceneSessionRoleApplication;
    const className = scene.UISceneDelegateClassName.replace(
      '$(PRODUCT_MODULE_NAME).',
      '',
    );

    expect(readText(`ios/AppealBinder/${className}.swift`)).toContain(
      `class ${className}: UIResponder, UIWindowSceneDelegate`,
    );
  });

  test('names a launch screen that the app bundles with its assets', () => {
    const resourcePaths = listBuildPhaseFiles(
      'AppealBinder',
      'PBXResourcesBuildPhase',
    );

    expect(resourcePaths).toContain(
      `ios/AppealBinder/${appInfo.UILaunchStoryboardName}.storyboard`,
    );
    expect(resourcePaths).toContain(ASSET_CATALOG);
  });
});

describe("the widget's Info.plist", () => {
  test('declares a WidgetKit extension', () => {
    expect(widgetInfo.NSExtension).toEqual({
      NSExtensionPointIdentifier: 'com.apple.widgetkit-extension',
    });
  });

  test('registers each font that the views use', () => {
    const fontNames = listMatches(
      'ios/AppealBinderWidget/WidgetTheme.swift',
      /Font\.custom\("(.+)"/g,
    );

    expect(widgetInfo.UIAppFonts).toEqual(
      fontNames.map(name => `${name}.ttf`).sort(),
    );
  });
});

describe('the asset catalog', () => {
  test.each(listFiles(ASSET_CATALOG, 'set/Contents.json'))(
    'has each file that %s lists',
    contentsPath => {
      const { images = [] } = JSON.parse(readText(contentsPath));
      const imagePaths = images.map(
        image => `${path.dirname(contentsPath)}/${image.filename}`,
      );

      expect(imagePaths.filter(isMissing)).toEqual([]);
    },
  );

  test('has a 1024 px app icon with no alpha channel, as the App Store requires', () => {
    const png = readBytes(`${ASSET_CATALOG}/AppIcon.appiconset/AppIcon.png`);
    const rgbColorType = 2;

    expect({
      width: png.readUInt32BE(16),
      height: png.readUInt32BE(20),
      colorType: png.readUInt8(25),
    }).toEqual({ width: 1024, height: 1024, colorType: rgbColorType });
  });

  test('has the image and the color of the launch screen', () => {
    const storyboard = readXml('ios/AppealBinder/LaunchScreen.storyboard');
    const [imageView] = findElements(storyboard, 'imageView');
    const [color] = findElements(storyboard, 'color');
    const assetPaths = [
      `${ASSET_CATALOG}/${imageView.attributes.image}.imageset`,
      `${ASSET_CATALOG}/${color.attributes.name}.colorset`,
    ];

    expect(assetPaths.filter(isMissing)).toEqual([]);
  });
});

test.each(['AppealBinder', 'AppealBinderWidget'])(
  'the privacy manifest of %s declares no tracking and no collected data',
  target => {
    expect(readPlist(`ios/${target}/PrivacyInfo.xcprivacy`)).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
    });
  },
);

test('the Podfile compiles only the camera permission handler', () => {
  expect(listMatches('ios/Podfile', /^setup_permissions\((.+)\)/gm)).toEqual([
    "['Camera']",
  ]);
});
