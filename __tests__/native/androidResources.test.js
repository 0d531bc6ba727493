import path from 'path';
import {
  ANDROID_MAIN_DIRECTORY,
  KOTLIN_DIRECTORY,
  RESOURCE_DIRECTORY,
  listFiles,
  listMatches,
} from './support/projectFiles';
import { listElements, readXml } from './support/xml';

const REMOTE_VIEW_CLASSES = [
  'FrameLayout',
  'ImageView',
  'LinearLayout',
  'TextView',
];

/** Returns "type/name" for each resource that the file defines. */
function listDefinitions(filePath) {
  const [type] = path.basename(path.dirname(filePath)).split('-');
  if (type === 'values') {
    return readXml(filePath).children.map(
      ({ tagName, attributes }) => `${tagName}/${attributes.name}`,
    );
  }
  return [
    `${type}/${path.basename(filePath, '.xml')}`,
    ...listMatches(filePath, /@\+(id\/\w+)/g),
  ];
}

const definedResources = listFiles(RESOURCE_DIRECTORY, '.xml').flatMap(
  listDefinitions,
);

/** AppCompat defines the resources whose names start with abc_. */
function isUndefined(resource) {
  return !definedResources.includes(resource) && !resource.includes('/abc_');
}

test.each(listFiles(ANDROID_MAIN_DIRECTORY, '.xml'))(
  '%s is well formed and references only defined resources',
  filePath => {
    const references = listElements(readXml(filePath))
      .flatMap(({ text, attributes }) => [text, ...Object.values(attributes)])
      .filter(value => /^@\w+\//.test(value))
      .map(value => value.slice(1));

    expect(references.filter(isUndefined)).toEqual([]);
  },
);

test('Kotlin references only defined resources', () => {
  const references = listFiles(KOTLIN_DIRECTORY, '.kt')
    .flatMap(filePath =>
      listMatches(filePath, /(?<!android\.)\bR\.(\w+\.\w+)/g),
    )
    .map(reference => reference.replace('.', '/'));

  expect(references).toContain('layout/widget_small');
  expect(references.filter(isUndefined)).toEqual([]);
});

test("the reminders' small icon is a drawable", () => {
  const [iconName] = listMatches(
    'src/services/notifications.js',
    /smallIcon: '(\w+)'/g,
  );

  expect(definedResources).toContain(`drawable/${iconName}`);
});

test('every color has a light and a dark value', () => {
  expect(
    listDefinitions(`${RESOURCE_DIRECTORY}/values-night/colors.xml`),
  ).toEqual(listDefinitions(`${RESOURCE_DIRECTORY}/values/colors.xml`));
});

test('the launcher icon is adaptive, with a monochrome layer', () => {
  const icon = readXml(`${RESOURCE_DIRECTORY}/mipmap-anydpi/ic_launcher.xml`);

  expect(listElements(icon).map(element => element.tagName)).toEqual([
    'adaptive-icon',
    'background',
    'foreground',
    'monochrome',
  ]);
});

test('the widget is resizable, on the home screen and the keyguard', () => {
  const widgetInfo = readXml(
    `${RESOURCE_DIRECTORY}/xml/deadline_widget_info.xml`,
  );

  expect(widgetInfo.attributes).toMatchObject({
    'android:resizeMode': 'horizontal|vertical',
    'android:widgetCategory': 'home_screen|keyguard',
  });
});

test.each(listFiles(`${RESOURCE_DIRECTORY}/layout`, '.xml'))(
  '%s has only views that a launcher can inflate',
  filePath => {
    const tagNames = listElements(readXml(filePath)).map(
      element => element.tagName,
    );

    expect(REMOTE_VIEW_CLASSES).toEqual(expect.arrayContaining(tagNames));
  },
);
