import {
  chooseOption,
  dismissToast,
  fillFields,
  fillSearch,
  pressButtons,
} from '../support/userSteps';

export const FLAG_SEQUENCES = [
  {
    title: 'new flag',
    scenario: 'free',
    async visitStates(page, onState) {
      await pressButtons(page, 'Flag dispute');
      await onState('flag-sheet-empty', 'Flag a dispute point');
      await pressButtons(page, 'Save flag');
      await onState('flag-sheet-errors', page.getByRole('alert'));
      await chooseOption(page, 'Under-depreciation');
      await fillFields(page, {
        Description: 'Two burners no longer light.',
        'Your figure': '1,500',
      });
      await pressButtons(page, /^Asset,/);
      await onState('flag-asset-picker', 'Choose an asset');
      await fillSearch(page, 'espresso');
      await onState('flag-asset-picker-no-matches', 'No matches');
      await fillSearch(page, 'range');
      await chooseOption(page, 'Six-burner gas range');
      await onState('flag-sheet-filled', 'People often bring', {
        isLong: true,
      });
    },
  },
  {
    title: 'existing flags',
    scenario: 'pro',
    async visitStates(page, onState) {
      await pressButtons(page, /^Ghost asset/);
      await onState('flag-list-many', 'Bill of sale on file');
      await pressButtons(page, 'Back', /^Under-depreciation/);
      await onState('flag-list-one', 'Your figure');
      await pressButtons(page, /CNC vertical mill/);
      await onState('flag-sheet-edit', 'Delete flag', { isLong: true });
      await pressButtons(page, 'Delete flag');
      await onState('flag-delete-dialog', 'Delete this flag?');
      await pressButtons(page, 'Delete');
      await dismissToast(page);
      await onState('flag-list-empty', 'Nothing flagged here');
    },
  },
];
