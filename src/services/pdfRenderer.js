import { generatePDF } from 'react-native-html-to-pdf';
import { deleteTemporaryFiles } from './deleteTemporaryFiles';

const LETTER_SIZE_IN_POINTS = { width: 612, height: 792 };
// Android appends random digits to fileName.
const TEMPORARY_FILE_PATTERN = /^document-\d+\.pdf$/;

/** Resolves to the absolute path of a temporary PDF. */
async function renderPdf(html) {
  const { filePath } = await generatePDF({
    html,
    // iOS ignores a failed write, so a reused name could return an earlier PDF.
    fileName: `document-${Date.now()}`,
    ...LETTER_SIZE_IN_POINTS,
    padding: 0,
    // eslint-disable-next-line no-restricted-syntax -- Paper is not themed.
    bgColor: '#FFFFFF',
    // No shouldPrintBackgrounds: iOS applies it to WKWebView off the main thread.
  });
  return filePath;
}

export const pdfRenderer = {
  renderPdf,
  deleteTemporaryFiles: () => deleteTemporaryFiles(TEMPORARY_FILE_PATTERN),
};
