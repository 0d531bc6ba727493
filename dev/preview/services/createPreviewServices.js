import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import { buildImageDataUri } from '../../../src/domain/photos';
import { createFakeServices } from '../../createFakeServices';
import { createFakeImagePicker } from '../../fakeImagePicker';
import { createFakePdfRenderer } from '../../fakePdfRenderer';
import { renderSamplePhoto } from '../renderImage';
import { downloadPdf, fetchPdf, readImageFile } from './browserFiles';
import PreviewDatePicker from './PreviewDatePicker';

/** The shared stand-ins, with real images, PDFs and downloads from the browser. */
export async function createPreviewServices() {
  const SQL = await initSqlJs({ locateFile: () => wasmUrl });
  const services = createFakeServices({ SQL });
  const fileSystem = {
    ...services.fileSystem,
    // A missing file gives an empty image, whose load fails as on a phone.
    getFileUri: path => buildImageDataUri(fileSystem.readFile(path) ?? ''),
  };

  return {
    ...services,
    DatePicker: PreviewDatePicker,
    fileSystem,
    imagePicker: createFakeImagePicker({
      fileSystem,
      readImage: source =>
        source === 'camera' ? renderSamplePhoto() : readImageFile(),
    }),
    // SafeAreaProvider measures the page instead.
    initialSafeAreaMetrics: null,
    pdfRenderer: createFakePdfRenderer({ fileSystem, convertHtml: fetchPdf }),
    shareSheet: {
      ...services.shareSheet,
      async sharePdf(path) {
        await services.shareSheet.sharePdf(path);
        downloadPdf(
          path.split('/').pop(),
          await fileSystem.readFileAsBase64(path),
        );
      },
    },
  };
}
