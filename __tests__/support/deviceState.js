import moment from 'moment';
import { getPageTexts } from '../pdf/htmlText';

// Reads what the app has sent to the stand-ins.

/** The reminder times of buildNotice() on TODAY, on a paid tier. */
export const PAID_REMINDER_TIMES = [
  '2027-05-03T09:00',
  '2027-05-10T09:00',
  '2027-05-17T09:00',
];

/** Returns the local time of each scheduled notification, earliest first. */
export function listNotificationTimes({ notifications }) {
  return notifications
    .listScheduled()
    .map(({ timestamp }) => moment(timestamp).format('YYYY-MM-DDTHH:mm'));
}

export function listPhotoFiles({ fileSystem }) {
  return fileSystem.listPaths(fileSystem.documentDirectory);
}

export function getWidgetEntry({ widgets }, calendarDate) {
  return widgets
    .getTimeline()
    .entries.find(({ date }) => date === calendarDate);
}

export function getLastPdfHtml({ pdfRenderer }) {
  return pdfRenderer.listRenderedHtml().at(-1);
}

export function getLastPdfText(services) {
  return getPageTexts({ html: getLastPdfHtml(services) }).join(' ');
}
