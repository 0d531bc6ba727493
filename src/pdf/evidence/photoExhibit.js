import { formatLongDate } from '../../domain/calendarDate';
import { toCalendarDate } from '../../domain/deadline';
import { PHOTO_PURPOSE_LABELS } from '../../domain/labels';
import { buildTextBlock, joinBlocks, paginateBlocks } from '../layout/blocks';
import { escapeHtml } from '../layout/escapeHtml';

const PHOTOS_PER_ROW = 2;
const IMAGE_HEIGHT = 280;
const TITLE_AND_PADDING_HEIGHT = 44;

export const PHOTO_CSS = `
.photoRow::after { content: ''; display: block; clear: both; }
figure { float: left; width: 330px; padding-top: 16px; }
figure + figure { float: right; }
.frame { position: relative; height: ${IMAGE_HEIGHT + 2}px; border: 1px solid #888; }
.frame img { position: absolute; top: 0; right: 0; bottom: 0; left: 0; margin: auto; max-width: 328px; max-height: ${IMAGE_HEIGHT}px; }
.frame p { color: #444; line-height: ${IMAGE_HEIGHT}px; text-align: center; }
figcaption { padding-top: 8px; line-height: 18px; }
figcaption h3 { font-size: 13px; }
.photoDate { float: right; color: #444; font-size: 11px; }
`;

function buildFigureBlock(photo) {
  const imageHtml = photo.dataUri
    ? `<img alt="Photo ${photo.number}" src="${escapeHtml(photo.dataUri)}">`
    : '<p>Photo file is missing</p>';
  const dateAdded = formatLongDate(toCalendarDate(new Date(photo.takenAt)));
  const caption = joinBlocks([
    buildTextBlock(photo.assetCitation, 'photoCaption'),
    buildTextBlock(photo.caption, 'photoCaption'),
  ]);
  return {
    html: `<figure>
<div class="frame">${imageHtml}</div>
<figcaption>
<p class="photoDate">Added ${dateAdded}</p>
<h3>Photo ${photo.number} · ${PHOTO_PURPOSE_LABELS[photo.purpose]}</h3>
${caption.html}
</figcaption>
</figure>`,
    height: IMAGE_HEIGHT + TITLE_AND_PADDING_HEIGHT + caption.height,
  };
}

function buildPhotoRowBlock(photos) {
  const figures = photos.map(buildFigureBlock);
  return {
    html: `<div class="photoRow">${joinBlocks(figures).html}</div>`,
    height: Math.max(...figures.map(figure => figure.height)),
  };
}

export function buildPhotoExhibit(numberedPhotos, pageHeight) {
  if (numberedPhotos.length === 0) {
    return null;
  }
  const rows = [];
  for (let index = 0; index < numberedPhotos.length; index += PHOTOS_PER_ROW) {
    rows.push(
      buildPhotoRowBlock(numberedPhotos.slice(index, index + PHOTOS_PER_ROW)),
    );
  }
  return {
    title: 'Photos',
    subtitle:
      'Each date is the day that the owner added the photo to this record',
    itemCount: numberedPhotos.length,
    pages: paginateBlocks(rows, pageHeight),
  };
}
