import { relaunchWithRecords } from '../support/preview';
import {
  chooseOption,
  dismissToast,
  fillSearch,
  openAsset,
  openTab,
  pressButtons,
} from '../support/userSteps';
import { ASSET } from './records';

export const ASSET_LIST_SEQUENCES = [
  {
    title: 'asset list with few assets',
    scenario: 'pro-empty',
    async visitStates(page, onState) {
      await openTab(page, 'Assets');
      await onState('asset-list-empty', 'No assets yet');
      await relaunchWithRecords(page, {
        assets: [{ ...ASSET, noticeId: null }],
      });
      await openTab(page, 'Assets');
      await onState('asset-list-one', ASSET.name);
      await openAsset(page, ASSET.name);
      await onState('asset-detail-name-only', 'No cost entered', {
        isLong: true,
      });
    },
  },
  {
    title: 'asset filters',
    scenario: 'pro',
    async visitStates(page, onState) {
      await openTab(page, 'Assets');
      await onState('asset-list-paid', 'Air compressor', { isLong: true });
      await pressButtons(page, /^Sort by/);
      await onState('asset-sort-sheet', 'Highest first');
      await pressButtons(page, 'Close', /^Notice filter/);
      await onState('asset-filter-notice-sheet', 'Filter by notice');
      await chooseOption(page, 'No notice');
      await onState('asset-list-all-linked', 'All assets are linked');
      await pressButtons(page, 'Show all assets');
      await pressButtons(page, /^Category filter/);
      await onState('asset-filter-category-sheet', 'Filter by category');
      await pressButtons(page, 'Close', /^Status filter/);
      await onState('asset-filter-status-sheet', 'Filter by status');
      await chooseOption(page, 'Disposed/ghost');
      await onState('asset-list-filtered', 'Plasma cutter');
      await fillSearch(page, 'espresso');
      await onState('asset-list-no-matches', 'No matches');
    },
  },
  {
    title: 'asset selection',
    scenario: 'pro',
    async visitStates(page, onState) {
      await openTab(page, 'Assets');
      await pressButtons(page, 'Select');
      await onState('asset-selection-empty', 'Tap assets to select');
      await pressButtons(page, 'Select all');
      await onState('asset-selection-all', '24 selected');
      await pressButtons(page, 'Delete');
      await onState('asset-selection-delete-dialog', 'Delete 24 assets?');
      await pressButtons(page, 'Cancel', /^Link/);
      await onState('asset-selection-link-sheet', 'Link to a notice');
      await chooseOption(page, 'No notice');
      await onState('asset-selection-move-dialog', 'Move 6 flags too?');
      await pressButtons(page, 'Cancel', 'Set status');
      await onState('asset-selection-status-sheet', page.getByRole('dialog'));
      await chooseOption(page, 'Misclassified');
      await onState('asset-selection-date-dialog', 'Change status');
      await pressButtons(page, 'Change status');
      await dismissToast(page);
      await onState('asset-selection-ghost-dialog', 'Delete flags');
      await pressButtons(page, 'Keep flags');
      await onState('asset-selection-flag-dialog', 'Add flags');
      await pressButtons(page, 'Not now', 'Select', 'Select all', /^Link/);
      await chooseOption(page, 'No notice');
      await pressButtons(page, 'Move');
      await dismissToast(page);
      await onState('asset-list-empty-notice', 'No assets on this notice');
    },
  },
  {
    title: 'asset list after a lapse',
    scenario: 'lapsed',
    async visitStates(page, onState) {
      await onState('dashboard-lapsed', 'Other deadlines');
      await openTab(page, 'Assets');
      await onState('asset-list-lapsed', 'Free plan includes 10');
      await openAsset(page, 'Bench lathe');
      await onState('asset-detail-lapsed', 'Photos (2)', { isLong: true });
    },
  },
  {
    title: 'asset list with 5,000 assets',
    scenario: 'large',
    async visitStates(page, onState) {
      await onState('dashboard-large', 'Other deadlines', { isLong: true });
      await openTab(page, 'Assets');
      await onState('asset-list-large', '5,000 assets');
      await fillSearch(page, 'A-00002');
      await onState('asset-list-other-notice', 'Search all assets');
      await pressButtons(page, 'Clear search', /^Notice filter/);
      await onState('asset-filter-notice-sheet-large', 'Filter by notice');
    },
  },
];
