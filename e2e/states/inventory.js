import { relaunchWithRecords } from '../support/preview';
import {
  chooseOption,
  dismissToast,
  fillFields,
  openNotice,
  pressButtons,
} from '../support/userSteps';
import { NOTICE } from './records';

export const INVENTORY_SEQUENCES = [
  {
    title: 'inventory check in progress',
    scenario: 'free',
    async visitStates(page, onState) {
      await openNotice(page, 'Fulton County');
      await pressButtons(page, 'Inventory check');
      await onState('inventory-start', '0 of 7 checked', { isLong: true });
      await chooseOption(page, 'Checked');
      await onState('inventory-none-checked', 'Nothing checked here yet');
      await chooseOption(page, 'To check');
      await chooseOption(page, 'Still here: Soft-serve machine');
      await onState('inventory-flag-dialog', 'Delete its ghost asset flag?');
      await pressButtons(page, 'Keep flag');
      await chooseOption(page, 'Gone: Point-of-sale terminals');
      await onState('inventory-disposal-sheet', 'Add a ghost asset flag');
      await pressButtons(page, 'Close', /^Location filter/);
      await onState('inventory-location-sheet', 'Filter by location');
      await chooseOption(page, 'Bar');
      await onState('inventory-location-done', 'This location is done');
      await chooseOption(page, 'Checked');
      await onState('inventory-checked', '2 of 7 checked');
    },
  },
  {
    title: 'empty and complete inventory check',
    scenario: 'pro-empty',
    async visitStates(page, onState) {
      await relaunchWithRecords(page, { notices: [NOTICE] });
      await openNotice(page, NOTICE.fieldOffice);
      await pressButtons(page, 'Inventory check');
      await onState('inventory-empty', 'No assets to check');
      await pressButtons(page, 'Add asset');
      await fillFields(page, { Name: 'Drill press' });
      await pressButtons(page, 'Save asset');
      await chooseOption(page, 'Still here: Drill press');
      await dismissToast(page);
      await onState('inventory-complete', 'Check complete');
      await pressButtons(page, 'Start a new check');
      await onState('inventory-restart-dialog', 'Start a new check?');
    },
  },
];
