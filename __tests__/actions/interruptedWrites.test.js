import {
  deleteAssets,
  linkAssets,
  setAssetStatuses,
} from '../../src/actions/assets';
import { deleteNotice } from '../../src/actions/notices';
import { upsertReminder } from '../../src/database/reminders';
import {
  createTestServices,
  startWithoutScreens,
} from '../support/createTestServices';
import {
  buildAssets,
  buildFlaggedAssetRecords,
  buildPhoto,
} from '../support/records';
import { killAfterStatement, readRecordTables } from '../support/testDatabase';

const ASSETS = buildAssets(400, { noticeId: 'notice-1' });
const ASSET_IDS = ASSETS.map(asset => asset.id);

test.each([
  {
    description: 'a notice deletion',
    runAction: context => deleteNotice(context, 'notice-1'),
    lastStatement: /DELETE FROM Notice/,
  },
  {
    description: 'a bulk status change',
    runAction: context => setAssetStatuses(context, ASSET_IDS, 'misclassified'),
    lastStatement: /UPDATE Asset/,
  },
  {
    description: 'a bulk link change',
    runAction: context => linkAssets(context, ASSET_IDS, null),
    lastStatement: /UPDATE Asset/,
  },
  {
    description: 'a bulk deletion',
    runAction: context => deleteAssets(context, ASSET_IDS),
    lastStatement: /DELETE FROM Asset/,
  },
])(
  'keeps every row and photo file after a kill during $description',
  async ({ runAction, lastStatement }) => {
    const services = await createTestServices({
      ...buildFlaggedAssetRecords(),
      assets: ASSETS,
      photos: [buildPhoto()],
    });
    const { database, fileSystem } = services;
    const context = await startWithoutScreens(services);
    upsertReminder(database, {
      noticeId: 'notice-1',
      kind: 'due',
      fireAt: '2027-05-17T09:00',
    });
    const originalTables = readRecordTables(database);
    const fault = killAfterStatement(database, lastStatement);

    expect(() => runAction(context)).toThrow('Injected kill');
    fault.mockRestore();
    database.closeConnection();
    await startWithoutScreens(services);

    expect(readRecordTables(database)).toEqual(originalTables);
    expect(fileSystem.listPaths('/documents/photos')).toHaveLength(1);
  },
);
