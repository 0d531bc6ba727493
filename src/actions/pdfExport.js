import { listNoticeAssets } from '../database/assets';
import { listFlags } from '../database/flags';
import { getNotice } from '../database/notices';
import { buildPdfFileName } from '../domain/pdfFileName';
import {
  MAX_PDF_PHOTO_BYTES,
  buildImageDataUri,
  resolvePhotoPath,
  sumPhotoBytes,
} from '../domain/photos';
import { buildChecklistHtml } from '../pdf/checklistHtml';
import { buildEvidenceHtml } from '../pdf/evidenceHtml';
import { assertFeatureAvailable } from './featureAccess';
import { waitUntilUnlocked } from './lock';
import { writePdfFile } from './pdfFiles';

/** Adds byteCount to each photo; it is null when the file is missing. */
export function measurePhotos({ services: { fileSystem } }, photos) {
  return Promise.all(
    photos.map(async photo => {
      const path = resolvePhotoPath(
        fileSystem.documentDirectory,
        photo.filePath,
      );
      return { ...photo, byteCount: await fileSystem.getFileSize(path) };
    }),
  );
}

async function embedPhoto(fileSystem, photo) {
  if (!photo.byteCount) {
    return { ...photo, dataUri: null };
  }
  const path = resolvePhotoPath(fileSystem.documentDirectory, photo.filePath);
  return {
    ...photo,
    dataUri: buildImageDataUri(await fileSystem.readFileAsBase64(path)),
  };
}

async function shareHtmlAsPdf(context, html, fileName) {
  const path = await writePdfFile(context.services, html, fileName);
  // The share sheet is a system window that the lock cannot cover.
  await waitUntilUnlocked(context);
  await context.services.shareSheet.sharePdf(path);
}

/** photos are the results of measurePhotos that the user chose to include. */
export async function exportEvidencePdf(
  context,
  noticeId,
  { photos, includeNotes },
) {
  assertFeatureAvailable(context, 'evidencePdf');
  const byteCount = sumPhotoBytes(photos);
  if (byteCount > MAX_PDF_PHOTO_BYTES) {
    throw new Error(
      `photos must total at most ${MAX_PDF_PHOTO_BYTES} bytes, received ${byteCount}`,
    );
  }
  const { database, fileSystem } = context.services;
  const embeddedPhotos = await Promise.all(
    photos.map(photo => embedPhoto(fileSystem, photo)),
  );
  const { settings, today } = context.store.getState();
  const notice = getNotice(database, noticeId);
  const { html } = buildEvidenceHtml({
    notice,
    assets: listNoticeAssets(database, noticeId),
    flags: listFlags(database, { noticeId }),
    photos: embeddedPhotos,
    settings,
    today,
    includeNotes,
  });
  await shareHtmlAsPdf(context, html, buildPdfFileName('evidence', notice));
}

export async function exportChecklistPdf(context, noticeId) {
  assertFeatureAvailable(context, 'checklistPdf');
  const { settings, today } = context.store.getState();
  const notice = getNotice(context.services.database, noticeId);
  const { html } = buildChecklistHtml({ notice, settings, today });
  await shareHtmlAsPdf(context, html, buildPdfFileName('checklist', notice));
}
