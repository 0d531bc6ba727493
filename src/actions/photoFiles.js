import {
  clearPendingFileDeletions,
  filterPendingFileDeletions,
  queueFileDeletions,
} from '../database/pendingFileDeletions';
import {
  PHOTO_DIRECTORY,
  buildPhotoPath,
  resolvePhotoPath,
} from '../domain/photos';
import { createId } from '../utils/createId';

/**
 * Deletes those of filePaths that are recorded in PendingFileDeletion, so the
 * file of a saved photo is never deleted. It never rejects.
 */
export async function deletePendingFiles({ database, fileSystem }, filePaths) {
  if (filePaths.length === 0) {
    return;
  }
  try {
    const pendingPaths = filterPendingFileDeletions(database, filePaths);
    const results = await Promise.allSettled(
      pendingPaths.map(async filePath =>
        fileSystem.deletePath(
          resolvePhotoPath(fileSystem.documentDirectory, filePath),
        ),
      ),
    );
    clearPendingFileDeletions(
      database,
      pendingPaths.filter((_, index) => results[index].status === 'fulfilled'),
    );
  } catch {
    // The paths stay recorded, and the next launch deletes them.
  }
}

/**
 * Copies sourcePath into app storage and returns { id, filePath }. The copy is
 * pending deletion until its Photo row is inserted.
 */
export async function copyPhotoFile(services, sourcePath) {
  const { database, fileSystem } = services;
  const id = createId();
  const filePath = buildPhotoPath(id);
  const destinationPath = resolvePhotoPath(
    fileSystem.documentDirectory,
    filePath,
  );
  queueFileDeletions(database, [filePath]);
  try {
    await fileSystem.copyFile(sourcePath, destinationPath);
    if (!(await fileSystem.getFileSize(destinationPath))) {
      throw new Error(`The copy at "${filePath}" is empty or missing`);
    }
  } catch (error) {
    await deletePendingFiles(services, [filePath]);
    throw error;
  }
  return { id, filePath };
}

export async function deleteAllPhotoFiles({ fileSystem, imagePicker }) {
  await fileSystem.deletePath(
    `${fileSystem.documentDirectory}/${PHOTO_DIRECTORY}`,
  );
  await imagePicker.deleteTemporaryFiles();
}
