import { relaunchApp, relaunchWithSettings } from '../support/preview';
import {
  callService,
  stubServiceError,
  stubServicePending,
} from '../support/services';
import { chooseOption, fillSearch, pressButtons } from '../support/userSteps';

export const STARTUP_SEQUENCES = [
  {
    title: 'onboarding',
    scenario: 'first-run',
    async visitStates(page, onState) {
      await onState('onboarding-intro', 'Your appeal record');
      await pressButtons(page, 'Continue');
      await onState('onboarding-disclaimer', 'It helps you prepare');
      await pressButtons(page, 'Continue');
      await onState('onboarding-storage', 'Your data stays on this phone');
      await pressButtons(page, 'Continue');
      await onState('onboarding-states', 'Alabama');
      await fillSearch(page, 'Ontario');
      await onState('onboarding-states-no-matches', 'No matches');
      await fillSearch(page, 'Georgia');
      await chooseOption(page, 'Georgia');
      await onState('onboarding-reminders', 'Allow notifications');
      await pressButtons(page, 'Not now');
      await onState('dashboard-empty', 'Notifications are off');
    },
  },
  {
    title: 'unreadable settings',
    scenario: 'free',
    async visitStates(page, onState) {
      await stubServicePending(page, 'settingsStorage.readSettings');
      await relaunchApp(page);
      await onState('startup-loading', page.getByRole('progressbar'));
      await stubServiceError(page, 'settingsStorage.readSettings');
      await relaunchApp(page);
      await onState('startup-settings-error', "Couldn't read your settings");
      await pressButtons(page, 'Reset settings');
      await onState('startup-reset-dialog', 'Reset settings?');
    },
  },
  {
    title: 'unreadable database',
    scenario: 'free',
    async visitStates(page, onState) {
      await callService(page, 'database.execute', 'PRAGMA user_version = 999');
      await relaunchApp(page);
      await onState('startup-outdated', 'Update AppealBinder');
      await stubServiceError(page, 'database.execute');
      await relaunchApp(page);
      await onState('startup-database-error', "Couldn't open your records");
      await pressButtons(page, 'Start over');
      await onState('startup-erase-dialog', 'Start over?');
      await stubServiceError(page, 'database.deleteDatabase');
      await pressButtons(page, 'Erase and start over');
      await onState('startup-deletion-error', "Couldn't finish deleting");
    },
  },
  {
    title: 'failed query',
    scenario: 'free',
    async visitStates(page, onState) {
      await stubServiceError(page, 'database.execute');
      await pressButtons(page, /^Ghost asset/);
      await onState('screen-error', "Couldn't show this screen");
    },
  },
  {
    title: 'app lock',
    scenario: 'free',
    async visitStates(page, onState) {
      await callService(page, 'biometrics.setResult', 'cancel');
      await relaunchWithSettings(page, { lockEnabled: true });
      await onState('lock-failed', 'Retry');
      await stubServicePending(page, 'biometrics.authenticateUser');
      await relaunchApp(page);
      await onState('lock-prompt', 'AppealBinder is locked');
      await callService(page, 'biometrics.setDeviceSecure', false);
      await relaunchApp(page);
      await onState('lock-turned-off', 'App lock is off');
    },
  },
];
