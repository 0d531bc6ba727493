import { ignoreRejection } from '../utils/ignoreRejection';
import { rejectAfterTimeout } from '../utils/rejectAfterTimeout';

const RENDER_TIMEOUT_MS = 45000;

// On Android, react-native-share can share only from the cache directory.
function getExportDirectory(fileSystem) {
  return `${fileSystem.cacheDirectory}/exports`;
}

async function renderTemporaryPdf({ pdfRenderer, fileSystem }, html) {
  const rendering = pdfRenderer.renderPdf(html);
  try {
    return await rejectAfterTimeout(rendering, RENDER_TIMEOUT_MS);
  } catch (error) {
    // The converter cannot be cancelled, so it may write a file after the timeout.
    ignoreRejection(rendering.then(path => fileSystem.deletePath(path)));
    throw error;
  }
}

/** Returns the absolute path of the PDF. */
export async function writePdfFile(services, html, fileName) {
  const { fileSystem } = services;
  const temporaryPath = await renderTemporaryPdf(services, html);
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
export async function deleteExportedPdfs({ fileSystem, pdfRenderer }) {
  await fileSystem.deletePath(getExportDirectory(fileSystem));
  // An export that the process did not finish leaves its file here.
  await pdfRenderer.deleteTemporaryFiles();
}
