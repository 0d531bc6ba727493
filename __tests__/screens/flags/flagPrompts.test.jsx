import { screen } from '@testing-library/react-native';
import { buildAsset, buildFlaggedAssetRecords } from '../../support/records';
import {
  openAssetEditForm,
  openNewAssetForm,
  pressButtonTwice,
  saveAsset,
} from '../../support/recordSteps';
import { renderApp } from '../../support/renderApp';
import { chooseOption, pressButton } from '../../support/userSteps';

async function renderStatusChange(statusLabel, records) {
  const app = await renderApp({
    ...buildFlaggedAssetRecords(),
    flags: [],
    ...records,
  });
  await openAssetEditForm(app.user);
  await chooseOption(app.user, statusLabel);
  await saveAsset(app.user);
  return app;
}

describe.each([
  ['Disposed/ghost', 'Ghost asset'],
  ['Misclassified', 'Real vs. personal'],
])('the status %s', (statusLabel, flagLabel) => {
  test(`offers a flag that shows as ${flagLabel} on the asset`, async () => {
    const { user } = await renderStatusChange(statusLabel);

    await pressButton(user, 'Add flag');

    expect(screen.getByText(flagLabel)).toBeOnTheScreen();
  });

  test('shows the accepted flag on the notice', async () => {
    const { user } = await renderStatusChange(statusLabel);
    await pressButton(user, 'Add flag');

    await pressButton(user, /^Notice, 2027/);

    expect(screen.getByRole('button', { name: flagLabel })).toHaveTextContent(
      /Bench lathe/,
    );
  });

  test('offers the flag for a new asset too', async () => {
    const { user } = await renderApp();
    await openNewAssetForm(user);
    await chooseOption(user, statusLabel);

    await saveAsset(user, { Name: 'Band saw' });

    expect(
      screen.getByText(`Add a ${flagLabel.toLowerCase()} flag?`),
    ).toBeOnTheScreen();
  });
});

test('keeps the new status without a flag when the offer is declined', async () => {
  const { user } = await renderStatusChange('Disposed/ghost');

  await pressButton(user, 'Not now');

  expect(screen.getByText('Disposed/ghost')).toBeOnTheScreen();
  expect(screen.getByText('Dispute points (0)')).toBeOnTheScreen();
});

test('adds one flag on a double tap', async () => {
  await renderStatusChange('Disposed/ghost');

  await pressButtonTwice('Add flag');

  expect(screen.getByText('Dispute points (1)')).toBeOnTheScreen();
});

test('makes no offer when the asset has that flag', async () => {
  await renderStatusChange('Disposed/ghost', buildFlaggedAssetRecords());

  expect(screen.queryByText('Add flag')).not.toBeOnTheScreen();
  expect(screen.getByText('Dispute points (1)')).toBeOnTheScreen();
});

test('makes the offer when the asset has a flag of another type', async () => {
  const { user } = await renderStatusChange(
    'Misclassified',
    buildFlaggedAssetRecords(),
  );

  await pressButton(user, 'Keep flag');

  expect(screen.getByText('Add flag')).toBeOnTheScreen();
});

test('makes no offer when a save leaves the status unchanged', async () => {
  await renderStatusChange('Disposed/ghost', {
    assets: [buildAsset({ status: 'disposed_ghost' })],
  });

  expect(screen.queryByText('Add flag')).not.toBeOnTheScreen();
  expect(screen.getByText('Dispute points (0)')).toBeOnTheScreen();
});
