import { CATEGORY_LABELS } from '../../domain/labels';
import { joinDetails } from '../../domain/text';
import {
  buildRowBlock,
  buildTotalRowBlock,
  paginateTable,
  renderNumericCells,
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

function buildYearRowBlocks(assets, categories) {
  const assetsByYear = groupItems(
    assets,
    asset => asset.acquisitionYear ?? UNKNOWN_YEAR,
  );
  const years = [...assetsByYear.keys()].sort((left, right) => right - left);
  return years.map(year => {
    const label = year === UNKNOWN_YEAR ? 'No year' : year;
    const cellsHtml = renderCostCells(assetsByYear.get(year), categories);
    return buildRowBlock(`<td>${label}</td>${cellsHtml}`);
  });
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
  const table = {
    columns,
    rows: buildYearRowBlocks(assets, categories),
    totalRow: buildTotalRowBlock(
      `<td>Total</td>${renderCostCells(assets, categories)}`,
    ),
    className: `costs ${getAmountSizeClass(assets)}`,
  };
  return {
    title: 'Cost by category and year acquired',
    subtitle: joinDetails(
      'Original cost of the listed assets, in all statuses',
      describeUnknownCosts(assets),
    ),
    pages: paginateTable(table, pageHeight),
  };
}
