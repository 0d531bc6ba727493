import { formatInteger } from './money';

/** Formats (1, 'asset') as "1 asset" and (1200, 'asset') as "1,200 assets". */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

/** Joins the parts that are present with a middle dot. */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}

export function splitParagraphs(text) {
  return text.split('\n\n');
}

/** Returns null for a single item, which needs no mention. */
export function formatQuantity(quantity) {
  return quantity > 1 ? `Qty ${formatInteger(quantity)}` : null;
}

/** Formats (3, 'cost') as "3 assets have no cost". */
export function formatAssetsWithout(assetCount, fieldName) {
  return `${formatCount(assetCount, 'asset has', 'assets have')} no ${fieldName}`;
}
