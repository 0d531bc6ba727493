import {
  chooseOption,
  fillSearch,
  openNotice,
  openTab,
  pressButtons,
} from '../support/userSteps';

export const REFERENCE_SEQUENCES = [
  {
    title: 'state reference',
    scenario: 'free',
    async visitStates(page, onState) {
      await openTab(page, 'Reference');
      await onState('reference-default', 'Appeal procedure');
      await pressButtons(page, 'State, Georgia');
      await onState('reference-state-picker', 'Choose a state');
      await fillSearch(page, 'Ontario');
      await onState('reference-state-picker-no-matches', 'No matches');
      await fillSearch(page, 'Louisiana');
      await chooseOption(page, 'Louisiana');
      await onState('reference-longest', page.getByLabel('State, Louisiana'), {
        isLong: true,
      });
      await pressButtons(page, 'State, Louisiana');
      await chooseOption(page, 'Delaware');
      await onState('reference-shortest', page.getByLabel('State, Delaware'), {
        isLong: true,
      });
      await openNotice(page, 'Fulton County');
      await pressButtons(page, /Georgia appeal basics/);
      await onState('reference-from-notice', 'Appeal procedure');
    },
  },
];
