import { createNotice } from '../../src/actions/notices';
import {
  exportChecklistPdf,
  exportEvidencePdf,
} from '../../src/actions/pdfExport';
import { addPhoto } from '../../src/actions/photos';
import { toNoticeFormValues } from '../../src/domain/schemas/notice';
import { UpgradeRequiredError } from '../../src/domain/tierLimits';
import { createStartedContext } from '../support/createTestServices';
import { buildPhotos } from '../support/deviceSteps';
import { buildAsset, buildNotice, buildPhoto } from '../support/records';

// The screens check these limits first. Each action must check its own again.

const notices = [buildNotice()];

test('refuses a second notice on the free tier', async () => {
  const context = await createStartedContext({ entitlement: 'free', notices });

  expect(() =>
    createNotice(context, toNoticeFormValues(buildNotice())),
  ).toThrow(UpgradeRequiredError);
});

test.each([
  ['evidence', exportEvidencePdf],
  ['checklist', exportChecklistPdf],
])('refuses the %s PDF on the free tier', async (_, exportPdf) => {
  const context = await createStartedContext({ entitlement: 'free', notices });

  await expect(exportPdf(context, 'notice-1', { photos: [] })).rejects.toThrow(
    UpgradeRequiredError,
  );
});

test('refuses an evidence PDF with more than 20 MB of photos', async () => {
  const context = await createStartedContext({ notices });
  const photos = [buildPhoto({ byteCount: 20000001 })];

  await expect(
    exportEvidencePdf(context, 'notice-1', { photos }),
  ).rejects.toThrow('at most 20000000 bytes');
});

test('refuses a 21st photo', async () => {
  const context = await createStartedContext({
    assets: [buildAsset()],
    photos: buildPhotos(20),
  });

  expect(() =>
    addPhoto(context, 'asset-1', buildPhoto({ id: 'photo-21' })),
  ).toThrow('photoCount must be at most 20');
});
