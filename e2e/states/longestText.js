import { relaunchWithRecords, relaunchWithSettings } from '../support/preview';
import { openNotice, openTab, pressButtons } from '../support/userSteps';
import { LONGEST_BUSINESS_NAME, LONGEST_RECORDS } from './records';

const LARGEST_AMOUNT = '$9,999,999,999.99';

export const LONGEST_TEXT_SEQUENCES = [
  {
    title: 'notice with the longest text and largest amounts',
    scenario: 'pro-empty',
    async visitStates(page, onState) {
      await relaunchWithSettings(page, {
        businessName: LONGEST_BUSINESS_NAME,
        defaultState: 'DC',
      });
      await relaunchWithRecords(page, LONGEST_RECORDS);
      await onState('longest-dashboard', LARGEST_AMOUNT, { isLong: true });
      await pressButtons(page, 'Evidence PDF');
      await onState('longest-pdf-sheet', 'Include photos');
      await pressButtons(page, 'Close');
      await openTab(page, 'Settings');
      await onState('longest-settings', 'District of Columbia');
      await pressButtons(page, /^Reminders/);
      await onState('longest-reminders', '30 days before');
      await pressButtons(page, 'Back');
      await openTab(page, 'Notices');
      await onState('longest-notice-list', '1 open of 2');
      await openNotice(page, LARGEST_AMOUNT);
      await onState('longest-notice-detail', 'Appeal deadline', {
        isLong: true,
      });
      await pressButtons(page, 'Edit notice');
      await onState('longest-notice-form', 'Save notice', { isLong: true });
    },
  },
  {
    title: 'asset with the longest text and largest amounts',
    scenario: 'pro-empty',
    async visitStates(page, onState) {
      await relaunchWithRecords(page, LONGEST_RECORDS);
      await openTab(page, 'Assets');
      await onState('longest-asset-list', 'Computerized');
      await pressButtons(page, /^Notice filter/);
      await onState('longest-notice-picker', 'Filter by notice');
      await pressButtons(page, 'Close', /Computerized/);
      await onState('longest-asset-detail', 'Photos (20)', { isLong: true });
      await pressButtons(page, 'View photos');
      await onState('longest-photo-viewer', 'Photo 1 of 20');
      await pressButtons(page, 'Close', /^Under-depreciation/);
      await onState('longest-flag-sheet', 'Delete flag', { isLong: true });
      await pressButtons(page, 'Close', 'Edit asset');
      await onState('longest-asset-form', 'Save asset', { isLong: true });
      await pressButtons(page, 'Close', /^Notice,/, 'Inventory check');
      await onState('longest-inventory', '0 of 1 checked', { isLong: true });
    },
  },
];
