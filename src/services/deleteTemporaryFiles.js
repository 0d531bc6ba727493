import { readDir, TemporaryDirectoryPath } from '@dr.pogodin/react-native-fs';
import { fileSystem } from './fileSystem';

/** Deletes the files in the system's temporary directory whose name matches namePattern. */
export async function deleteTemporaryFiles(namePattern) {
  const entries = await readDir(TemporaryDirectoryPath);
  await Promise.all(
    entries
      .filter(({ name }) => namePattern.test(name))
      .map(({ path }) => fileSystem.deletePath(path)),
  );
}
