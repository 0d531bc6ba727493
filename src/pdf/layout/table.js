import { joinBlocks, paginateBlocks } from './blocks';

const HEADER_HEIGHT = 24;
const ROW_HEIGHT = 24;
const TOTAL_ROW_HEIGHT = 26;

export const TABLE_CSS = `
table { width: 100%; table-layout: fixed; border-spacing: 0; font: inherit; }
th, td { padding: 0; text-align: left; vertical-align: top; white-space: nowrap; }
.data th { padding: 5px 0 4px; border-bottom: 1px solid #000; font-size: 11px; line-height: 14px; }
.data td { padding: 4px 0; border-bottom: 1px solid #ccc; line-height: 15px; }
.data .total td { border-top: 1px solid #000; border-bottom: 0; padding: 5px 0; font-weight: bold; }
.numeric { text-align: right; }
`;

function renderHeaderCell({ label, width, isNumeric }) {
  const classAttribute = isNumeric ? ' class="numeric"' : '';
  const styleAttribute = width ? ` style="width: ${width}px"` : '';
  return `<th${classAttribute}${styleAttribute}>${label}</th>`;
}

/** A column is { label, width, isNumeric }. Columns without a width share the rest. */
function renderTable(columns, rowsHtml, className = '') {
  return `<table class="data ${className}">
<thead><tr>${columns.map(renderHeaderCell).join('')}</tr></thead>
<tbody>${rowsHtml}</tbody>
</table>`;
}

export function renderNumericCells(values) {
  return values.map(value => `<td class="numeric">${value}</td>`).join('');
}

/** Every cell must fit one line. */
export function buildRowBlock(cellsHtml) {
  return { html: `<tr>${cellsHtml}</tr>`, height: ROW_HEIGHT };
}

export function buildTotalRowBlock(cellsHtml) {
  return {
    html: `<tr class="total">${cellsHtml}</tr>`,
    height: TOTAL_ROW_HEIGHT,
  };
}

/** A table that stays on one page. */
export function buildTableBlock(columns, rows) {
  const { html, height } = joinBlocks(rows);
  return { html: renderTable(columns, html), height: HEADER_HEIGHT + height };
}

/** Returns one table for each page. totalRow is never alone on its page. */
export function paginateTable(
  { columns, rows, totalRow, className },
  pageHeight,
) {
  const lastRows = joinBlocks([...rows.slice(-1), totalRow]);
  return paginateBlocks(
    [...rows.slice(0, -1), lastRows],
    pageHeight - HEADER_HEIGHT,
  ).map(rowsHtml => renderTable(columns, rowsHtml, className));
}
