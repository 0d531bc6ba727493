import { relaunchApp, relaunchWithRecords } from '../support/preview';
import { callService } from '../support/services';
import { openTab, pressButtons, toggleSwitch } from '../support/userSteps';
import { NOTICE } from './records';

export const SETTINGS_SEQUENCES = [
  {
    title: 'Settings on a paid tier',
    scenario: 'pro',
    async visitStates(page, onState) {
      await openTab(page, 'Settings');
      await toggleSwitch(page, 'App lock');
      await onState('settings-paid', 'Pro, annual', { isLong: true });
      await pressButtons(page, 'Pro, annual');
      await onState('paywall-paid', 'Everything is unlocked');
      await pressButtons(page, 'Close', /^Reminders/);
      await onState('settings-reminders-paid', '14 days before', {
        isLong: true,
      });
      await pressButtons(page, 'Back', 'Business details');
      await onState('settings-business-sheet', 'Printed on both PDFs');
      await pressButtons(page, 'Close', 'Delete all data');
      await onState('settings-delete-sheet', 'This cannot be undone');
      await pressButtons(page, 'Delete everything');
      await onState('settings-delete-sheet-error', page.getByRole('alert'));
    },
  },
  {
    title: 'Settings on the free tier',
    scenario: 'free',
    async visitStates(page, onState) {
      await callService(page, 'biometrics.setResult', 'cancel');
      await openTab(page, 'Settings');
      await toggleSwitch(page, 'App lock');
      await onState('settings-lock-dialog', 'App lock is still off');
      await pressButtons(page, 'OK', /^Reminders/);
      await onState('settings-reminders-free', 'More reminders');
      await callService(page, 'biometrics.setBiometryType', null);
      await callService(page, 'notifications.setPermission', 'denied');
      await callService(page, 'clock.setNow', '2027-05-14T10:00');
      await relaunchApp(page);
      await openTab(page, 'Settings');
      await onState('settings-free-no-biometrics', 'Set up a fingerprint');
      await pressButtons(page, /^Reminders/);
      await onState('settings-reminders-denied', 'None left for this deadline');
    },
  },
  {
    title: 'Settings without records',
    scenario: 'pro-empty',
    async visitStates(page, onState) {
      await openTab(page, 'Settings');
      await pressButtons(page, 'Where your data lives');
      await onState('settings-data-notice', 'Phone backups', { isLong: true });
      await pressButtons(page, 'Back', 'Disclaimer');
      await onState('settings-disclaimer', 'A preparation tool', {
        isLong: true,
      });
      await pressButtons(page, 'Back', 'Terms of use');
      await onState('settings-terms', 'Plans and payment', { isLong: true });
      await pressButtons(page, 'Back', 'Privacy policy');
      await onState('settings-privacy', 'We collect nothing', { isLong: true });
      await pressButtons(page, 'Back', /^Reminders/);
      await onState('settings-reminders-empty', 'No reminders scheduled');
      await relaunchWithRecords(page, { notices: [NOTICE] });
      await openTab(page, 'Settings');
      await pressButtons(page, /^Reminders/);
      await onState('settings-reminders-no-notice-date', 'Needs a notice date');
    },
  },
];
