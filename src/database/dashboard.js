import {
  findActiveNotice,
  listOpenNoticesByDeadline,
} from '../domain/activeNotice';
import { countAssets, getNoticeTotals } from './assetTotals';
import { countFlagsByType } from './flags';
import { listNotices } from './notices';

/** Returns everything that the Dashboard shows, or null when there is no notice. */
export function getDashboard(database, today) {
  const notices = listNotices(database);
  const notice = findActiveNotice(notices, today);
  if (!notice) {
    return null;
  }
  const otherNotices = notices.filter(({ id }) => id !== notice.id);
  const noticesAwaitingHearing = otherNotices.filter(
    ({ status, hearingDate, evidenceDueDate }) =>
      status === 'filed' && (hearingDate >= today || evidenceDueDate >= today),
  );
  return {
    notice,
    totals: getNoticeTotals(database, notice.id),
    flagCounts: countFlagsByType(database, notice.id),
    unlinkedAssetCount: countAssets(database, { noticeId: null }),
    otherNotices: [
      ...listOpenNoticesByDeadline(otherNotices),
      ...noticesAwaitingHearing,
    ],
  };
}
