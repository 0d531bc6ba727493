import * as ReactNativeFs from '@dr.pogodin/react-native-fs';

async function deletePath(path) {
  if (!(await ReactNativeFs.exists(path))) {
    return;
  }
  await ReactNativeFs.unlink(path);
  // On Android, unlink() resolves even when the deletion fails.
  if (await ReactNativeFs.exists(path)) {
    throw new Error(`path "${path}" still exists after unlink()`);
  }
}

/** iOS rejects a copy or a move to an existing destination. */
async function prepareDestination(destinationPath) {
  const separatorIndex = destinationPath.lastIndexOf('/');
  await ReactNativeFs.mkdir(destinationPath.slice(0, separatorIndex));
  await deletePath(destinationPath);
}

async function copyFile(sourcePath, destinationPath) {
  await prepareDestination(destinationPath);
  await ReactNativeFs.copyFile(sourcePath, destinationPath);
}

async function moveFile(sourcePath, destinationPath) {
  await prepareDestination(destinationPath);
  await ReactNativeFs.moveFile(sourcePath, destinationPath);
}

/** Resolves to a byte count, or to null when no file exists at path. */
async function getFileSize(path) {
  if (!(await ReactNativeFs.exists(path))) {
    return null;
  }
  const { size } = await ReactNativeFs.stat(path);
  return size;
}

export const fileSystem = {
  documentDirectory: ReactNativeFs.DocumentDirectoryPath,
  cacheDirectory: ReactNativeFs.CachesDirectoryPath,
  copyFile,
  moveFile,
  deletePath,
  getFileSize,
  readFileAsBase64: path => ReactNativeFs.readFile(path, 'base64'),
  getFileUri: path => `file://${encodeURI(path)}`,
};
