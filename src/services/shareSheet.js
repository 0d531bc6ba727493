import Share from 'react-native-share';
import { fileSystem } from './fileSystem';

/**
 * On Android, path must be inside the cache directory. No outcome is returned,
 * because Android reports many completed shares as cancelled.
 */
async function sharePdf(path) {
  await Share.open({
    url: fileSystem.getFileUri(path),
    type: 'application/pdf',
    failOnCancel: false,
  });
}

export const shareSheet = { sharePdf };
