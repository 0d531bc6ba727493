import { generateRecords } from '../../dev/sampleData/generateRecords';
import {
  deleteAssets,
  linkAssets,
  setAssetStatuses,
} from '../../src/actions/assets';
import { addSuggestedFlags } from '../../src/actions/flags';
import { startNextYear } from '../../src/actions/nextYear';
import { toNoticeFormValues } from '../../src/domain/schemas/notice';
import {
  createTestServices,
  startWithoutScreens,
} from '../support/createTestServices';
import { TODAY, buildAssets, buildFlag, buildNotice } from '../support/records';
import { recordStatements } from './counters';

const NEXT_YEAR_VALUES = {
  ...toNoticeFormValues(buildNotice({ taxYear: 2028 })),
  includeFlags: true,
};

async function countStatements(assetCount, runAction) {
  const assets = buildAssets(assetCount, { noticeId: 'notice-1' });
  const assetIds = assets.map(asset => asset.id);
  const services = await createTestServices({
    notices: [buildNotice()],
    assets,
    flags: assetIds.map(id => buildFlag({ id, assetId: id })),
  });
  const context = await startWithoutScreens(services);
  const statements = await recordStatements(services.database, () =>
    runAction(context, assetIds),
  );
  return statements.length;
}

test.each([
  [
    'a status change',
    (context, ids) => setAssetStatuses(context, ids, 'misclassified'),
  ],
  [
    'adding flags',
    (context, ids) => addSuggestedFlags(context, ids, 'misclassified'),
  ],
  ['unlinking', (context, ids) => linkAssets(context, ids, null)],
  ['deleting', deleteAssets],
  [
    'starting next year',
    context => startNextYear(context, 'notice-1', NEXT_YEAR_VALUES),
  ],
])(
  '%s runs as many statements for 200 assets as for 2',
  async (_, runAction) => {
    const expectedCount = await countStatements(2, runAction);

    expect(await countStatements(200, runAction)).toBe(expectedCount);
  },
);

async function countLaunchStatements(noticeCount) {
  const services = await createTestServices(
    generateRecords({ today: TODAY, assetCount: 0, noticeCount }),
  );
  // The first launch inserts the reminders that the seeded notices lack.
  await startWithoutScreens(services);
  const statements = await recordStatements(services.database, () =>
    startWithoutScreens(services),
  );
  return statements.length;
}

test('a launch runs as many statements for 40 notices as for 1', async () => {
  const expectedCount = await countLaunchStatements(1);

  expect(await countLaunchStatements(40)).toBe(expectedCount);
});
