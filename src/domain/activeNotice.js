function compareNewestFirst(first, second) {
  return (
    second.taxYear - first.taxYear ||
    Date.parse(second.createdAt) - Date.parse(first.createdAt)
  );
}

export function compareDeadlines(first, second) {
  return Date.parse(first.appealDeadline) - Date.parse(second.appealDeadline);
}

export function listOpenNoticesByDeadline(notices) {
  return notices
    .filter(notice => notice.status === 'open')
    .sort(compareDeadlines);
}

/** Returns the notice that the Dashboard shows, or undefined when there is none. */
export function findActiveNotice(notices, today) {
  const newestFirst = [...notices].sort(compareNewestFirst);
  return (
    listOpenNoticesByDeadline(newestFirst).find(
      notice => notice.appealDeadline >= today,
    ) ??
    newestFirst.find(notice => notice.status !== 'closed') ??
    newestFirst[0]
  );
}

export function countTaxYears(notices) {
  return new Set(notices.map(notice => notice.taxYear)).size;
}

/** Each tax year has its own copy of an asset, so with several the list starts on the active notice. */
export function getInitialAssetFilters(notices, today) {
  return countTaxYears(notices) > 1
    ? { noticeId: findActiveNotice(notices, today).id }
    : {};
}

/** A new asset is linked by default only when the choice is unambiguous. */
export function getDefaultNoticeId(notices) {
  const candidates = notices.filter(notice => notice.status !== 'closed');
  return candidates.length === 1 ? candidates[0].id : null;
}
