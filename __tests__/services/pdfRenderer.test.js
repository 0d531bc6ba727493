import { readDir } from '@dr.pogodin/react-native-fs';
import { generatePDF } from 'react-native-html-to-pdf';
import { fileSystem } from '../../src/services/fileSystem';
import { pdfRenderer } from '../../src/services/pdfRenderer';

jest.mock('@dr.pogodin/react-native-fs', () => ({ readDir: jest.fn() }));
jest.mock('react-native-html-to-pdf', () => ({
  generatePDF: jest.fn(async ({ fileName }) => ({
    filePath: `/tmp/${fileName}.pdf`,
  })),
}));

const HTML = '<p>Exhibit A</p>';

test('renders white US Letter pages with no padding', async () => {
  await pdfRenderer.renderPdf(HTML);

  expect(generatePDF).toHaveBeenLastCalledWith(
    expect.objectContaining({
      html: HTML,
      width: 612,
      height: 792,
      padding: 0,
      bgColor: '#FFFFFF',
    }),
  );
});

test('never returns the path of an earlier PDF', async () => {
  const firstPath = await pdfRenderer.renderPdf(HTML);
  jest.advanceTimersByTime(1);

  expect(await pdfRenderer.renderPdf(HTML)).not.toBe(firstPath);
});

test('rejects when the conversion fails', async () => {
  generatePDF.mockRejectedValueOnce(new Error('PDF_WRITE_FAILED'));

  await expect(pdfRenderer.renderPdf(HTML)).rejects.toThrow('PDF_WRITE_FAILED');
});

test("deletes only the converter's temporary files", async () => {
  readDir.mockResolvedValue(
    ['document-1799452800000.pdf', 'other.pdf'].map(name => ({
      name,
      path: `/tmp/${name}`,
    })),
  );
  const deletePath = jest.spyOn(fileSystem, 'deletePath').mockResolvedValue();

  await pdfRenderer.deleteTemporaryFiles();

  expect(deletePath.mock.calls).toEqual([['/tmp/document-1799452800000.pdf']]);
});
