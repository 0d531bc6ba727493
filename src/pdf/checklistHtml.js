import { formatCentsWithDecimals } from '../domain/money';
import { getStateReference } from '../domain/stateReferences';
import { OPENING_NOTE } from './checklist/checklistContent';
import {
  buildCalloutBlock,
  buildStateBlocks,
  buildTaxabilityBlock,
  COVER_CSS,
} from './checklist/coverBlocks';
import {
  buildDisputeTypePages,
  buildPhasePages,
  TICK_LIST_CSS,
} from './checklist/tickLists';
import { paginateBlocks } from './layout/blocks';
import { buildDocument, getContentHeight } from './layout/document';
import {
  buildFieldRowBlock,
  buildNoticeHeaderBlock,
} from './layout/noticeHeader';

const TITLE = 'Appeal-prep checklist';

function buildValueRowBlock({ assessedValueCents, marketValueCents }) {
  const marketValue = Number.isInteger(marketValueCents)
    ? formatCentsWithDecimals(marketValueCents)
    : null;
  return buildFieldRowBlock([
    [
      'Assessed value on the notice',
      formatCentsWithDecimals(assessedValueCents),
    ],
    ['Market value on the notice', marketValue],
  ]);
}

/** Returns { html, pageCount }. today is YYYY-MM-DD. */
export function buildChecklistHtml({ notice, settings, today }) {
  const stateReference = getStateReference(notice.stateCode);
  const contentHeight = getContentHeight(notice, settings);
  const coverBlocks = [
    buildNoticeHeaderBlock({ title: TITLE, notice, settings, today }),
    buildValueRowBlock(notice),
    buildTaxabilityBlock(stateReference),
    buildCalloutBlock('Before you start', OPENING_NOTE),
    ...buildStateBlocks(stateReference),
  ];
  const pages = [
    ...paginateBlocks(coverBlocks, contentHeight),
    ...buildPhasePages(contentHeight),
    ...buildDisputeTypePages(contentHeight),
  ];
  return buildDocument({
    title: TITLE,
    css: COVER_CSS + TICK_LIST_CSS,
    pages: pages.map(html => ({ html })),
    notice,
    settings,
  });
}
