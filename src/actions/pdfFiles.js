import { rejectAfterTimeout } from '../utils/rejectAfterTimeout';

const RENDER_TIMEOUT_MS = 45000;

// On Android, react-native-share can share only from the cache directory.
function getExportDirectory(fileSystem) {
  return `${fileSystem.cacheDirectory}/exports`;
}

/** Returns the absolute path of the PDF. */
export async function writePdfFile(
  { pdfRenderer, fileSystem },
  html,
  fileName,
) {
  const temporaryPath = await rejectAfterTimeout(
    pdfRenderer.renderPdf(html),
    RENDER_TIMEOUT_MS,
  );
  const exportPath = `${getExportDirectory(fileSystem)}/${fileName}`;
  try {
    // iOS resolves even when it could not write the file.
    if (!(await fileSystem.getFileSize(temporaryPath))) {
      throw new Error(`The PDF at "${temporaryPath}" is empty or missing`);
    }
    await fileSystem.moveFile(temporaryPath, exportPath);
  } catch (error) {
    await fileSystem.deletePath(temporaryPath);
    throw error;
  }
  return exportPath;
}

/** Runs at launch rather than after sharing, when the target may not have read the file yet. */
export function deleteExportedPdfs({ fileSystem }) {
  return fileSystem.deletePath(getExportDirectory(fileSystem));
}
