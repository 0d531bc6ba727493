import { ASSET_STATUS_LABELS, FIGURES_LABEL } from '../../domain/labels';
import { formatCentsWithDecimals, formatInteger } from '../../domain/money';
import { formatCount, joinDetails } from '../../domain/text';
import { EMPTY_BLOCK, joinBlocks } from '../layout/blocks';
import { buildSectionHeadingBlock } from '../layout/headings';
import {
  buildRowBlock,
  buildTableBlock,
  buildTotalRowBlock,
  renderNumericCells,
} from '../layout/table';
import {
  describeUnknownCosts,
  formatCostTotal,
  getAmountSizeClass,
} from './costTotals';

const FIGURES_HEIGHT = 120;
const STATUS_COLUMNS = [
  { label: 'Status' },
  { label: 'Assets', width: 100, isNumeric: true },
  { label: 'Original cost', width: 200, isNumeric: true },
];
const INDEX_COLUMNS = [
  { label: 'Exhibit', width: 64 },
  { label: 'Contents' },
  { label: 'Page', width: 100, isNumeric: true },
];

export const SUMMARY_CSS = `
.figures { height: ${FIGURES_HEIGHT}px; padding-top: 20px; }
.figures table { border: 2px solid #000; }
.figure { padding: 12px 0 10px 14px; }
.figure + .figure { border-left: 1px solid #888; }
.amount { font-size: 22px; line-height: 30px; font-weight: bold; }
.compact .amount { font-size: 17px; }
.figuresLabel { padding: 5px 14px; border-top: 1px solid #888; }
`;

function renderFigure(label, amount) {
  return `<td class="figure"><p>${label}</p><div class="amount">${amount}</div></td>`;
}

export function buildFiguresBlock(notice, assets) {
  const figures = [
    Number.isInteger(notice.marketValueCents) &&
      renderFigure(
        'Market value on the notice',
        formatCentsWithDecimals(notice.marketValueCents),
      ),
    renderFigure(
      'Assessed value on the notice',
      formatCentsWithDecimals(notice.assessedValueCents),
    ),
    renderFigure(
      `Owner's cost total, ${formatCount(assets.length, 'asset')}`,
      formatCostTotal(assets),
    ),
  ].filter(Boolean);
  const label = joinDetails(FIGURES_LABEL, describeUnknownCosts(assets));
  return {
    html: `<div class="figures ${getAmountSizeClass(assets)}"><table>
<tr>${figures.join('')}</tr>
<tr><td class="figuresLabel" colspan="${figures.length}">${label}</td></tr>
</table></div>`,
    height: FIGURES_HEIGHT,
  };
}

function renderStatusCells(label, assets) {
  const cost = assets.length > 0 ? formatCostTotal(assets) : '–';
  return `<td>${label}</td>${renderNumericCells([formatInteger(assets.length), cost])}`;
}

export function buildStatusBlock(assets) {
  if (assets.length === 0) {
    return EMPTY_BLOCK;
  }
  const rows = Object.entries(ASSET_STATUS_LABELS).map(([status, label]) => {
    const statusAssets = assets.filter(asset => asset.status === status);
    return buildRowBlock(renderStatusCells(label, statusAssets));
  });
  const totalRow = buildTotalRowBlock(renderStatusCells('Total', assets));
  return joinBlocks([
    buildSectionHeadingBlock('Assets by status'),
    buildTableBlock(STATUS_COLUMNS, [...rows, totalRow]),
  ]);
}

export function buildIndexBlock(exhibits, coverPageCount) {
  if (exhibits.length === 0) {
    return EMPTY_BLOCK;
  }
  let lastPageNumber = coverPageCount;
  const rows = exhibits.map(({ title, itemCount, pages }, index) => {
    const firstPageNumber = lastPageNumber + 1;
    lastPageNumber += pages.length;
    const pageRange =
      pages.length > 1
        ? `${firstPageNumber}–${lastPageNumber}`
        : firstPageNumber;
    const contents = itemCount
      ? `${title} (${formatInteger(itemCount)})`
      : title;
    return buildRowBlock(
      `<td><b>${index + 1}</b></td><td>${contents}</td>${renderNumericCells([pageRange])}`,
    );
  });
  return joinBlocks([
    buildSectionHeadingBlock('Exhibits'),
    buildTableBlock(INDEX_COLUMNS, rows),
  ]);
}
