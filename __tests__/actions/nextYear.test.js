import { insertRecords } from '../../dev/sampleData/insertRecords';
import { startNextYear } from '../../src/actions/nextYear';
import { toNoticeFormValues } from '../../src/domain/schemas/notice';
import {
  createTestServices,
  startWithoutScreens,
} from '../support/createTestServices';
import {
  buildFlag,
  buildFlaggedAssetRecords,
  buildNotice,
  buildPhoto,
} from '../support/records';
import {
  failStatements,
  killAfterStatement,
  readColumn,
  readRecordTables,
  readTable,
} from '../support/testDatabase';

const FORM_VALUES = {
  ...toNoticeFormValues(
    buildNotice({ taxYear: 2028, appealDeadline: '2028-05-15' }),
  ),
  includeDisposed: true,
  includeFlags: true,
};
const ITEM_FIELDS = {
  name: 'Side chairs',
  category: 'furniture',
  status: 'disposed_ghost',
  acquisitionYear: 2019,
  originalCostCents: 125050,
  quantity: 12,
  disposalDate: '2027-03-02',
  location: 'Patio',
  tag: 'C-12',
  notes: 'Sold as one lot.',
};
const ORIGINAL_PHOTO_PATHS = [
  '/documents/photos/photo-1.jpg',
  '/documents/photos/photo-2.jpg',
];

let context;
let database;
let fileSystem;
let originalTables;

function copyNotice(choices) {
  return startNextYear(context, 'notice-1', { ...FORM_VALUES, ...choices });
}

function expectNoPartialResult() {
  expect(readRecordTables(database)).toEqual(originalTables);
  expect(fileSystem.listPaths('/documents')).toEqual(ORIGINAL_PHOTO_PATHS);
}

beforeEach(async () => {
  const services = await createTestServices({
    ...buildFlaggedAssetRecords({
      ...ITEM_FIELDS,
      verifiedAt: '2027-04-20T15:00:00.000Z',
    }),
    notices: [buildNotice({ status: 'filed', hearingDate: '2027-06-12' })],
    photos: [buildPhoto(), buildPhoto({ id: 'photo-2' })],
  });
  context = await startWithoutScreens(services);
  ({ database, fileSystem } = services);
  originalTables = readRecordTables(database);
});

test('starts the new notice open and without a hearing date', async () => {
  await copyNotice();

  expect(readTable(database, 'Notice')[1]).toMatchObject({
    status: 'open',
    hearingDate: null,
  });
});

test('copies every field of an asset except verifiedAt', async () => {
  const noticeId = await copyNotice();

  expect(readTable(database, 'Asset')[1]).toMatchObject({
    ...ITEM_FIELDS,
    noticeId,
    verifiedAt: null,
  });
});

test("attaches copied flags and photos to the asset's copy", async () => {
  const noticeId = await copyNotice();

  const { Asset, DisputeFlag, Photo } = readRecordTables(database);
  const assetId = Asset[1].id;
  expect(DisputeFlag[1]).toMatchObject({ assetId, noticeId });
  expect(Photo.slice(2)).toMatchObject([{ assetId }, { assetId }]);
});

test('copies the text and figure of a flag on the whole notice', async () => {
  const fields = {
    assetId: null,
    description: '🚚 30" lift\nD:\\new',
    userFigureCents: 999999999999,
  };
  insertRecords(database, { flags: [buildFlag({ id: 'flag-2', ...fields })] });

  const noticeId = await copyNotice();

  expect(readTable(database, 'DisputeFlag').at(-1)).toMatchObject({
    ...fields,
    noticeId,
  });
});

test('gives each copied photo its own file', async () => {
  await copyNotice();

  const paths = readColumn(database, 'Photo', 'filePath').map(
    filePath => `/documents/${filePath}`,
  );
  expect(paths).toHaveLength(4);
  expect(fileSystem.listPaths('/documents')).toEqual(paths.sort());
});

test('omits the flags and photos of an asset that is not copied', async () => {
  await copyNotice({ includeDisposed: false });

  const { Asset, DisputeFlag, Photo } = originalTables;
  expect(readRecordTables(database)).toMatchObject({
    Asset,
    DisputeFlag,
    Photo,
  });
});

test('skips a photo whose file is missing', async () => {
  await fileSystem.deletePath(ORIGINAL_PHOTO_PATHS[0]);

  await copyNotice();

  expect(readTable(database, 'Photo')).toHaveLength(3);
});

test('leaves no partial result when the second photo copy fails', async () => {
  const { copyFile } = fileSystem;
  jest
    .spyOn(fileSystem, 'copyFile')
    .mockImplementationOnce(copyFile)
    .mockRejectedValueOnce(new Error('Injected failure'));

  await expect(copyNotice()).rejects.toThrow('Injected failure');

  expectNoPartialResult();
});

test('leaves no partial result when the commit fails', async () => {
  failStatements(database, /COMMIT/);

  await expect(copyNotice()).rejects.toThrow('Injected failure');

  expectNoPartialResult();
});

test.each(['PendingFileDeletion', 'Notice', 'Asset', 'DisputeFlag', 'Photo'])(
  'leaves no partial result when killed after an insert into %s',
  async tableName => {
    const fault = killAfterStatement(database, new RegExp(`INTO ${tableName}`));
    await expect(copyNotice()).rejects.toThrow('Injected kill');
    fault.mockRestore();
    database.closeConnection();

    await startWithoutScreens(context.services);

    expectNoPartialResult();
  },
);
