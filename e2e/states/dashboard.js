import { relaunchApp, relaunchWithRecords } from '../support/preview';
import { callService, stubServiceError } from '../support/services';
import { chooseOption, openNotice, pressButtons } from '../support/userSteps';
import { ASSET, NOTICE } from './records';

const HEARING_NOTICE = {
  ...NOTICE,
  id: 'filed-notice',
  taxYear: 2026,
  status: 'filed',
  appealDeadline: '2026-05-15',
  evidenceDueDate: '2027-04-28',
  hearingDate: '2027-05-12',
};

async function relaunchOnDate(page, calendarDate) {
  await callService(page, 'clock.setNow', `${calendarDate}T10:00`);
  await relaunchApp(page);
}

async function setNoticeStatus(page, statusLabel) {
  await openNotice(page, 'Fulton County');
  await chooseOption(page, statusLabel);
  await relaunchApp(page);
}

export const DASHBOARD_SEQUENCES = [
  {
    title: 'Dashboard as the deadline nears',
    scenario: 'free',
    async visitStates(page, onState) {
      await onState('dashboard-free', 'Appeal by May 14', { isLong: true });
      await relaunchOnDate(page, '2027-05-09');
      await onState('dashboard-urgent', page.getByLabel('5 days left'));
      await relaunchOnDate(page, '2027-05-14');
      await onState('dashboard-due-today', 'Due today');
      await relaunchOnDate(page, '2027-05-15');
      await onState('dashboard-passed', 'Was due May 14');
      await setNoticeStatus(page, 'Filed');
      await onState('dashboard-filed', 'Marked as filed');
      await setNoticeStatus(page, 'Closed');
      await onState('dashboard-closed', 'Marked as closed');
    },
  },
  {
    title: 'Dashboard with many records',
    scenario: 'pro',
    async visitStates(page, onState) {
      await onState('dashboard-paid', 'Other deadlines', { isLong: true });
      await callService(page, 'notifications.cancelAllNotifications');
      await stubServiceError(page, 'notifications.scheduleNotification');
      await stubServiceError(page, 'widgets.writeTimeline');
      await relaunchApp(page);
      await onState('dashboard-sync-errors', "Couldn't update the widget");
      await callService(page, 'notifications.setPermission', 'denied');
      await relaunchApp(page);
      await onState('dashboard-notifications-denied', 'Notifications are off');
    },
  },
  {
    title: 'Dashboard with few records',
    scenario: 'pro-empty',
    async visitStates(page, onState) {
      await relaunchWithRecords(page, { notices: [HEARING_NOTICE] });
      await onState('dashboard-hearing', 'Evidence due');
      await relaunchWithRecords(page, {
        notices: [NOTICE],
        assets: [{ ...ASSET, id: 'unlinked', noticeId: null }],
      });
      await onState('dashboard-unlinked-asset', '1 asset is');
      await pressButtons(page, /^Link/);
      await onState('asset-list-unlinked', 'Tap assets to select');
      await relaunchWithRecords(page, { assets: [ASSET] });
      await onState('dashboard-one-asset', '1 asset has no cost entered', {
        isLong: true,
      });
    },
  },
];
