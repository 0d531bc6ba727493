export const MAX_PHOTOS_PER_ASSET = 20;
export const MAX_PDF_PHOTO_BYTES = 20000000;

export const PHOTO_DIRECTORY = 'photos';

const PHOTO_PATH_PATTERN = /^photos\/[\w-]+\.\w+$/;

export function buildPhotoPath(photoId) {
  return `${PHOTO_DIRECTORY}/${photoId}.jpg`;
}

/**
 * Validates filePath first: deletion is recursive and the database is in
 * documentDirectory too, so an empty filePath would delete every record.
 */
export function resolvePhotoPath(documentDirectory, filePath) {
  if (!PHOTO_PATH_PATTERN.test(filePath)) {
    throw new Error(
      `filePath must match ${PHOTO_PATH_PATTERN}, received "${filePath}"`,
    );
  }
  return `${documentDirectory}/${filePath}`;
}

/** Reads the format from the leading bytes, because the picker keeps a PNG as a PNG. */
export function buildImageDataUri(base64) {
  const mimeType = base64.startsWith('iVBORw0KGg') ? 'image/png' : 'image/jpeg';
  return `data:${mimeType};base64,${base64}`;
}

export function getDefaultPhotoPurpose(assetStatus) {
  return assetStatus === 'disposed_ghost' ? 'disposal' : 'depreciation';
}

/** A photo whose file is missing has a null byteCount. */
export function sumPhotoBytes(photos) {
  return photos.reduce((total, photo) => total + (photo.byteCount ?? 0), 0);
}

/** Rounds up, so that a size above the limit never reads as equal to it. */
export function formatMegabytes(byteCount) {
  return `${Math.ceil(byteCount / 100000) / 10} MB`;
}
