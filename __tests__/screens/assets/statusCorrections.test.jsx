import { screen } from '@testing-library/react-native';
import { getAsset } from '../../../src/database/assets';
import { countFlags } from '../../../src/database/flags';
import { buildAsset, buildFlag, buildNotice } from '../../support/records';
import { renderApp } from '../../support/renderApp';
import {
  chooseOption,
  fillFields,
  openTab,
  pressButton,
} from '../../support/userSteps';

async function editGhostAsset() {
  const app = await renderApp({
    notices: [buildNotice()],
    assets: [buildAsset({ noticeId: 'notice-1', status: 'disposed_ghost' })],
    flags: [buildFlag({ assetId: 'asset-1' })],
  });
  await openTab(app.user, 'Assets');
  await pressButton(app.user, /Bench lathe/);
  await pressButton(app.user, 'Edit asset');
  return app;
}

test.each([
  ['Delete flag', 0],
  ['Keep flag', 1],
])(
  '"%s" leaves %i ghost flags on an asset that is in use again',
  async (answer, expectedCount) => {
    const { user, services } = await editGhostAsset();
    await chooseOption(user, 'In use');
    await pressButton(user, 'Save asset');

    await pressButton(user, answer);

    expect(countFlags(services.database)).toBe(expectedCount);
  },
);

test('refuses a disposal date in the future', async () => {
  const { user } = await editGhostAsset();
  fillFields({ 'Disposal date': '2027-04-25' });

  await pressButton(user, 'Save asset');

  expect(screen.getByText('Choose today or an earlier date')).toBeOnTheScreen();
});

test('restores the previous status when "Gone" is undone', async () => {
  const { user, services } = await renderApp({
    notices: [buildNotice()],
    assets: [buildAsset({ noticeId: 'notice-1', status: 'misclassified' })],
  });
  await pressButton(user, /Appeal by/);
  await pressButton(user, 'Inventory check');
  await chooseOption(user, 'Gone: Bench lathe');

  await pressButton(user, 'Undo this answer');

  expect(getAsset(services.database, 'asset-1')).toMatchObject({
    status: 'misclassified',
    verifiedAt: null,
  });
});

test('saves an asset in use although its hidden disposal date is invalid', async () => {
  const { user, services } = await editGhostAsset();
  fillFields({ 'Disposal date': '2027-04-25' });
  await chooseOption(user, 'In use');

  await pressButton(user, 'Save asset');

  expect(getAsset(services.database, 'asset-1').status).toBe('in_use');
});
