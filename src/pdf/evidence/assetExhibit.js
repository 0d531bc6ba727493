import { formatMediumDate } from '../../domain/calendarDate';
import { ASSET_STATUS_LABELS, CATEGORY_LABELS } from '../../domain/labels';
import { formatInteger } from '../../domain/money';
import { formatCount, joinDetails } from '../../domain/text';
import { buildTextBlock } from '../layout/blocks';
import { buildTotalRowBlock, paginateTable } from '../layout/table';
import { TEXT_STYLES } from '../layout/textStyles';
import {
  describeUnknownCosts,
  formatCost,
  formatCostTotal,
} from './costTotals';

const COLUMNS = [
  { label: 'No.', width: 36 },
  { label: 'Asset', width: 312 },
  { label: 'Category', width: 74 },
  { label: 'Status', width: 116 },
  { label: 'Year', width: 32 },
  { label: 'Original cost', width: 110, isNumeric: true },
];
const ROW_PADDING_AND_BORDER_HEIGHT = 5;

export const ASSET_CSS = `
.assets td { padding: 2px 0; }
.assets td:nth-child(2) { padding-right: 12px; }
.assets .disposed_ghost, .assets .misclassified { font-weight: bold; }
.assets .disposed_ghost p { white-space: nowrap; }
.assetDetail { color: #444; font-weight: normal; }
`;

function describeAsset({ quantity, tag, location }) {
  return joinDetails(
    quantity > 1 && `Quantity ${formatInteger(quantity)}`,
    tag && `Tag ${tag}`,
    location,
  );
}

function buildAssetRowBlock(asset, index) {
  const name = buildTextBlock(asset.name, 'assetName');
  const detail = buildTextBlock(describeAsset(asset), 'assetDetail');
  const disposal = buildTextBlock(
    asset.disposalDate && `Disposed ${formatMediumDate(asset.disposalDate)}`,
    'assetDetail',
  );
  const nameCellHeight = name.height + detail.height;
  const statusCellHeight = TEXT_STYLES.assetName.lineHeight + disposal.height;
  return {
    html: `<tr>
<td>${index + 1}</td>
<td>${name.html}${detail.html}</td>
<td>${CATEGORY_LABELS[asset.category]}</td>
<td class="${asset.status}">${ASSET_STATUS_LABELS[asset.status]}${disposal.html}</td>
<td>${asset.acquisitionYear ?? '–'}</td>
<td class="numeric">${formatCost(asset.originalCostCents)}</td>
</tr>`,
    height:
      Math.max(nameCellHeight, statusCellHeight) +
      ROW_PADDING_AND_BORDER_HEIGHT,
  };
}

function renderTotalCells(assets) {
  return `<td></td>
<td colspan="2">Cost total, ${formatCount(assets.length, 'asset')}</td>
<td colspan="3" class="numeric">${formatCostTotal(assets)}</td>`;
}

export function buildAssetExhibit(assets, pageHeight) {
  if (assets.length === 0) {
    return null;
  }
  const table = {
    columns: COLUMNS,
    rows: assets.map(buildAssetRowBlock),
    totalRow: buildTotalRowBlock(renderTotalCells(assets)),
    className: 'assets',
  };
  return {
    title: 'Asset list',
    subtitle: joinDetails(
      'Year is the year acquired, and cost is the total for the row',
      describeUnknownCosts(assets),
    ),
    itemCount: assets.length,
    pages: paginateTable(table, pageHeight),
  };
}
