import {
  findActiveNotice,
  listOpenNoticesByDeadline,
} from '../domain/activeNotice';
import { listHearingEvents } from '../domain/hearingEvents';
import { countAssets, getNoticeTotals } from './assetTotals';
import { countFlagsByType } from './flags';
import { listNotices, listUnclosedNotices } from './notices';

/** Closed notices accumulate each year, and one is shown only when all are closed. */
function listDashboardNotices(database) {
  const unclosedNotices = listUnclosedNotices(database);
  return unclosedNotices.length > 0 ? unclosedNotices : listNotices(database);
}

/** Returns everything that the Dashboard shows, or null when there is no notice. */
export function getDashboard(database, today) {
  const notices = listDashboardNotices(database);
  const notice = findActiveNotice(notices, today);
  if (!notice) {
    return null;
  }
  const otherNotices = notices.filter(({ id }) => id !== notice.id);
  const noticesAwaitingHearing = otherNotices.filter(otherNotice =>
    listHearingEvents(otherNotice).some(({ date }) => date >= today),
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
