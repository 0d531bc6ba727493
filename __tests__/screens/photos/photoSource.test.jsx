import { screen } from '@testing-library/react-native';
import { listPhotoFiles } from '../../support/deviceState';
import { renderAssetDetail } from '../../support/deviceSteps';
import { advanceTime } from '../../support/renderApp';
import { rejectNextCall, suspendNextCall } from '../../support/serviceFaults';
import { readTable } from '../../support/testDatabase';
import { pressButton } from '../../support/userSteps';

let user;
let services;

beforeEach(async () => {
  ({ user, services } = await renderAssetDetail());
  await pressButton(user, 'Add photo');
});

test.each([
  ['Take photo', 'camera'],
  ['Choose from library', 'library'],
])('"%s" picks from the %s', async (label, source) => {
  const pickImage = jest.spyOn(services.imagePicker, 'pickImage');

  await pressButton(user, label);

  expect(pickImage.mock.calls).toEqual([[source]]);
  expect(screen.getByText('Describe the photo')).toBeOnTheScreen();
});

test.each([
  ['denied', 'Take photo', 'Camera access is off'],
  ['denied', 'Choose from library', 'Photo access is off'],
  ['unavailable', 'Take photo', 'No camera found'],
  ['failed', 'Choose from library', "Couldn't read that photo"],
])('explains the status %s of "%s"', async (status, label, expectedText) => {
  services.imagePicker.setStatus(status);

  await pressButton(user, label);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(readTable(services.database, 'Photo')).toEqual([]);
});

test('links a denial to the system settings', async () => {
  services.imagePicker.setStatus('denied');
  await pressButton(user, 'Take photo');

  await pressButton(user, 'Settings: Camera access is off');

  expect(services.systemSettings.getOpenCount()).toBe(1);
});

test('explains a picker that rejects', async () => {
  rejectNextCall(services.imagePicker, 'pickImage');

  await pressButton(user, 'Take photo');

  expect(screen.getByText("Couldn't read that photo")).toBeOnTheScreen();
});

test('offers both sources again, without an error, after a cancel', async () => {
  services.imagePicker.setStatus('cancelled');

  await pressButton(user, 'Take photo');

  expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
  expect(screen.queryByText(/Couldn't|is off/)).not.toBeOnTheScreen();
});

test('disables the other source while the picker is open', async () => {
  suspendNextCall(services.imagePicker, 'pickImage');

  await pressButton(user, 'Take photo');

  expect(
    screen.getByRole('button', { name: 'Choose from library' }),
  ).toBeDisabled();
});

test('reports a full disk during the copy and leaves no partial file', async () => {
  const { fileSystem } = services;
  jest
    .spyOn(fileSystem, 'copyFile')
    .mockImplementation(async (_, destinationPath) => {
      fileSystem.writeFile(destinationPath, '/9j/');
      throw new Error('ENOSPC');
    });

  await pressButton(user, 'Take photo');

  expect(screen.getByText("Couldn't store the photo")).toBeOnTheScreen();
  expect(fileSystem.listPaths()).toEqual([]);
});

test('reports a copy that resolves without writing a file', async () => {
  jest.spyOn(services.fileSystem, 'copyFile').mockResolvedValue();

  await pressButton(user, 'Take photo');

  expect(screen.getByText("Couldn't store the photo")).toBeOnTheScreen();
});

test('leaves no file when the sheet closes during the copy', async () => {
  const finishCopy = suspendNextCall(services.fileSystem, 'copyFile');
  await pressButton(user, 'Take photo');
  await pressButton(user, 'Close');

  finishCopy();
  await advanceTime();

  expect(listPhotoFiles(services)).toEqual([]);
});
