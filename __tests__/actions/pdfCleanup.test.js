import {
  createTestServices,
  startWithoutScreens,
} from '../support/createTestServices';

test('deletes at launch the PDF of an export that the process did not finish', async () => {
  const services = await createTestServices();
  await services.pdfRenderer.renderPdf('<p>Exhibit 1</p>');

  await startWithoutScreens(services);

  expect(services.fileSystem.listPaths()).toEqual([]);
});
