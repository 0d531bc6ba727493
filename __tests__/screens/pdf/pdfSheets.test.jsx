import { screen } from '@testing-library/react-native';
import { getLastPdfText } from '../../support/deviceState';
import { renderNoticeDetail } from '../../support/deviceSteps';
import { buildNotice } from '../../support/records';
import { advanceTime, restartApp } from '../../support/renderApp';
import { rejectNextCall, suspendNextCall } from '../../support/serviceFaults';
import { fillFields, pressButton } from '../../support/userSteps';

const RENDER_TIMEOUT_MS = 45000;

async function renderSheet(label = 'Checklist PDF') {
  const app = await renderNoticeDetail({
    notices: [buildNotice({ accountNumber: 'P/48213' })],
  });
  await pressButton(app.user, label);
  return app;
}

describe.each([
  ['Generate evidence PDF', 'Appeal-evidence-2027-P-48213.pdf'],
  ['Checklist PDF', 'Appeal-checklist-2027-P-48213.pdf'],
])('%s', (label, fileName) => {
  test('says that sharing does not file an appeal', async () => {
    await renderSheet(label);

    expect(
      screen.getByText('Sharing this PDF does not file an appeal.'),
    ).toBeOnTheScreen();
  });

  test('shares a file with a readable name', async () => {
    const { user, services } = await renderSheet(label);

    await pressButton(user, 'Create PDF');

    const expectedPaths = [`/cache/exports/${fileName}`];
    expect(services.shareSheet.listSharedPaths()).toEqual(expectedPaths);
    expect(services.fileSystem.listPaths()).toEqual(expectedPaths);
  });

  test('prints business details that are added from the sheet', async () => {
    const { user, services } = await renderSheet(label);
    await pressButton(user, 'Add your business details');
    fillFields({
      'Business name': 'Corner Bakery',
      Address: '12 Mill Road',
      Phone: '512-555-0100',
    });
    await pressButton(user, 'Save details');
    expect(
      screen.queryByText('Add your business details'),
    ).not.toBeOnTheScreen();

    await pressButton(user, 'Create PDF');

    expect(getLastPdfText(services)).toMatch(
      /Corner Bakery.*12 Mill Road.*512-555-0100/s,
    );
  });

  test('shares the PDF and closes on Retry after a converter failure', async () => {
    const { user, services } = await renderSheet(label);
    rejectNextCall(services.pdfRenderer, 'renderPdf');
    await pressButton(user, 'Create PDF');

    await pressButton(user, 'Retry');

    expect(services.shareSheet.listSharedPaths()).toHaveLength(1);
    expect(
      screen.getByRole('heading', { name: '2027 notice' }),
    ).toBeOnTheScreen();
  });
});

describe('with a slow converter', () => {
  async function startSlowPdf() {
    const { user, services } = await renderSheet();
    const finishRendering = suspendNextCall(services.pdfRenderer, 'renderPdf');
    await pressButton(user, 'Create PDF');
    return { services, finishRendering };
  }

  test('shows progress', async () => {
    await startSlowPdf();

    expect(screen.getByRole('button', { name: 'Creating PDF…' })).toBeBusy();
  });

  test('offers Retry after the timeout', async () => {
    await startSlowPdf();

    await advanceTime(RENDER_TIMEOUT_MS);

    expect(screen.getByText(/took too long/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled();
  });

  test('neither shares nor keeps a PDF that finishes after the timeout', async () => {
    const { services, finishRendering } = await startSlowPdf();
    await advanceTime(RENDER_TIMEOUT_MS);

    finishRendering();
    await advanceTime();

    expect(services.shareSheet.listSharedPaths()).toEqual([]);
    expect(services.fileSystem.listPaths()).toEqual([]);
  });
});

test('reports a full disk and leaves no partial PDF', async () => {
  const { user, services } = await renderSheet();
  rejectNextCall(services.fileSystem, 'moveFile');

  await pressButton(user, 'Create PDF');

  expect(screen.getByText(/Couldn't create the PDF/)).toBeOnTheScreen();
  expect(services.fileSystem.listPaths()).toEqual([]);
});

test('does not share an earlier PDF when the converter writes no file', async () => {
  const { user, services } = await renderSheet();
  await pressButton(user, 'Create PDF');
  await pressButton(user, 'Checklist PDF');
  jest
    .spyOn(services.pdfRenderer, 'renderPdf')
    .mockResolvedValue('/cache/unwritten.pdf');

  await pressButton(user, 'Create PDF');

  expect(screen.getByText(/Couldn't create the PDF/)).toBeOnTheScreen();
  expect(services.shareSheet.listSharedPaths()).toHaveLength(1);
});

test('offers Retry when the share sheet fails to open', async () => {
  const { user, services } = await renderSheet();
  rejectNextCall(services.shareSheet, 'sharePdf');

  await pressButton(user, 'Create PDF');

  expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled();
});

test('deletes a shared PDF at the next launch', async () => {
  const { user, services } = await renderSheet();
  await pressButton(user, 'Create PDF');

  await restartApp(services);

  expect(services.fileSystem.listPaths()).toEqual([]);
});
