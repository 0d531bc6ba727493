import { callService, stubServicePending } from '../support/services';
import { chooseOption, openTab, pressButtons } from '../support/userSteps';

export const PAYWALL_SEQUENCES = [
  {
    title: 'purchase',
    scenario: 'lapsed',
    async visitStates(page, onState) {
      await openTab(page, 'Assets');
      await pressButtons(page, 'Add asset');
      await onState('paywall-annual', 'Start 7-day free trial', {
        isLong: true,
      });
      await chooseOption(page, /Lifetime/);
      await onState('paywall-lifetime', 'Unlock for life');
      await pressButtons(page, 'Restore');
      await onState('paywall-nothing-to-restore', 'Nothing to restore');
      await stubServicePending(page, 'billing.purchase');
      await pressButtons(page, 'Unlock for life');
      await onState('paywall-purchasing', page.locator('[aria-busy=true]'));
    },
  },
  {
    title: 'free trial',
    scenario: 'free',
    async visitStates(page, onState) {
      await openTab(page, 'Notices');
      await pressButtons(page, 'Add notice');
      await onState('paywall-notice-limit', 'The free plan holds one notice');
      await pressButtons(page, 'Start 7-day free trial');
      await onState('paywall-purchased', 'Everything is unlocked');
    },
  },
  {
    title: 'unavailable store',
    scenario: 'free',
    async visitStates(page, onState) {
      await callService(page, 'billing.setMode', 'fail');
      await pressButtons(page, 'Evidence PDF');
      await onState('paywall-store-error', 'Store unavailable, try later');
      await stubServicePending(page, 'billing.getProducts');
      await pressButtons(page, 'Retry');
      await onState('paywall-loading', 'Loading prices');
    },
  },
];
