import { ASSET_CSS, buildAssetExhibit } from './evidence/assetExhibit';
import { buildCitationsByAssetId, numberPhotos } from './evidence/citations';
import { buildCostExhibit, COST_CSS } from './evidence/costExhibit';
import { buildDisputeExhibit } from './evidence/disputeExhibit';
import { buildNotesExhibit } from './evidence/notesExhibit';
import { buildPhotoExhibit, PHOTO_CSS } from './evidence/photoExhibit';
import {
  buildFiguresBlock,
  buildIndexBlock,
  buildStatusBlock,
  SUMMARY_CSS,
} from './evidence/summaryBlocks';
import { paginateBlocks } from './layout/blocks';
import { buildDocument, getContentHeight } from './layout/document';
import { PAGE_HEADING_HEIGHT, renderPageHeading } from './layout/headings';
import { buildNoticeHeaderBlock } from './layout/noticeHeader';

const TITLE = 'Assessment appeal evidence';

function buildCoverPages(summaryBlocks, exhibits, contentHeight) {
  const paginateCover = coverPageCount =>
    paginateBlocks(
      [...summaryBlocks, buildIndexBlock(exhibits, coverPageCount)],
      contentHeight,
    );
  // The first pass counts the cover's pages: the longest profiles move the
  // index to page 2, which shifts every page number in it.
  const coverPageCount = paginateCover(1).length;
  return paginateCover(coverPageCount).map(html => ({ html }));
}

function buildExhibitPages({ title, subtitle, pages }, exhibitIndex) {
  const label = `Exhibit ${exhibitIndex + 1}`;
  return pages.map((pageHtml, pageIndex) => {
    const headingHtml = renderPageHeading({
      title,
      subtitle: pageIndex === 0 ? subtitle : 'Continued',
      stamp: label,
    });
    return { html: headingHtml + pageHtml, label };
  });
}

/**
 * Returns { html, pageCount }. assets and flags print in the order given. A
 * photo's dataUri is null when its file is missing. today is YYYY-MM-DD.
 */
export function buildEvidenceHtml({
  notice,
  assets,
  flags,
  photos,
  settings,
  today,
  includeNotes = false,
}) {
  const contentHeight = getContentHeight(notice, settings);
  const exhibitHeight = contentHeight - PAGE_HEADING_HEIGHT;
  const numberedPhotos = numberPhotos(photos, assets);
  const citationsByAssetId = buildCitationsByAssetId(assets, numberedPhotos);

  // An exhibit is { title, subtitle, itemCount, pages }, or null when empty.
  const exhibits = [
    buildDisputeExhibit(flags, citationsByAssetId, exhibitHeight),
    buildAssetExhibit(assets, exhibitHeight),
    buildCostExhibit(assets, exhibitHeight),
    buildPhotoExhibit(numberedPhotos, exhibitHeight),
    includeNotes ? buildNotesExhibit(notice, assets, exhibitHeight) : null,
  ].filter(Boolean);
  const summaryBlocks = [
    buildNoticeHeaderBlock({ title: TITLE, notice, settings, today }),
    buildFiguresBlock(notice, assets),
    buildStatusBlock(assets),
  ];

  return buildDocument({
    title: TITLE,
    css: SUMMARY_CSS + ASSET_CSS + COST_CSS + PHOTO_CSS,
    pages: [
      ...buildCoverPages(summaryBlocks, exhibits, contentHeight),
      ...exhibits.flatMap(buildExhibitPages),
    ],
    notice,
    settings,
  });
}
