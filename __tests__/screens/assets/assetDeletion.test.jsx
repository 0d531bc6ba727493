import { screen } from '@testing-library/react-native';
import { buildFlaggedAssetRecords, buildPhoto } from '../../support/records';
import { openAsset } from '../../support/recordSteps';
import { renderApp } from '../../support/renderApp';
import { failStatements } from '../../support/testDatabase';
import { openTab, pressButton } from '../../support/userSteps';

async function renderDeleteConfirmation(assetFields) {
  const app = await renderApp({
    ...buildFlaggedAssetRecords(assetFields),
    photos: [buildPhoto(), buildPhoto({ id: 'photo-2' })],
  });
  await openAsset(app.user);
  await pressButton(app.user, 'Delete asset');
  return app;
}

test('says how many flags and photos go with the asset', async () => {
  await renderDeleteConfirmation();

  expect(screen.getByText(/1 flag and 2 photos/)).toBeOnTheScreen();
});

test('keeps the asset on Cancel', async () => {
  const { user } = await renderDeleteConfirmation();

  await pressButton(user, 'Cancel');

  expect(screen.getByText('Bench lathe')).toBeOnTheScreen();
});

test('returns to a list without the asset', async () => {
  const { user } = await renderDeleteConfirmation();

  await pressButton(user, 'Delete');

  expect(screen.getByText('No assets yet')).toBeOnTheScreen();
});

test("removes the asset's flag from the Dashboard", async () => {
  const { user } = await renderDeleteConfirmation();

  await pressButton(user, 'Delete');

  await openTab(user, 'Dashboard');
  expect(screen.getByText('0 flagged')).toBeOnTheScreen();
});

test('marks the asset as disposed instead, keeping its flag and photos', async () => {
  const { user } = await renderDeleteConfirmation();

  await pressButton(user, 'Mark as disposed instead');

  expect(screen.getByText('Disposed/ghost')).toBeOnTheScreen();
  expect(screen.getByText('Dispute points (1)')).toBeOnTheScreen();
  expect(screen.getByText('Photos (2)')).toBeOnTheScreen();
});

test('does not offer to mark a disposed asset as disposed', async () => {
  await renderDeleteConfirmation({ status: 'disposed_ghost' });

  expect(screen.queryByText('Mark as disposed instead')).not.toBeOnTheScreen();
});

test('stays on the asset when the deletion fails', async () => {
  const { user, services } = await renderDeleteConfirmation();
  failStatements(services.database, /COMMIT/);

  await pressButton(user, 'Delete');
  await pressButton(user, 'OK');

  expect(screen.getByText('Photos (2)')).toBeOnTheScreen();
});
