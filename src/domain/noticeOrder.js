import { compareDeadlines } from './activeNotice';
import { NOTICE_STATUS_LABELS } from './labels';

const STATUSES = Object.keys(NOTICE_STATUS_LABELS);

/** Sorts by newest tax year, then open before filed before closed, then nearest deadline. */
export function sortNoticesForDisplay(notices) {
  return [...notices].sort(
    (first, second) =>
      second.taxYear - first.taxYear ||
      STATUSES.indexOf(first.status) - STATUSES.indexOf(second.status) ||
      compareDeadlines(first, second),
  );
}
