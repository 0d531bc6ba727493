import appConfig from '../../app.json';
import { buildWidgetTimeline } from '../../src/domain/widgetTimeline';
import {
  ANDROID_MAIN_DIRECTORY,
  KOTLIN_DIRECTORY,
  RESOURCE_DIRECTORY,
  listFiles,
  listMatches,
  readText,
} from './support/projectFiles';
import { findElements, readPlist, readXml } from './support/xml';

const SWIFT_MODULE = 'ios/AppealBinder/AppealBinderDevice.swift';
const OBJECTIVE_C_BRIDGE = 'ios/AppealBinder/AppealBinderDeviceBridge.m';
const KOTLIN_MODULE = `${KOTLIN_DIRECTORY}/device/AppealBinderDeviceModule.kt`;

describe('startup', () => {
  test.each([
    ['ios/AppealBinder/SceneDelegate.swift', /withModuleName: "(.+)"/g],
    [`${KOTLIN_DIRECTORY}/MainActivity.kt`, /getMainComponentName.+"(.+)"/g],
  ])('%s starts the component that app.json names', (filePath, pattern) => {
    expect(listMatches(filePath, pattern)).toEqual([appConfig.name]);
  });

  test.each([
    ['ios/AppealBinder/ReactNativeDelegate.swift', /forBundleRoot: "(.+)"/g],
    [`${KOTLIN_DIRECTORY}/MainApplication.kt`, /jsMainModulePath = "(.+)"/g],
  ])('%s requests dev/index from Metro', (filePath, pattern) => {
    expect(listMatches(filePath, pattern)).toEqual(['dev/index']);
  });
});

describe('AppealBinderDevice', () => {
  test.each([
    [OBJECTIVE_C_BRIDGE, /RCT_EXTERN_MODULE\((\w+)/g],
    [SWIFT_MODULE, /@objc\((\w+)\)/g],
    [KOTLIN_MODULE, /NAME = "(\w+)"/g],
  ])('is the module name in %s', (filePath, pattern) => {
    expect(listMatches(filePath, pattern)).toEqual(['AppealBinderDevice']);
  });

  test.each([
    [OBJECTIVE_C_BRIDGE, /RCT_EXTERN_METHOD\((\w+)/g],
    [KOTLIN_MODULE, /@ReactMethod\s+fun (\w+)/g],
  ])('%s exports the methods that the adapters call', (filePath, pattern) => {
    const calledMethods = listFiles('src/services', '.js').flatMap(
      adapterPath => listMatches(adapterPath, /AppealBinderDevice\.(\w+)\(/g),
    );

    expect(new Set(listMatches(filePath, pattern))).toEqual(
      new Set(calledMethods),
    );
  });

  test('Swift implements each selector of the Objective-C bridge', () => {
    const expectedSelectors = listMatches(
      OBJECTIVE_C_BRIDGE,
      /RCT_EXTERN_METHOD\((.+?reject)\)/gs,
    ).map(signature => signature.match(/\w+:/g).join(''));

    expect(listMatches(SWIFT_MODULE, /@objc\(([\w:]+:)\)/g)).toEqual(
      expectedSelectors,
    );
  });
});

describe('the widget file', () => {
  const JAVASCRIPT_TYPES = {
    Bool: 'boolean',
    Boolean: 'boolean',
    Double: 'number',
    Int: 'number',
    String: 'string',
  };

  test.each([
    [
      'ios/AppealBinderWidget/WidgetTimeline.swift',
      /let (?<name>\w+): (?<type>\w+)/g,
    ],
    [
      `${KOTLIN_DIRECTORY}/widget/WidgetTimelineFile.kt`,
      /\.get(?<type>Boolean|Double|Int|String)\("(?<name>\w+)"\)/g,
    ],
  ])('has each field that %s reads, with its type', (filePath, pattern) => {
    const timeline = buildWidgetTimeline({
      notices: [
        { status: 'open', taxYear: 2027, appealDeadline: '2027-05-17' },
      ],
      entitlement: 'pro',
      today: '2027-04-24',
    });
    const writtenValues = { ...timeline, ...timeline.entries[0] };
    const readFields = [...readText(filePath).matchAll(pattern)].map(
      match => match.groups,
    );

    const mismatchedFields = readFields.filter(
      ({ name, type }) => typeof writtenValues[name] !== JAVASCRIPT_TYPES[type],
    );

    expect(readFields.length).toBeGreaterThan(0);
    expect(mismatchedFields).toEqual([]);
  });
});

describe('the widgets', () => {
  test.each([
    'Upgrade to show countdown',
    'No open deadline',
    'Open AppealBinder to update',
  ])('have the prompt "%s" on both platforms', message => {
    expect(readText('ios/AppealBinderWidget/WidgetContent.swift')).toContain(
      `"${message}"`,
    );
    expect(readText(`${RESOURCE_DIRECTORY}/values/strings.xml`)).toContain(
      `>${message}<`,
    );
  });

  test.each([
    'ios/AppealBinderWidget/DeadlineWidget.swift',
    `${KOTLIN_DIRECTORY}/widget/WidgetRenderer.kt`,
  ])('link to the Dashboard in %s', filePath => {
    expect(listMatches(filePath, /"(\w+:\/\/.+)"/g)).toEqual([
      'appealbinder://dashboard',
    ]);
  });

  test('use a URL scheme that iOS registers', () => {
    const [urlType] = readPlist('ios/AppealBinder/Info.plist').CFBundleURLTypes;

    expect(urlType.CFBundleURLSchemes).toEqual(['appealbinder']);
  });

  test('use a URL scheme that Android registers', () => {
    const manifest = readXml(`${ANDROID_MAIN_DIRECTORY}/AndroidManifest.xml`);
    const [intentData] = findElements(manifest, 'data');

    expect(intentData.attributes).toEqual({ 'android:scheme': 'appealbinder' });
  });
});
