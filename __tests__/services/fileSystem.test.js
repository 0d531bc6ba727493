import * as ReactNativeFs from '@dr.pogodin/react-native-fs';
import { fileSystem } from '../../src/services/fileSystem';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  copyFile: jest.fn(),
  exists: jest.fn(),
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  readFile: jest.fn(),
  stat: jest.fn(),
  unlink: jest.fn(),
}));

const SOURCE_PATH = '/tmp/picked.jpg';
const PHOTO_PATH = '/documents/photos/1.jpg';
let existingPaths;

beforeEach(() => {
  jest.resetAllMocks();
  existingPaths = new Set();
  ReactNativeFs.exists.mockImplementation(async path =>
    existingPaths.has(path),
  );
  ReactNativeFs.mkdir.mockImplementation(async path => existingPaths.add(path));
  ReactNativeFs.unlink.mockImplementation(async path =>
    existingPaths.delete(path),
  );
});

describe.each(['copyFile', 'moveFile'])('%s', methodName => {
  async function listPathsAtTransfer() {
    let paths;
    ReactNativeFs[methodName].mockImplementation(async () => {
      paths = [...existingPaths];
    });
    await fileSystem[methodName](SOURCE_PATH, PHOTO_PATH);
    return paths;
  }

  test('transfers the source to the destination', async () => {
    await fileSystem[methodName](SOURCE_PATH, PHOTO_PATH);

    expect(ReactNativeFs[methodName]).toHaveBeenCalledWith(
      SOURCE_PATH,
      PHOTO_PATH,
    );
  });

  test('creates the parent directory first', async () => {
    expect(await listPathsAtTransfer()).toContain('/documents/photos');
  });

  test('deletes an existing destination first', async () => {
    existingPaths.add(PHOTO_PATH);

    expect(await listPathsAtTransfer()).not.toContain(PHOTO_PATH);
  });
});

describe('deletePath', () => {
  test('deletes an existing path', async () => {
    existingPaths.add(PHOTO_PATH);

    await fileSystem.deletePath(PHOTO_PATH);

    expect(existingPaths).not.toContain(PHOTO_PATH);
  });

  test('resolves for a missing path', async () => {
    ReactNativeFs.unlink.mockRejectedValue(new Error('ENOENT'));

    await expect(fileSystem.deletePath(PHOTO_PATH)).resolves.toBeUndefined();
  });

  test('rejects when unlink resolves but the path remains', async () => {
    existingPaths.add(PHOTO_PATH);
    ReactNativeFs.unlink.mockResolvedValue();

    await expect(fileSystem.deletePath(PHOTO_PATH)).rejects.toThrow(
      'still exists',
    );
  });
});

describe('getFileSize', () => {
  test('returns the byte count', async () => {
    existingPaths.add(PHOTO_PATH);
    ReactNativeFs.stat.mockResolvedValue({ size: 2048 });

    expect(await fileSystem.getFileSize(PHOTO_PATH)).toBe(2048);
  });

  test('returns null for a missing file', async () => {
    expect(await fileSystem.getFileSize(PHOTO_PATH)).toBeNull();
  });
});

test('readFileAsBase64 requests the base64 encoding', async () => {
  await fileSystem.readFileAsBase64(PHOTO_PATH);

  expect(ReactNativeFs.readFile).toHaveBeenCalledWith(PHOTO_PATH, 'base64');
});

test('getFileUri returns a percent-encoded file URI', () => {
  expect(fileSystem.getFileUri('/App Data/1.jpg')).toBe(
    'file:///App%20Data/1.jpg',
  );
});
