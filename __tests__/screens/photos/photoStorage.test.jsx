import { screen } from '@testing-library/react-native';
import { listPhotoFiles } from '../../support/deviceState';
import {
  attachPhoto,
  buildPhotos,
  renderAssetDetail,
  takePhoto,
} from '../../support/deviceSteps';
import { openAsset } from '../../support/recordSteps';
import { launchApp, restartApp } from '../../support/renderApp';
import { rejectNextCall, suspendNextCall } from '../../support/serviceFaults';
import { readTable } from '../../support/testDatabase';
import { fillFields, pressButton } from '../../support/userSteps';

async function deleteOpenAsset(user) {
  await pressButton(user, 'Delete asset');
  await pressButton(user, 'Delete');
}

/** Returns the content of the file that the header image points to, or null. */
function readDisplayedFile({ fileSystem }) {
  const [headerImage] = screen.getAllByTestId('photo-image');
  return fileSystem.readFile(
    headerImage.props.source.uri.replace('file://', ''),
  );
}

/** Adds a photo, runs changeStorage(fileSystem), restarts and opens the asset. */
async function restartAfterStorageChange(changeStorage) {
  const { user, services } = await renderAssetDetail();
  await attachPhoto(user);
  await changeStorage(services.fileSystem);
  await restartApp(services);
  await openAsset(user);
  return { user, services };
}

async function moveDocumentDirectory(fileSystem) {
  const [path] = fileSystem.listPaths('/documents');
  await fileSystem.moveFile(path, path.replace('/documents', '/restored'));
  fileSystem.documentDirectory = '/restored';
}

const purgeCache = fileSystem => fileSystem.deletePath('/cache');
const removePhotoFiles = fileSystem => fileSystem.deletePath('/documents');

test.each([
  ['the document directory moves', moveDocumentDirectory],
  ['the system purges the cache', purgeCache],
])('displays a photo after %s', async (_, changeStorage) => {
  const { services } = await restartAfterStorageChange(changeStorage);

  expect(readDisplayedFile(services)).not.toBeNull();
});

test.each([
  ['the document directory moves', moveDocumentDirectory],
  ['a restore without photo files', removePhotoFiles],
])('deletes a photo with its asset after %s', async (_, changeStorage) => {
  const { user, services } = await restartAfterStorageChange(changeStorage);

  await deleteOpenAsset(user);

  expect(readTable(services.database, 'Photo')).toEqual([]);
  expect(services.fileSystem.listPaths()).toEqual([]);
});

test('edits a photo whose file is missing', async () => {
  const { user } = await restartAfterStorageChange(removePhotoFiles);
  await pressButton(user, 'View photos');
  await pressButton(user, 'Edit photo');
  fillFields({ Caption: 'On the old phone' });

  await pressButton(user, 'Save photo');

  expect(screen.getByText('On the old phone')).toBeOnTheScreen();
});

test('removes a copied file at the launch after a kill before its row is inserted', async () => {
  const { user, services } = await renderAssetDetail({
    photos: buildPhotos(1),
  });
  await takePhoto(user);
  // Unmounting runs the sheet's cleanup, which a killed process never does.
  suspendNextCall(services.fileSystem, 'deletePath');

  await restartApp(services);

  expect(listPhotoFiles(services)).toEqual(['/documents/photos/photo-1.jpg']);
  expect(readTable(services.database, 'Photo')).toHaveLength(1);
});

test.each([
  ['is killed', suspendNextCall],
  ['fails', rejectNextCall],
])(
  "removes a deleted asset's file at the next launch when its deletion %s",
  async (_, injectFault) => {
    const { user, services } = await renderAssetDetail({
      photos: buildPhotos(2),
    });
    injectFault(services.fileSystem, 'deletePath');
    await deleteOpenAsset(user);
    expect(listPhotoFiles(services)).toHaveLength(1);

    await restartApp(services);

    expect(listPhotoFiles(services)).toEqual([]);
  },
);

test.each([
  ['missing', null],
  ['unreadable', new Uint8Array(4096).fill(7)],
])(
  'deletes no photo file when the database is %s',
  async (_, databaseBytes) => {
    const { services } = await renderAssetDetail({ photos: buildPhotos(2) });
    screen.unmount();
    services.database.importBytes(databaseBytes);

    await launchApp(services);

    expect(screen.getByText("Couldn't open your records")).toBeOnTheScreen();
    expect(listPhotoFiles(services)).toHaveLength(2);
  },
);
