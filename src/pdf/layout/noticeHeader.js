import { formatLongDate } from '../../domain/calendarDate';
import { getStateReference } from '../../domain/stateReferences';
import { buildTextBlock, EMPTY_BLOCK, joinBlocks } from './blocks';

const MASTHEAD_HEIGHT = 76;
const OWNER_BLANK_HEIGHT = 30;
const GRID_GAP_HEIGHT = 14;
const FIELD_LABEL_AND_PADDING_HEIGHT = 26;

export const NOTICE_HEADER_CSS = `
.masthead { height: ${MASTHEAD_HEIGHT}px; }
.masthead h1 { padding-bottom: 5px; border-bottom: 3px solid #000; font-size: 32px; line-height: 40px; }
.preparedDate { float: right; color: #444; }
.ownerName, .fieldValue { font-weight: bold; }
.ownerContact { color: #444; }
.ownerBlank { height: ${OWNER_BLANK_HEIGHT}px; padding-top: 12px; border-bottom: 1px solid #000; color: #444; }
.gridGap { height: ${GRID_GAP_HEIGHT}px; border-bottom: 1px solid #888; }
.fields td { padding: 6px 8px; border: solid #888; border-width: 0 1px 1px 0; }
.fields td:first-child { border-left-width: 1px; }
.fieldLabel { color: #444; font-size: 10px; line-height: 13px; }
`;

/**
 * A grid row of [label, value] pairs, without those whose value is empty.
 * In a row of more than two, every value must fit one line.
 */
export function buildFieldRowBlock(fields) {
  const cells = fields
    .filter(([, value]) => value)
    .map(([label, value]) => ({
      label,
      ...buildTextBlock(value, 'fieldValue'),
    }));
  if (cells.length === 0) {
    return EMPTY_BLOCK;
  }
  const cellsHtml = cells
    .map(cell => `<td><p class="fieldLabel">${cell.label}</p>${cell.html}</td>`)
    .join('');
  return {
    html: `<table class="fields"><tr>${cellsHtml}</tr></table>`,
    height:
      FIELD_LABEL_AND_PADDING_HEIGHT +
      Math.max(...cells.map(cell => cell.height)),
  };
}

/** Boards ask for the owner's name, so an empty businessName prints a line to write on. */
function buildOwnerNameBlock(businessName) {
  return businessName
    ? buildTextBlock(businessName, 'ownerName')
    : { html: '<p class="ownerBlank">Owner</p>', height: OWNER_BLANK_HEIGHT };
}

function formatOptionalDate(calendarDate) {
  return calendarDate ? formatLongDate(calendarDate) : null;
}

/** The top of page 1 in both PDFs: the title, the owner and the notice's details. */
export function buildNoticeHeaderBlock({ title, notice, settings, today }) {
  const mastheadHtml = `<header class="masthead">
<p class="preparedDate">Prepared ${formatLongDate(today)}</p>
<p><b>Business personal property · Tax year ${notice.taxYear}</b></p>
<h1>${title}</h1>
</header>`;
  return joinBlocks([
    { html: mastheadHtml, height: MASTHEAD_HEIGHT },
    buildOwnerNameBlock(settings.businessName),
    buildTextBlock(settings.businessAddress, 'ownerContact'),
    buildTextBlock(settings.businessPhone, 'ownerContact'),
    { html: '<div class="gridGap"></div>', height: GRID_GAP_HEIGHT },
    buildFieldRowBlock([
      ['Field office', notice.fieldOffice],
      ['Account number', notice.accountNumber],
    ]),
    buildFieldRowBlock([
      ['State', getStateReference(notice.stateCode).name],
      ['Notice date', formatOptionalDate(notice.noticeDate)],
      ['Appeal deadline', formatLongDate(notice.appealDeadline)],
      ['Evidence due', formatOptionalDate(notice.evidenceDueDate)],
      ['Hearing date', formatOptionalDate(notice.hearingDate)],
    ]),
  ]);
}
