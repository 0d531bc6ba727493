import { formatMediumDate } from '../../domain/calendarDate';
import { ASSET_STATUS_LABELS, CATEGORY_LABELS } from '../../domain/labels';
import { formatInteger } from '../../domain/money';
import { formatCount, joinDetails } from '../../domain/text';
import { buildTextBlock, joinBlocks, paginateBlocks } from '../layout/blocks';
import {
  renderTable,
  TABLE_HEADER_HEIGHT,
  TOTAL_ROW_HEIGHT,
} from '../layout/table';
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

function buildTotalRowBlock(assets) {
  return {
    html: `<tr class="total">
<td></td>
<td colspan="2">Cost total, ${formatCount(assets.length, 'asset')}</td>
<td colspan="3" class="numeric">${formatCostTotal(assets)}</td>
</tr>`,
    height: TOTAL_ROW_HEIGHT,
  };
}

export function buildAssetExhibit(assets, pageHeight) {
  if (assets.length === 0) {
    return null;
  }
  const rows = assets.map(buildAssetRowBlock);
  // Joined to the last row, the total is never alone on a page.
  const lastRows = joinBlocks([rows.pop(), buildTotalRowBlock(assets)]);
  return {
    title: 'Asset list',
    subtitle: joinDetails(
      'Year acquired and original cost, which is the total for its row',
      describeUnknownCosts(assets),
    ),
    itemCount: assets.length,
    pages: paginateBlocks(
      [...rows, lastRows],
      pageHeight - TABLE_HEADER_HEIGHT,
    ).map(rowsHtml => renderTable(COLUMNS, rowsHtml, 'assets')),
  };
}
