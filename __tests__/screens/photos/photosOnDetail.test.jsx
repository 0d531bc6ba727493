import { fireEvent, screen } from '@testing-library/react-native';
import { listPhotoFiles } from '../../support/deviceState';
import {
  attachPhoto,
  buildPhotos,
  renderAssetDetail,
  takePhoto,
} from '../../support/deviceSteps';
import { buildAsset } from '../../support/records';
import { readTable } from '../../support/testDatabase';
import { chooseOption, fillFields, pressButton } from '../../support/userSteps';

test('saves a photo with its purpose and caption under a relative path', async () => {
  const { user, services } = await renderAssetDetail();
  await takePhoto(user);
  await chooseOption(user, 'Ghost');
  fillFields({ Caption: ' Empty bay ' });

  await pressButton(user, 'Save photo');

  const [photo] = readTable(services.database, 'Photo');
  expect(photo).toMatchObject({
    assetId: 'asset-1',
    purpose: 'ghost',
    caption: 'Empty bay',
  });
  expect(services.fileSystem.listPaths()).toEqual([
    `/documents/${photo.filePath}`,
  ]);
});

test('shows a new photo in the header and the grid', async () => {
  const { user } = await renderAssetDetail();

  await attachPhoto(user);

  expect(screen.getByRole('button', { name: 'View photos' })).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Photo 1, Depreciation' }),
  ).toBeOnTheScreen();
});

test("shows a new photo as the thumbnail of the asset's row", async () => {
  const { user, services } = await renderAssetDetail();
  await attachPhoto(user);

  await pressButton(user, 'Back');

  const [path] = listPhotoFiles(services);
  expect(screen.getByTestId('photo-image')).toHaveProp('source', {
    uri: `file://${path}`,
  });
});

test('preselects the purpose Disposal for a disposed asset', async () => {
  const { user } = await renderAssetDetail({
    assets: [buildAsset({ status: 'disposed_ghost' })],
  });

  await takePhoto(user);

  expect(screen.getByRole('radio', { name: 'Disposal' })).toBeChecked();
});

test('names the limit when a caption is too long', async () => {
  const { user } = await renderAssetDetail();
  await takePhoto(user);
  fillFields({ Caption: 'a'.repeat(121) });

  await pressButton(user, 'Save photo');

  expect(screen.getByText(/120 characters/)).toBeOnTheScreen();
});

test('leaves no file when a new photo is discarded', async () => {
  const { user, services } = await renderAssetDetail();
  await takePhoto(user);
  await pressButton(user, 'Close');

  await pressButton(user, 'Discard');

  expect(services.fileSystem.listPaths()).toEqual([]);
});

test('replaces Add photo with the limit after the 20th photo', async () => {
  const { user } = await renderAssetDetail({ photos: buildPhotos(19) });

  await attachPhoto(user);

  expect(screen.getByText(/up to 20 photos/)).toBeOnTheScreen();
  expect(screen.queryByText('Add photo')).not.toBeOnTheScreen();
});

test('shows a placeholder for a photo that fails to load', async () => {
  await renderAssetDetail({ photos: buildPhotos(1) });
  const [headerImage] = screen.getAllByTestId('photo-image');

  fireEvent(headerImage, 'error');

  expect(screen.getByText('This photo is not on this phone')).toBeOnTheScreen();
});
