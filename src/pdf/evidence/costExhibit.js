import { CATEGORY_LABELS } from '../../domain/labels';
import { joinDetails } from '../../domain/text';
import { joinBlocks, paginateBlocks } from '../layout/blocks';
import {
  renderNumericCells,
  renderTable,
  TABLE_HEADER_HEIGHT,
  TABLE_ROW_HEIGHT,
  TOTAL_ROW_HEIGHT,
} from '../layout/table';
import {
  describeUnknownCosts,
  formatCostTotal,
  getAmountSizeClass,
  sumCostCents,
} from './costTotals';
import { groupItems } from './groupItems';

// Sorts after every acquisition year in descending order.
const UNKNOWN_YEAR = 0;

export const COST_CSS = `
.costs td { font-size: 11px; }
.costs td:last-child { font-weight: bold; }
.costs.compact td.numeric { font-size: 8px; }
`;

/** One cell for each category, then the total of assets. */
function renderCostCells(assets, categories) {
  const assetsByCategory = groupItems(assets, asset => asset.category);
  const categoryTotals = categories.map(category =>
    assetsByCategory.has(category)
      ? formatCostTotal(assetsByCategory.get(category))
      : '–',
  );
  return renderNumericCells([...categoryTotals, formatCostTotal(assets)]);
}

function buildRowBlocks(assets, categories) {
  const assetsByYear = groupItems(
    assets,
    asset => asset.acquisitionYear ?? UNKNOWN_YEAR,
  );
  const years = [...assetsByYear.keys()].sort((left, right) => right - left);
  const rows = years.map(year => {
    const label = year === UNKNOWN_YEAR ? 'No year' : year;
    const cellsHtml = renderCostCells(assetsByYear.get(year), categories);
    return {
      html: `<tr><td>${label}</td>${cellsHtml}</tr>`,
      height: TABLE_ROW_HEIGHT,
    };
  });
  const totalRow = {
    html: `<tr class="total"><td>Total</td>${renderCostCells(assets, categories)}</tr>`,
    height: TOTAL_ROW_HEIGHT,
  };
  const lastRows = joinBlocks([rows.pop(), totalRow]);
  return [...rows, lastRows];
}

export function buildCostExhibit(assets, pageHeight) {
  if (sumCostCents(assets) === null) {
    return null;
  }
  const categories = Object.keys(CATEGORY_LABELS).filter(category =>
    assets.some(asset => asset.category === category),
  );
  const columns = [
    { label: 'Year', width: 50 },
    ...categories.map(category => ({
      label: CATEGORY_LABELS[category],
      isNumeric: true,
    })),
    { label: 'Total', isNumeric: true },
  ];
  const className = `costs ${getAmountSizeClass(assets)}`;
  return {
    title: 'Cost by category and year acquired',
    subtitle: joinDetails(
      'Original cost of the listed assets, in all statuses',
      describeUnknownCosts(assets),
    ),
    pages: paginateBlocks(
      buildRowBlocks(assets, categories),
      pageHeight - TABLE_HEADER_HEIGHT,
    ).map(rowsHtml => renderTable(columns, rowsHtml, className)),
  };
}
