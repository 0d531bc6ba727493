const EMPTY_PDF_BASE64 = btoa('%PDF-1.4\n%%EOF\n');

/** convertHtml(html) resolves to the base64 content of the PDF. */
export function createFakePdfRenderer({
  fileSystem,
  convertHtml = async () => EMPTY_PDF_BASE64,
}) {
  const temporaryDirectory = `${fileSystem.cacheDirectory}/converter`;
  const htmlDocuments = [];

  return {
    async renderPdf(html) {
      htmlDocuments.push(html);
      const path = `${temporaryDirectory}/document-${htmlDocuments.length}.pdf`;
      fileSystem.writeFile(path, await convertHtml(html));
      return path;
    },

    deleteTemporaryFiles: () => fileSystem.deletePath(temporaryDirectory),

    // Controls
    listRenderedHtml: () => [...htmlDocuments],
  };
}
