function getDecodedByteCount(base64) {
  const paddingIndex = base64.indexOf('=', base64.length - 2);
  const digitCount = paddingIndex === -1 ? base64.length : paddingIndex;
  return Math.floor((digitCount * 3) / 4);
}

/** A map from absolute path to base64 content. Directories are implicit. */
export function createFakeFileSystem() {
  const contentsByPath = new Map();

  function getContent(path) {
    if (!contentsByPath.has(path)) {
      throw new Error(`No file exists at path "${path}"`);
    }
    return contentsByPath.get(path);
  }

  function listPaths(directory = '') {
    return [...contentsByPath.keys()]
      .filter(path => path.startsWith(`${directory}/`))
      .sort();
  }

  return {
    documentDirectory: '/documents',
    cacheDirectory: '/cache',

    async copyFile(sourcePath, destinationPath) {
      contentsByPath.set(destinationPath, getContent(sourcePath));
    },

    async moveFile(sourcePath, destinationPath) {
      contentsByPath.set(destinationPath, getContent(sourcePath));
      contentsByPath.delete(sourcePath);
    },

    async deletePath(path) {
      const wasFile = contentsByPath.delete(path);
      if (!wasFile) {
        listPaths(path).forEach(filePath => contentsByPath.delete(filePath));
      }
    },

    getFileSize: async path =>
      contentsByPath.has(path) ? getDecodedByteCount(getContent(path)) : null,

    readFileAsBase64: async path => getContent(path),
    getFileUri: path => `file://${path}`,

    // Controls
    listPaths,
    readFile: path => contentsByPath.get(path) ?? null,

    writeFile(path, base64) {
      contentsByPath.set(path, base64);
    },
  };
}
