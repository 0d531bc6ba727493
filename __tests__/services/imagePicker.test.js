import { readDir } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { request } from 'react-native-permissions';
import { fileSystem } from '../../src/services/fileSystem';
import { imagePicker } from '../../src/services/imagePicker';

jest.mock('@dr.pogodin/react-native-fs', () => ({ readDir: jest.fn() }));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

const ASSET = { uri: 'file:///App%20Data/1.jpg', fileSize: 2048, width: 1600 };
const PICKED_RESULT = { status: 'picked', path: '/App Data/1.jpg' };

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'ios');
  request.mockResolvedValue('granted');
  launchCamera.mockResolvedValue({ assets: [ASSET] });
  launchImageLibrary.mockResolvedValue({ assets: [ASSET] });
});

describe.each([
  ['camera', launchCamera],
  ['library', launchImageLibrary],
])('%s', (source, launchPicker) => {
  test('returns the decoded path', async () => {
    expect(await imagePicker.pickImage(source)).toEqual(PICKED_RESULT);
  });

  test('downscales and re-encodes the image', async () => {
    await imagePicker.pickImage(source);

    expect(launchPicker).toHaveBeenCalledWith(
      expect.objectContaining({
        maxWidth: 1600,
        maxHeight: 1600,
        quality: 0.7,
      }),
    );
  });
});

test.each([
  ['cancelled', { didCancel: true }],
  ['denied', { errorCode: 'permission' }],
  ['unavailable', { errorCode: 'camera_unavailable' }],
  ['failed', { errorCode: 'others' }],
  ['failed', { assets: [] }],
  ['failed', { assets: [{ ...ASSET, fileSize: 0 }] }],
  ['failed', { assets: [{ ...ASSET, width: 0 }] }],
])('reports %s for the response %j', async (status, response) => {
  launchCamera.mockResolvedValue(response);

  expect(await imagePicker.pickImage('camera')).toEqual({ status });
});

test.each([
  ['denied', 'blocked'],
  ['unavailable', 'unavailable'],
])('reports %s when the iOS camera is %s', async (status, permission) => {
  request.mockResolvedValue(permission);

  expect(await imagePicker.pickImage('camera')).toEqual({ status });
  expect(launchCamera).not.toHaveBeenCalled();
});

test.each([
  ['android', 'camera'],
  ['ios', 'library'],
])('requests no permission for the %s %s', async (platform, source) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await imagePicker.pickImage(source);

  expect(request).not.toHaveBeenCalled();
});

test('deletes only the temporary files that the picker wrote', async () => {
  const pickerNames = [
    '3F2504E0-4F89-41D3-9A0C-0305E82C3301.jpg',
    'rn_image_picker_lib_temp_3f2504e0-4f89-41d3-9a0c-0305e82c3301.png',
  ];
  const names = [...pickerNames, 'exports', 'document-1.pdf'];
  readDir.mockResolvedValue(
    names.map(name => ({ name, path: `/tmp/${name}` })),
  );
  const deletePath = jest.spyOn(fileSystem, 'deletePath').mockResolvedValue();

  await imagePicker.deleteTemporaryFiles();

  expect(deletePath.mock.calls).toEqual(
    pickerNames.map(name => [`/tmp/${name}`]),
  );
});
