import { screen } from '@testing-library/react-native';
import { getLastPdfHtml, getLastPdfText } from '../../support/deviceState';
import { buildPhotos } from '../../support/deviceSteps';
import { buildAsset, buildNotice } from '../../support/records';
import { renderApp } from '../../support/renderApp';
import { rejectNextCall } from '../../support/serviceFaults';
import { pressButton, setSwitch } from '../../support/userSteps';

let user;
let services;

beforeEach(async () => {
  ({ user, services } = await renderApp({
    notices: [buildNotice()],
    assets: [buildAsset({ noticeId: 'notice-1' })],
    photos: buildPhotos(4),
  }));
});

function openSheetWithPhotoSize(byteCount) {
  jest.spyOn(services.fileSystem, 'getFileSize').mockResolvedValue(byteCount);
  return pressButton(user, 'Evidence PDF');
}

function countEmbeddedPhotos() {
  return [...getLastPdfHtml(services).matchAll(/data:image\/jpeg/g)].length;
}

test('embeds every photo when they total exactly 20 MB', async () => {
  await openSheetWithPhotoSize(5000000);

  await pressButton(user, 'Create PDF');

  expect(countEmbeddedPhotos()).toBe(4);
});

describe('with a photo file missing', () => {
  beforeEach(async () => {
    await services.fileSystem.deletePath('/documents/photos/photo-2.jpg');
    await pressButton(user, 'Evidence PDF');
  });

  test('says that the photo is missing', () => {
    expect(screen.getByText(/1 photo is not on this phone/)).toBeOnTheScreen();
  });

  test('creates the PDF with the other photos', async () => {
    await pressButton(user, 'Create PDF');

    expect(countEmbeddedPhotos()).toBe(3);
  });
});

test('reports an unreadable photo instead of dropping it', async () => {
  await pressButton(user, 'Evidence PDF');
  rejectNextCall(services.fileSystem, 'readFileAsBase64');

  await pressButton(user, 'Create PDF');

  expect(screen.getByText(/Couldn't create the PDF/)).toBeOnTheScreen();
  expect(services.shareSheet.listSharedPaths()).toEqual([]);
});

describe('with 24 MB of photos', () => {
  beforeEach(() => openSheetWithPhotoSize(6000000));

  async function leaveOutSecondPhoto() {
    await pressButton(user, 'Choose photos');
    await user.press(screen.getByText(/Caption 2/));
    await pressButton(user, 'Use 3 photos');
  }

  test('needs a choice of photos before creating the PDF', () => {
    expect(screen.getByText(/up to 20 MB of photos/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Create PDF' })).toBeDisabled();
  });

  test('refuses a choice above the limit and says by how much', async () => {
    await pressButton(user, 'Choose photos');

    expect(screen.getByText('Leave out 4 MB more to fit.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Use 4 photos' })).toBeDisabled();
  });

  test('prints exactly the chosen photos', async () => {
    await leaveOutSecondPhoto();

    await pressButton(user, 'Create PDF');

    expect(getLastPdfText(services).match(/Caption \d/g)).toEqual([
      'Caption 1',
      'Caption 3',
      'Caption 4',
    ]);
  });

  test('remembers the choice when the list is opened again', async () => {
    await leaveOutSecondPhoto();

    await pressButton(user, 'Choose photos, 3 of 4');

    expect(screen.getByRole('checkbox', { checked: false })).toHaveTextContent(
      /Caption 2/,
    );
  });

  test('creates the PDF without photos when they are switched off', async () => {
    await setSwitch('Include photos', false);

    await pressButton(user, 'Create PDF');

    expect(countEmbeddedPhotos()).toBe(0);
  });
});
