import { screen } from '@testing-library/react-native';
import { listPhotoFiles } from '../../support/deviceState';
import {
  attachPhoto,
  buildPhotos,
  lapseSubscription,
  renderAssetDetail,
  takePhoto,
} from '../../support/deviceSteps';
import { openNewAssetForm } from '../../support/recordSteps';
import { renderApp } from '../../support/renderApp';
import { readTable } from '../../support/testDatabase';
import { fillFields, pressButton } from '../../support/userSteps';

describe('on the form of a new asset with one photo', () => {
  let user;
  let services;

  beforeEach(async () => {
    ({ user, services } = await renderApp());
    await openNewAssetForm(user);
    fillFields({ Name: 'Drill press' });
    await attachPhoto(user);
  });

  test('saves every photo with the asset', async () => {
    await attachPhoto(user);

    await pressButton(user, 'Save asset');

    const [{ id: assetId }] = readTable(services.database, 'Asset');
    expect(readTable(services.database, 'Photo')).toMatchObject([
      { assetId },
      { assetId },
    ]);
    expect(listPhotoFiles(services)).toHaveLength(2);
  });

  test('leaves no file when the form is discarded', async () => {
    await pressButton(user, 'Close');

    await pressButton(user, 'Discard');

    expect(services.fileSystem.listPaths()).toEqual([]);
  });

  test('leaves no row or file of a photo that is removed before the save', async () => {
    await pressButton(user, /^Photo 1/);
    await pressButton(user, 'Remove photo');

    await pressButton(user, 'Save asset');

    expect(readTable(services.database, 'Photo')).toEqual([]);
    expect(listPhotoFiles(services)).toEqual([]);
  });

  test('saves a caption that is changed before the save', async () => {
    await pressButton(user, /^Photo 1/);
    fillFields({ Caption: 'Cracked table' });
    await pressButton(user, 'Save photo');

    await pressButton(user, 'Save asset');

    expect(readTable(services.database, 'Photo')).toMatchObject([
      { caption: 'Cracked table' },
    ]);
  });

  test('starts the next asset without photos after "Save and add another"', async () => {
    await pressButton(user, 'Save and add another');

    expect(
      screen.queryByRole('button', { name: /^Photo 1/ }),
    ).not.toBeOnTheScreen();
  });

  test('keeps the saved file when the next asset is abandoned', async () => {
    await pressButton(user, 'Save and add another');

    await pressButton(user, 'Close');

    expect(listPhotoFiles(services)).toHaveLength(1);
  });

  test('keeps the input and the photo when the picker fails', async () => {
    services.imagePicker.setStatus('failed');
    await takePhoto(user);

    await pressButton(user, 'Close');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Drill press');
    expect(screen.getAllByRole('button', { name: /^Photo \d/ })).toHaveLength(
      1,
    );
  });

  test('opens the paywall and saves nothing after a lapse', async () => {
    await lapseSubscription(services);

    await pressButton(user, 'Save asset');

    expect(screen.getByText('Adding photos is part of Pro.')).toBeOnTheScreen();
    expect(readTable(services.database, 'Asset')).toEqual([]);
  });
});

describe('on the form of a saved asset', () => {
  async function attachPhotoAfter(savedPhotoCount) {
    const app = await renderAssetDetail({
      photos: buildPhotos(savedPhotoCount),
    });
    await pressButton(app.user, 'Edit asset');
    await attachPhoto(app.user);
    return app;
  }

  test('deletes only the new file when the form is discarded', async () => {
    const { user, services } = await attachPhotoAfter(1);
    await pressButton(user, 'Close');

    await pressButton(user, 'Discard');

    expect(listPhotoFiles(services)).toEqual(['/documents/photos/photo-1.jpg']);
  });

  test('counts unsaved photos toward the limit of 20', async () => {
    await attachPhotoAfter(19);

    expect(screen.getByText(/up to 20 photos/)).toBeOnTheScreen();
  });
});
