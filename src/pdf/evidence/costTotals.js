import { formatCentsWithDecimals, MAX_CENTS } from '../../domain/money';
import { formatCount } from '../../domain/text';

export const NOT_ENTERED = 'Not entered';

/** Returns null when no asset has a cost, because an unknown cost is not zero. */
export function sumCostCents(assets) {
  const costs = assets
    .map(asset => asset.originalCostCents)
    .filter(Number.isInteger);
  return costs.length > 0 ? costs.reduce((sum, cents) => sum + cents) : null;
}

export function formatCost(cents) {
  return Number.isInteger(cents) ? formatCentsWithDecimals(cents) : NOT_ENTERED;
}

export function formatCostTotal(assets) {
  return formatCost(sumCostCents(assets));
}

/** Columns are sized for MAX_CENTS, so a larger total needs the smaller font. */
export function getAmountSizeClass(assets) {
  return sumCostCents(assets) > MAX_CENTS ? 'compact' : '';
}

/** Returns an empty string when every asset has a cost. */
export function describeUnknownCosts(assets) {
  const unknownCount = assets.filter(
    asset => !Number.isInteger(asset.originalCostCents),
  ).length;
  return unknownCount > 0
    ? `${formatCount(unknownCount, 'asset has', 'assets have')} no cost entered`
    : '';
}
