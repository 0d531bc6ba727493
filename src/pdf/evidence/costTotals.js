import { UNKNOWN_COST_LABEL } from '../../domain/labels';
import { formatCentsWithDecimals, MAX_CENTS } from '../../domain/money';
import { formatAssetsWithout } from '../../domain/text';

/** Returns null when no asset has a cost, because an unknown cost is not zero. */
export function sumCostCents(assets) {
  const costs = assets
    .map(asset => asset.originalCostCents)
    .filter(Number.isInteger);
  return costs.length > 0 ? costs.reduce((sum, cents) => sum + cents) : null;
}

export function formatCost(cents) {
  return Number.isInteger(cents)
    ? formatCentsWithDecimals(cents)
    : UNKNOWN_COST_LABEL;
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
    ? formatAssetsWithout(unknownCount, 'cost entered')
    : '';
}
