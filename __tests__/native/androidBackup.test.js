import { PHOTO_DIRECTORY } from '../../src/domain/photos';
import { RESOURCE_DIRECTORY, listMatches } from './support/projectFiles';
import { findElements, readXml } from './support/xml';

// Read as text, because importing the adapter loads its native library.
const [RECORDS_DATABASE] = listMatches(
  'src/services/database.js',
  /DATABASE_NAME = '(.+)'/g,
);
const [SETTINGS_DATABASE] = listMatches(
  'node_modules/@react-native-async-storage/async-storage/android/src/main/kotlin/org/asyncstorage/legacy_storage/LegacyStorageSupplier.kt',
  /\bDATABASE_NAME = "(.+)"/g,
);

const RECORD_AND_SETTINGS_RULES = [
  { domain: 'file', path: RECORDS_DATABASE },
  { domain: 'file', path: `${RECORDS_DATABASE}-journal` },
  { domain: 'database', path: SETTINGS_DATABASE },
  { domain: 'database', path: `${SETTINGS_DATABASE}-shm` },
  { domain: 'database', path: `${SETTINGS_DATABASE}-wal` },
];
const PHOTO_RULE = { domain: 'file', path: PHOTO_DIRECTORY };

function listIncludeRules(fileName, sectionName) {
  const root = readXml(`${RESOURCE_DIRECTORY}/xml/${fileName}`);
  const [section] = findElements(root, sectionName);
  return findElements(section, 'include').map(rule => rule.attributes);
}

test('the cloud backup holds records and settings, but no photos', () => {
  expect(listIncludeRules('data_extraction_rules.xml', 'cloud-backup')).toEqual(
    RECORD_AND_SETTINGS_RULES,
  );
});

test('a device transfer holds the photos too', () => {
  expect(
    listIncludeRules('data_extraction_rules.xml', 'device-transfer'),
  ).toEqual([...RECORD_AND_SETTINGS_RULES, PHOTO_RULE]);
});

test('Android 11 includes the photos only in a device transfer', () => {
  expect(listIncludeRules('backup_rules.xml', 'full-backup-content')).toEqual([
    ...RECORD_AND_SETTINGS_RULES,
    { ...PHOTO_RULE, requireFlags: 'deviceToDeviceTransfer' },
  ]);
});
