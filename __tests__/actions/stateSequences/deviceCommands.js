import { purchaseProduct } from '../../../src/actions/billing';
import { applyAppState } from '../../../src/actions/lifecycle';
import { setReminderEnabled } from '../../../src/actions/reminders';
import {
  flushPromises,
  startWithoutScreens,
} from '../../support/createTestServices';
import { createFaultInjector } from './faultInjector';

// Not a whole day, so that jumps land on both sides of 9:00.
const CLOCK_STEP_MS = 17 * 60 * 60 * 1000;

/** Starts a new process on the storage of app.services. fault applies to its launch. */
export async function restartProcess(app, { fault = null } = {}) {
  app.services.database.closeConnection();
  app.injector = createFaultInjector(app.services);
  app.injector.setFault(fault);
  app.context = await startWithoutScreens(app.injector.faultyServices);
  await flushPromises();
}

export const DEVICE_COMMANDS = {
  restartProcess,

  purchasePlan: ({ context }) => purchaseProduct(context, 'annual'),

  lapsePlan({ context, services }) {
    services.billing.setMode('lapse');
    applyAppState(context, 'active');
  },

  moveClock({ context, services }, { dayCount }) {
    services.clock.advanceTime(dayCount * CLOCK_STEP_MS);
    applyAppState(context, 'active');
  },

  toggleReminder({ context }, { reminder }) {
    if (reminder) {
      setReminderEnabled(context, reminder.id, !reminder.enabled);
    }
  },
};
