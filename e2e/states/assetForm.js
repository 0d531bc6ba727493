import {
  chooseOption,
  fillFields,
  openAsset,
  openTab,
  pressButtons,
} from '../support/userSteps';

export const ASSET_FORM_SEQUENCES = [
  {
    title: 'new asset',
    scenario: 'free',
    async visitStates(page, onState) {
      await openTab(page, 'Assets');
      await onState('asset-list-free', '7 of 10 free assets');
      await pressButtons(page, 'Add asset');
      await onState('asset-form-empty', 'Save and add another', {
        isLong: true,
      });
      await fillFields(page, {
        'Year acquired': '19',
        'Original cost': '12.345',
      });
      await pressButtons(page, 'Save asset');
      await onState('asset-form-errors', page.getByRole('alert'));
      await fillFields(page, {
        Name: 'Ice machine',
        'Year acquired': '2019',
        'Original cost': '3,400',
      });
      await chooseOption(page, 'Disposed/ghost');
      await onState('asset-form-disposed', 'Disposal date');
      await pressButtons(page, 'Save asset');
      await onState('asset-ghost-dialog', 'Add a ghost asset flag?');
    },
  },
  {
    title: 'existing asset',
    scenario: 'pro',
    async visitStates(page, onState) {
      await openAsset(page, 'CNC vertical mill');
      await onState('asset-detail-paid', 'Photos (1)', { isLong: true });
      await pressButtons(page, 'Delete asset');
      await onState('asset-delete-dialog', 'Delete this asset?');
      await pressButtons(page, 'Cancel', 'Edit asset');
      await onState('asset-form-edit', 'Save asset', { isLong: true });
      await chooseOption(page, 'Misclassified');
      await pressButtons(page, 'Save asset');
      await onState('asset-misclassified-dialog', 'Add flag');
    },
  },
];
