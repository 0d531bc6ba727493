import { screen } from '@testing-library/react-native';
import { getLastPdfText } from '../../support/deviceState';
import {
  buildAsset,
  buildAssets,
  buildFlag,
  buildNotice,
  buildPhoto,
} from '../../support/records';
import { renderApp } from '../../support/renderApp';
import { pressButton, setSwitch } from '../../support/userSteps';

const RECORDS_WITH_NOTES = {
  notices: [buildNotice({ notes: 'Ask about the lease' })],
  assets: [buildAsset({ noticeId: 'notice-1', notes: 'Spindle is worn' })],
};

async function renderEvidenceSheet(records) {
  const app = await renderApp({ notices: [buildNotice()], ...records });
  await pressButton(app.user, 'Evidence PDF');
  return app;
}

test('leaves the notes out by default', async () => {
  const { user, services } = await renderEvidenceSheet(RECORDS_WITH_NOTES);

  await pressButton(user, 'Create PDF');

  expect(getLastPdfText(services)).not.toMatch(
    /Ask about the lease|Spindle is worn/,
  );
});

test('prints the notes when they are switched on', async () => {
  const { user, services } = await renderEvidenceSheet(RECORDS_WITH_NOTES);
  await setSwitch('Include notes', true);

  await pressButton(user, 'Create PDF');

  expect(getLastPdfText(services)).toContain('Ask about the lease');
  expect(getLastPdfText(services)).toContain('Spindle is worn');
});

test("prints no asset, flag or photo that is not the notice's own", async () => {
  const { user, services } = await renderEvidenceSheet({
    notices: [buildNotice(), buildNotice({ id: 'notice-2', status: 'closed' })],
    assets: [
      buildAsset({ name: 'Excluded asset', noticeId: 'notice-2' }),
      buildAsset({ id: 'asset-2', name: 'Excluded unlinked asset' }),
      buildAsset({ id: 'asset-3', name: 'Drill press', noticeId: 'notice-1' }),
    ],
    flags: [buildFlag({ noticeId: 'notice-2', description: 'Excluded flag' })],
    photos: [buildPhoto({ caption: 'Excluded photo' })],
  });

  await pressButton(user, 'Create PDF');

  expect(getLastPdfText(services)).toContain('Drill press');
  expect(getLastPdfText(services)).not.toContain('Excluded');
});

test('lists missing costs and years without blocking the PDF', async () => {
  await renderEvidenceSheet({
    assets: buildAssets(3, { noticeId: 'notice-1' }),
  });

  expect(screen.getByText(/3 assets have no cost/)).toBeOnTheScreen();
  expect(screen.getByText(/3 assets have no year acquired/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Create PDF' })).toBeEnabled();
});

test('says when the notice has no asset and no flag', async () => {
  await renderEvidenceSheet();

  expect(
    screen.getByText(/No asset is linked.*Nothing is flagged/s),
  ).toBeOnTheScreen();
});

test('does not count a cost of zero as missing', async () => {
  await renderEvidenceSheet({
    assets: [
      buildAsset({
        noticeId: 'notice-1',
        originalCostCents: 0,
        acquisitionYear: 2019,
      }),
    ],
    flags: [buildFlag()],
  });

  expect(
    screen.getByText('Every asset has a cost and a year acquired.'),
  ).toBeOnTheScreen();
});
