const EMPTY_PDF_BASE64 = btoa('%PDF-1.4\n%%EOF\n');

/** convertHtml(html) resolves to the base64 content of the PDF. */
export function createFakePdfRenderer({
  fileSystem,
  convertHtml = async () => EMPTY_PDF_BASE64,
}) {
  const htmlDocuments = [];

  return {
    async renderPdf(html) {
      htmlDocuments.push(html);
      const path = `${fileSystem.cacheDirectory}/document-${htmlDocuments.length}.pdf`;
      fileSystem.writeFile(path, await convertHtml(html));
      return path;
    },

    // Controls
    listRenderedHtml: () => [...htmlDocuments],
  };
}
