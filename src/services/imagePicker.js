import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import { deleteTemporaryFiles } from './deleteTemporaryFiles';

// Resizing needs both maximums. A quality below 1 drops the EXIF location.
const PICKER_OPTIONS = {
  mediaType: 'photo',
  maxWidth: 1600,
  maxHeight: 1600,
  quality: 0.7,
  selectionLimit: 1,
  includeExtra: false,
  saveToPhotos: false,
  assetRepresentationMode: 'compatible',
};

const STATUS_BY_ERROR_CODE = {
  camera_unavailable: 'unavailable',
  permission: 'denied',
};

/** The picker names each file with a UUID, after a prefix on Android. */
const TEMPORARY_FILE_PATTERN =
  /^(rn_image_picker_lib_temp_)?[0-9a-f-]{36}\.\w+$/i;

function parseResponse({ didCancel, errorCode, assets = [] }) {
  if (didCancel) {
    return { status: 'cancelled' };
  }
  // The picker ignores write errors and still returns an asset.
  const [asset] = assets;
  if (asset?.fileSize > 0 && asset.width > 0) {
    const path = decodeURIComponent(asset.uri.replace('file://', ''));
    return { status: 'picked', path };
  }
  return { status: STATUS_BY_ERROR_CODE[errorCode] ?? 'failed' };
}

async function pickCameraImage() {
  // On iOS the picker shows a black preview instead of reporting a denial.
  if (Platform.OS === 'ios') {
    const permission = await request(PERMISSIONS.IOS.CAMERA);
    if (permission === RESULTS.UNAVAILABLE) {
      return { status: 'unavailable' };
    }
    if (permission !== RESULTS.GRANTED) {
      return { status: 'denied' };
    }
  }
  return parseResponse(await launchCamera(PICKER_OPTIONS));
}

async function pickLibraryImage() {
  return parseResponse(await launchImageLibrary(PICKER_OPTIONS));
}

function pickImage(source) {
  return source === 'camera' ? pickCameraImage() : pickLibraryImage();
}

export const imagePicker = {
  pickImage,
  // Includes the full-size copy that Android makes of each library photo.
  deleteTemporaryFiles: () => deleteTemporaryFiles(TEMPORARY_FILE_PATTERN),
};
