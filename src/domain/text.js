import { formatInteger } from './money';

/** Formats (1, 'asset') as "1 asset" and (1200, 'asset') as "1,200 assets". */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

/** Joins the parts that are present with a middle dot. */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}
