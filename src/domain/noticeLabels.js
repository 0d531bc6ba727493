import { joinDetails } from './text';

/** "2027 · Travis Central Appraisal" */
export function formatNoticeName({ taxYear, fieldOffice }) {
  return joinDetails(taxYear, fieldOffice);
}

/** "2027 notice · Travis Central Appraisal" */
export function formatNoticeCaption({ taxYear, fieldOffice }) {
  return joinDetails(`${taxYear} notice`, fieldOffice);
}

export function formatAccount({ accountNumber }) {
  return accountNumber ? `Account ${accountNumber}` : undefined;
}

/** "2027 notice", or "2027 · P-0048213" when notices has another one of that year. */
export function formatLinkedNoticeName(noticeId, notices) {
  const notice = notices.find(({ id }) => id === noticeId);
  if (!notice) {
    return 'No notice';
  }
  const isYearShared = notices.some(
    ({ id, taxYear }) => id !== notice.id && taxYear === notice.taxYear,
  );
  return isYearShared
    ? joinDetails(notice.taxYear, notice.accountNumber ?? notice.fieldOffice)
    : `${notice.taxYear} notice`;
}
