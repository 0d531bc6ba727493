/** The JFIF header of a JPEG, which is enough for format detection. */
export const JPEG_HEADER_BASE64 = '/9j/4AAQSkZJRgABAQAAAQABAAD/2Q==';

/** readImage(source) resolves to base64 content, or to null for a cancel. */
export function createFakeImagePicker({
  fileSystem,
  readImage = async () => JPEG_HEADER_BASE64,
}) {
  const temporaryDirectory = `${fileSystem.cacheDirectory}/picker`;
  let status = 'picked';
  let imageCount = 0;

  function saveImage(base64) {
    if (base64 === null) {
      return { status: 'cancelled' };
    }
    imageCount += 1;
    const path = `${temporaryDirectory}/${imageCount}.jpg`;
    fileSystem.writeFile(path, base64);
    return { status: 'picked', path };
  }

  return {
    async pickImage(source) {
      if (status !== 'picked') {
        return { status };
      }
      return readImage(source).then(saveImage, () => ({ status: 'failed' }));
    },

    deleteTemporaryFiles: () => fileSystem.deletePath(temporaryDirectory),

    // Controls
    getStatus: () => status,

    setStatus(nextStatus) {
      status = nextStatus;
    },
  };
}
