import {
  MAX_PDF_PHOTO_BYTES,
  buildImageDataUri,
  buildPhotoPath,
  formatMegabytes,
  getDefaultPhotoPurpose,
  resolvePhotoPath,
  sumPhotoBytes,
} from '../../src/domain/photos';

test('resolves a photo path against the given document directory', () => {
  expect(resolvePhotoPath('/documents', buildPhotoPath('0a1b-2c'))).toBe(
    '/documents/photos/0a1b-2c.jpg',
  );
});

test.each([
  '',
  null,
  'photos',
  'photos/',
  'photos/..',
  'photos/../records.db',
  'records.db',
  '/documents/photos/a.jpg',
])('rejects the filePath %p', filePath => {
  expect(() => resolvePhotoPath('/documents', filePath)).toThrow(
    'filePath must match',
  );
});

test.each([
  ['image/png', 'iVBORw0KGgoAAAANSUhEUg=='],
  ['image/jpeg', '/9j/4AAQSkZJRg=='],
])('detects %s from the leading bytes', (mimeType, base64) => {
  expect(buildImageDataUri(base64)).toBe(`data:${mimeType};base64,${base64}`);
});

test.each([
  ['disposed_ghost', 'disposal'],
  ['in_use', 'depreciation'],
  ['misclassified', 'depreciation'],
])('defaults the purpose for status %s to %s', (status, expectedPurpose) => {
  expect(getDefaultPhotoPurpose(status)).toBe(expectedPurpose);
});

test('counts a missing file as zero bytes', () => {
  const photos = [{ byteCount: 300 }, { byteCount: null }, { byteCount: 50 }];

  expect(sumPhotoBytes(photos)).toBe(350);
});

test.each([
  [0, '0 MB'],
  [1, '0.1 MB'],
  [2300000, '2.3 MB'],
  [MAX_PDF_PHOTO_BYTES, '20 MB'],
  [MAX_PDF_PHOTO_BYTES + 1, '20.1 MB'],
])('formats %i bytes as "%s"', (byteCount, expectedText) => {
  expect(formatMegabytes(byteCount)).toBe(expectedText);
});
