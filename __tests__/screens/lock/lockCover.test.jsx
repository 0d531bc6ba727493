import { act, screen } from '@testing-library/react-native';
import {
  TWO_MINUTES_MS,
  openActiveNotice,
  renderUnlockedApp,
  takePhoto,
  unlockWithRetry,
} from '../../support/deviceSteps';
import { openNewAssetForm } from '../../support/recordSteps';
import { advanceTime } from '../../support/renderApp';
import { suspendNextCall } from '../../support/serviceFaults';
import { readTable } from '../../support/testDatabase';
import {
  backgroundApp,
  chooseOption,
  fillFields,
  pressButton,
} from '../../support/userSteps';

const DIALOG_TITLE = 'Delete the 2027 notice?';

async function lockOverFlagSheet() {
  const app = await renderUnlockedApp();
  await pressButton(app.user, 'Flag dispute');
  await chooseOption(app.user, 'Ghost asset');
  fillFields({ Description: 'Sold in March.' });
  await backgroundApp(app.services, 61000);
  return app;
}

async function lockOverDeleteConfirmation() {
  const app = await renderUnlockedApp();
  await openActiveNotice(app.user);
  await pressButton(app.user, 'Delete notice');
  await backgroundApp(app.services, 61000);
  return app;
}

test('exposes only Retry over an open sheet', async () => {
  await lockOverFlagSheet();

  expect(screen.getByRole('button')).toHaveAccessibleName('Retry');
  expect(screen.queryByDisplayValue('Sold in March.')).not.toBeOnTheScreen();
});

test('ignores a tap on a button under the lock', async () => {
  const app = await lockOverFlagSheet();

  await app.user.press(
    screen.getByLabelText('Save flag', { includeHiddenElements: true }),
  );

  expect(readTable(app.services.database, 'DisputeFlag')).toEqual([]);
});

test('returns to the sheet with its draft after unlock', async () => {
  const app = await lockOverFlagSheet();

  await unlockWithRetry(app);

  expect(screen.getByDisplayValue('Sold in March.')).toBeOnTheScreen();
});

test('does not render a delete confirmation while locked', async () => {
  await lockOverDeleteConfirmation();

  expect(screen.getByRole('button')).toHaveAccessibleName('Retry');
  expect(
    screen.queryByText(DIALOG_TITLE, { includeHiddenElements: true }),
  ).not.toBeOnTheScreen();
});

test('returns to the delete confirmation after unlock', async () => {
  const app = await lockOverDeleteConfirmation();

  await unlockWithRetry(app);

  expect(screen.getByText(DIALOG_TITLE)).toBeOnTheScreen();
});

test('consumes the back button while locked', async () => {
  const { services } = await lockOverFlagSheet();

  const wasConsumed = await act(async () => services.backHandler.emitPress());

  expect(wasConsumed).toBe(true);
});

test('keeps the input and the new photo when the camera stays open for 2 minutes', async () => {
  const app = await renderUnlockedApp();
  await openNewAssetForm(app.user);
  fillFields({ Name: 'Drill press' });
  const closeCamera = suspendNextCall(app.services.imagePicker, 'pickImage');
  await takePhoto(app.user);
  await backgroundApp(app.services, TWO_MINUTES_MS);
  closeCamera();
  await advanceTime();

  await unlockWithRetry(app);
  await pressButton(app.user, 'Save photo');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Drill press');
  expect(screen.getByRole('button', { name: /^Photo 1/ })).toBeOnTheScreen();
});

test('opens the share sheet for a finished PDF only after unlock', async () => {
  const app = await renderUnlockedApp();
  const { pdfRenderer, shareSheet } = app.services;
  const finishRendering = suspendNextCall(pdfRenderer, 'renderPdf');
  await pressButton(app.user, 'Evidence PDF');
  await pressButton(app.user, 'Create PDF');
  await backgroundApp(app.services, TWO_MINUTES_MS);
  finishRendering();
  await advanceTime();
  expect(shareSheet.listSharedPaths()).toEqual([]);

  await unlockWithRetry(app);

  expect(shareSheet.listSharedPaths()).toHaveLength(1);
});
