import { screen } from '@testing-library/react-native';
import { createTestServices } from '../support/createTestServices';
import {
  buildAssets,
  buildFlag,
  buildNotice,
  buildPhoto,
} from '../support/records';
import { launchApp } from '../support/renderApp';
import { pressButton } from '../support/userSteps';
import { countMountedViews, recordStatements } from './counters';

/** Every asset has one flag and one photo, so all rows have the same views. */
function buildRecords(assetCount) {
  const assets = buildAssets(assetCount, { noticeId: 'notice-1' });
  return {
    notices: [buildNotice()],
    assets,
    flags: assets.map(({ id }) => buildFlag({ id, assetId: id })),
    photos: assets.map(({ id }) => buildPhoto({ id, assetId: id })),
  };
}

/** Counts the work from launch until the last button is pressed. */
async function countViewsAndRows(assetCount, buttonNames) {
  const services = await createTestServices(buildRecords(assetCount));
  const statements = await recordStatements(services.database, async () => {
    const { user } = await launchApp(services);
    for (const name of buttonNames) {
      await pressButton(user, name);
    }
  });
  const viewCount = countMountedViews();
  screen.unmount();
  return {
    viewCount,
    statementRowCounts: statements.map(({ rowCount }) => rowCount),
  };
}

test.each([
  ['opening the Dashboard', []],
  ['opening the notice list', ['Notices']],
  ['opening a notice', ['Notices', /Travis/]],
  ['opening the inventory check', ['Notices', /Travis/, /Inventory check/]],
  ['opening the flag list', [/Ghost asset/]],
  ['opening the asset picker', ['Flag dispute', /^Asset, /]],
  ['opening the asset list', ['Assets']],
  ['opening an asset', ['Assets', /Asset 0001/]],
  ['saving an asset', ['Assets', /Asset 0001/, 'Edit asset', 'Save asset']],
])(
  '%s takes the same statements, rows and views for 30 and 600 assets',
  async (_, buttonNames) => {
    const expectedWork = await countViewsAndRows(30, buttonNames);

    expect(await countViewsAndRows(600, buttonNames)).toEqual(expectedWork);
  },
);
